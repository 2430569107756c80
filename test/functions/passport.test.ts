import { randomBytes } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';

import { createRandomId, decodeSchedule, getAccoladeKey, tallyPassport } from '@/entities';

import { requireIndexes } from './index-guard';
import { seedCatalogue } from '../../catalogue/seed/seed-catalogue';
import { generateSampleCatalogue } from '../../dev/samples/sample-seasons';
import { createLogs } from '../../dev/tools/admin';
import { addGameListWrites } from '../../functions/src/passport/game-lists';
import { refreshAllPassports } from '../../functions/src/passport/refresh-all-passports';
import { refreshPassport } from '../../functions/src/passport/refresh-passport';
import { addTallyWrites, readTally } from '../../functions/src/passport/tally-state';
import { createIsolatedProject } from '../support/backend';
import { buildGame, buildLog } from '../support/builders';

const { db } = createIsolatedProject();
const catalogue = generateSampleCatalogue({
  now: Date.UTC(2024, 3, 20),
  pastDayCount: 6,
  futureDayCount: 0,
  playersPerTeam: 3,
});
const games = catalogue.games.map(({ game }) => game).slice(0, 40);
const playerLines = catalogue.games.flatMap(({ lines }) => lines);
let userId;

requireIndexes();
beforeAll(() => seedCatalogue(db, catalogue));
beforeEach(() => {
  userId = createRandomId();
});

function deliverEvent(game, eventId = createRandomId()) {
  return refreshPassport(db, { userId, gameId: game.id, eventId });
}

function deleteLog(game) {
  return db.doc(`gameLogs/${userId}_${game.id}`).delete();
}

async function listSharedGameIds() {
  const lists = await db.collection(`passports/${userId}/gameLists`).get();
  return lists.docs.flatMap((list) => decodeSchedule(list.get('json'))).map(({ id }) => id);
}

async function writeGameLists(listedGames, storedChecksums) {
  const batch = db.batch();
  const checksums = addGameListWrites(db, batch, userId, listedGames, storedChecksums);
  return { checksums, writeCount: (await batch.commit()).length };
}

async function expectStoredPassport(attendedGames) {
  const expected = tallyPassport({
    ...catalogue,
    games,
    playerLines,
    logs: attendedGames.map((game) => buildLog(game, { userId })),
  });
  const accolades = await db.collection('accolades').where('userId', '==', userId).get();
  expect((await db.doc(`passports/${userId}`).get()).data()).toMatchObject(expected.counts);
  expect(await listSharedGameIds()).toEqual(expected.games.map(({ game }) => game.id));
  expect(Object.fromEntries(accolades.docs.map((document) => [document.id, document.data()]))).toEqual(
    Object.fromEntries(
      expected.accolades.map((accolade) => [
        `${userId}_${getAccoladeKey(accolade)}`,
        { ...accolade, userId },
      ]),
    ),
  );
}

test('concurrent events produce the same passport as the app', async () => {
  await Promise.all(games.map((game) => createLogs(db, userId, [game]).then(() => deliverEvent(game))));
  await expectStoredPassport(games);
});

test('concurrent workers that share a lease do not lose a change', async () => {
  await Promise.all(
    games
      .slice(0, 8)
      .map((game) => createLogs(db, userId, [game]).then(() => deliverEvent(game, 'shared-id'))),
  );
  await expectStoredPassport(games.slice(0, 8));
});

test('a repeated event counts once', async () => {
  await createLogs(db, userId, [games[0]]);
  await deliverEvent(games[0], 'event');
  await deliverEvent(games[0], 'event');
  await expectStoredPassport([games[0]]);
});

test('a create event that arrives after the deletion adds nothing', async () => {
  await createLogs(db, userId, [games[0]]);
  await deleteLog(games[0]);
  await deliverEvent(games[0]);
  await expectStoredPassport([]);
});

test('a deletion removes the accolades that no longer hold', async () => {
  await createLogs(db, userId, games.slice(0, 10));
  await Promise.all(games.slice(0, 10).map((game) => deliverEvent(game)));
  await deleteLog(games[0]);
  await deliverEvent(games[0]);
  await expectStoredPassport(games.slice(1, 10));
});

test('the retry of a crashed worker applies the changes queued behind its lease', async () => {
  await createLogs(db, userId, games.slice(0, 2));
  await db.doc(`tallies/${userId}`).set({ workerId: 'crashed', expiresAt: Date.now() + 60_000 });
  await deliverEvent(games[1]);
  await deliverEvent(games[0], 'crashed');
  await expectStoredPassport(games.slice(0, 2));
});

test('a tally larger than one document is stored in parts', async () => {
  const state = { entriesByGameId: {}, accoladesById: { large: randomBytes(1_500_000).toString('base64') } };
  const batch = db.batch();
  addTallyWrites(db, batch, userId, { state, parts: [] });
  await batch.commit();
  expect((await readTally(db, userId)).state).toEqual(state);
});

test('the counts and games that others see exclude manual games', async () => {
  const manualGame = { ...games[1], id: `manual_${userId}_1`, source: 'manual' };
  await db.doc(`games/${manualGame.id}`).set(manualGame);
  await createLogs(db, userId, [games[0], manualGame]);
  await Promise.all([deliverEvent(games[0]), deliverEvent(manualGame)]);
  expect((await db.doc(`passports/${userId}`).get()).data()).toMatchObject({
    games: 2,
    sharedCounts: { games: 1 },
  });
  expect(await listSharedGameIds()).toEqual([games[0].id]);
});

test('a format 1 passport gets its whole game list on its next change', async () => {
  await createLogs(db, userId, games.slice(0, 2));
  const entry = { log: buildLog(games[0], { userId }), game: games[0], playerIds: [] };
  const batch = db.batch();
  addTallyWrites(db, batch, userId, {
    parts: [],
    state: { entriesByGameId: { [games[0].id]: entry }, accoladesById: {} },
  });
  await batch.commit();
  await deliverEvent(games[1]);
  expect((await listSharedGameIds()).sort()).toEqual([games[0].id, games[1].id].sort());
});

describe('game lists of 1,001 games', () => {
  const listedGames = Array.from({ length: 1001 }, (_, index) => buildGame({ id: `g${index}` }));

  test('a later game rewrites only the last list', async () => {
    const { checksums } = await writeGameLists(listedGames);
    expect((await writeGameLists([...listedGames, buildGame()], checksums)).writeCount).toBe(1);
  });

  test('a list that becomes empty is deleted', async () => {
    const { checksums } = await writeGameLists(listedGames);
    await writeGameLists(listedGames.slice(1), checksums);
    expect(await listSharedGameIds()).toHaveLength(1000);
  });
});

test('a change to the reference data reaches stored passports', async () => {
  await createLogs(db, userId, games.slice(0, 3));
  await Promise.all(games.slice(0, 3).map((game) => deliverEvent(game)));
  await seedCatalogue(db, {
    ...catalogue,
    venues: catalogue.venues.map((venue) => ({ ...venue, city: 'Merged', country: 'US' })),
  });
  await refreshAllPassports(db, '', 'event');
  await seedCatalogue(db, catalogue);
  expect((await db.doc(`passports/${userId}`).get()).data()).toMatchObject({ venues: 3, cities: 1 });
});
