import {
  EMPTY_REFERENCE_DATA,
  getLogId,
  isDefined,
  removeDuplicates,
  tallyLoggedGames,
  type Game,
  type LogContent,
  type PlayerLine,
  type ReferenceData,
} from '@/entities';
import type { Firestore } from 'firebase-admin/firestore';

import { tryConditionalWrite } from '../write-conflict';
import { addAccoladeWrites } from './accolade-writes';
import { addGameListWrites } from './game-lists';
import { addTallyWrites, getTallyRef, readTally, type TallyEntry } from './tally-state';

const CHANGE_BATCH_SIZE = 200;

export function getChangeQueue(db: Firestore, userId: string) {
  return getTallyRef(db, userId).collection('changes');
}

async function readReferenceData(db: Firestore): Promise<ReferenceData> {
  const json = (await db.doc('catalogue/reference').get()).get('json') as string | undefined;
  return json ? (JSON.parse(json) as ReferenceData) : EMPTY_REFERENCE_DATA;
}

/** Reads the current state of one log. Returns undefined unless it is Attended. */
async function readEntry(db: Firestore, userId: string, gameId: string): Promise<TallyEntry | undefined> {
  const logId = getLogId(userId, gameId);
  const log = (await db.collection('gameLogs').doc(logId).get()).data() as LogContent | undefined;
  if (log?.status !== 'attended') return undefined;

  const [game, boxScore] = await db.getAll(
    db.collection('games').doc(gameId),
    db.collection('playerLines').doc(gameId),
  );
  if (!game?.exists) return undefined;
  const lines = (boxScore?.get('lines') ?? []) as Pick<PlayerLine, 'playerId'>[];
  return {
    log: { id: logId, gameId, status: log.status, isSpecial: log.isSpecial },
    game: { ...game.data(), id: gameId } as Game,
    playerIds: lines.map((line) => line.playerId),
  };
}

function tallyEntries(entries: TallyEntry[], reference: ReferenceData) {
  // The server stores counts and accolades, which depend on player ids but not on names or stats.
  const playerLines = entries.flatMap(({ game, playerIds }) =>
    playerIds.map((playerId) => ({ gameId: game.id, playerId, playerName: '', teamId: '', stats: {} })),
  );
  return tallyLoggedGames(entries, reference, playerLines);
}

/** Applies one batch of queued changes atomically. After a write conflict, the changes stay queued. */
export async function applyQueuedChanges(db: Firestore, userId: string): Promise<void> {
  // The tally is read first, so that its precondition covers every later read.
  const { state, parts } = await readTally(db, userId);
  const changes = await getChangeQueue(db, userId).limit(CHANGE_BATCH_SIZE).get();
  if (changes.empty) return;

  const { entriesByGameId } = state;
  const gameIds = removeDuplicates(
    changes.docs.map((change) => change.get('gameId') as string | null),
  ).filter(isDefined);
  await Promise.all(
    gameIds.map(async (gameId) => {
      const entry = await readEntry(db, userId, gameId);
      if (entry) entriesByGameId[gameId] = entry;
      else delete entriesByGameId[gameId];
    }),
  );
  const reference = await readReferenceData(db);
  const entries = Object.values(entriesByGameId);
  const passport = tallyEntries(entries, reference);
  // Other users cannot read manual games, so the counts that they see exclude them.
  const sharedEntries = entries.filter(({ game }) => game.source === 'provider');
  const shared = sharedEntries.length === entries.length ? passport : tallyEntries(sharedEntries, reference);
  const sharedGames = shared.games.map(({ game }) => game).filter((game) => game.source === 'provider');

  const batch = db.batch();
  batch.set(db.collection('passports').doc(userId), { ...passport.counts, sharedCounts: shared.counts });
  const gameListChecksums = addGameListWrites(db, batch, userId, sharedGames, state.gameListChecksums);
  const accoladesById = addAccoladeWrites(db, batch, userId, passport.accolades, state.accoladesById);
  addTallyWrites(db, batch, userId, { parts, state: { entriesByGameId, accoladesById, gameListChecksums } });
  for (const change of changes.docs) batch.delete(change.ref);
  await tryConditionalWrite(batch.commit());
}
