import { FieldValue } from 'firebase-admin/firestore';

import {
  createManualGameId,
  createManualGameSchema,
  createRandomId,
  MAX_COMMENT_LENGTH,
  MAX_FAVORITE_TEAM_COUNT,
  MAX_NOTE_LENGTH,
} from '@/entities';

import { createFollow, createLogs } from '../../../dev/tools/admin';
import { MANUAL_GAME_VALUES, REFERENCE } from '../../support/builders';
import { computeStoredPassport } from '../../support/passports';
import { admin, createTestUser } from '../../support/users';
import { AWAY_GAME, BASEBALL_GAMES, HOME_GAME, LATER_GAMES } from '../support/catalogue';

const TYPICAL_TEXTS = {
  userName: 'Maya Okafor',
  friendName: 'Tom Whitlock',
  handleLength: 8,
  favoriteTeamIds: ['nba-bos', 'mlb-bos'],
  seat: 'Loge 12, row 4',
  note: 'Banner 18. Still no voice.',
  comment: 'What a night!',
  manualGame: { homeScore: '0', awayScore: '0' },
};

const LONG_SENTENCE = `Unforgettable 🎉 https://example.test/${'photos'.repeat(12)} and we missed the last train. `;

/** Each text is at or near its length limit. */
const LONG_TEXTS = {
  userName: 'María de los Ángeles Featherstonehaugh-Cholmondely',
  friendName: 'Wolfeschlegelsteinhausenbergerdorffwelchevoraltern',
  handleLength: 20,
  favoriteTeamIds: [
    'nba-bos',
    ...REFERENCE.teams
      .toSorted((left, right) => right.name.length - left.name.length)
      .slice(0, MAX_FAVORITE_TEAM_COUNT - 1)
      .map(({ id }) => id),
  ],
  seat: 'Sir Alex Ferguson Stand, upper tier, block N4405, row 28, 13',
  note: LONG_SENTENCE.repeat(9).slice(0, MAX_NOTE_LENGTH),
  comment: LONG_SENTENCE.repeat(4).slice(0, MAX_COMMENT_LENGTH),
  manualGame: {
    homeTeam: 'Clwb Pêl Droed Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    awayTeam: 'Royal Metropolitan Police and Civil Service Athletic Football Club Reserves',
    venue: 'The Ancient Order of Foresters Memorial Recreation Ground and Community Stadium',
    city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    homeScore: '149',
    awayScore: '100',
  },
};

function createNamedUser(displayName, texts, privacy = 'public') {
  const handle = createRandomId().slice(0, texts.handleLength);
  return createTestUser({ displayName, handle, privacy, favoriteTeamIds: texts.favoriteTeamIds });
}

async function createManualGame(ownerId, values) {
  const context = {
    gameId: createManualGameId(ownerId),
    ownerId,
    reference: REFERENCE,
    defaultTimeZone: 'Europe/London',
    now: Date.now(),
  };
  const game = createManualGameSchema(context).parse({
    ...MANUAL_GAME_VALUES,
    date: '2024-08-10',
    ...values,
  });
  const { id, ...fields } = game;
  await admin.db.doc(`games/${id}`).set(fields);
  return game;
}

export async function createEmptyAccounts(texts = TYPICAL_TEXTS) {
  return {
    user: await createNamedUser(texts.userName, texts),
    friend: await createNamedUser(texts.friendName, texts),
    stranger: await createNamedUser(texts.userName, texts, 'followers'),
  };
}

export async function createFullAccounts(texts = TYPICAL_TEXTS) {
  const { db } = admin;
  const { user, friend, stranger } = await createEmptyAccounts(texts);
  const manualGame = await createManualGame(user.id, texts.manualGame);
  const content = { seat: texts.seat, note: texts.note, rating: 5, isSpecial: true };
  const createdAt = FieldValue.serverTimestamp();

  await createFollow(db, user.id, friend.id);
  await createFollow(db, friend.id, user.id);
  await db
    .doc(`follows/${stranger.id}_${user.id}`)
    .set({ followerId: stranger.id, followeeId: user.id, status: 'pending', createdAt });
  await createLogs(db, user.id, [HOME_GAME], () => ({ ...content, taggedUserIds: [friend.id] }));
  await createLogs(db, user.id, [manualGame, AWAY_GAME, BASEBALL_GAMES[0], LATER_GAMES[0]]);
  await createLogs(db, user.id, [BASEBALL_GAMES[1]], () => ({ status: 'going' }));
  await createLogs(db, friend.id, [HOME_GAME], () => ({ ...content, taggedUserIds: [user.id] }));
  await createLogs(db, friend.id, LATER_GAMES);
  await computeStoredPassport(db, friend.id, [HOME_GAME]);
  await db.collection('comments').add({
    logId: `${user.id}_home`,
    logOwnerId: user.id,
    userId: friend.id,
    body: texts.comment,
    createdAt,
  });
  return { user, friend, stranger, manualGame };
}

export function createLongTextAccounts() {
  return createFullAccounts(LONG_TEXTS);
}
