import { describe, expect, test } from '@jest/globals';

import { commentBodySchema } from '@/entities';

import {
  buildCommentData,
  buildFollowData,
  buildLogData,
  buildManualGameData,
  buildPhotoData,
  buildUpdate,
  buildUserData,
  FUTURE,
  PAST,
} from './fixture';
import { setUpRules } from './harness';

const { tryWrite, writeAsAdmin } = setUpRules();

function createProfile(userId, fields) {
  const user = buildUserData('newbie', fields);
  return tryWrite(userId, {
    [`users/${userId}`]: user,
    [`handles/@${user.handle}`]: { userId },
    [`following/${userId}`]: { ids: [] },
  });
}

/** Each function attempts a valid write with `fields` merged in. */
const WRITES = {
  createUser: (fields) => createProfile('newbie', fields),
  updateUser: (fields) => tryWrite('owner', buildUpdate('users/owner', fields)),
  createHandle: (fields) =>
    tryWrite('owner', {
      ...buildUpdate('users/owner', { handle: 'renamed' }),
      'handles/@owner': null,
      'handles/@renamed': { userId: 'owner', ...fields },
    }),
  createLog: (fields) => tryWrite('owner', { 'gameLogs/owner_unlogged': buildLogData('unlogged', fields) }),
  createGoingLog: (fields) =>
    tryWrite('owner', {
      'gameLogs/owner_future': buildLogData('future', { startAt: FUTURE, status: 'going', ...fields }),
    }),
  updateLog: (fields) => tryWrite('owner', buildUpdate('gameLogs/owner_past', fields)),
  updateManualLog: (fields) => tryWrite('owner', buildUpdate('gameLogs/owner_manual_owner_1', fields)),
  createGame: (fields) =>
    tryWrite('owner', {
      'games/manual_owner_2': buildManualGameData(fields),
      'gameLogs/owner_manual_owner_2': buildLogData('manual_owner_2', { source: 'manual' }),
    }),
  updateGame: (fields) =>
    tryWrite('owner', {
      ...buildUpdate('games/manual_owner_1', fields),
      ...buildUpdate('gameLogs/owner_manual_owner_1', {}),
    }),
  createPhoto: (fields) => tryWrite('owner', { 'photos/new': buildPhotoData('new', fields) }),
  createComment: (fields) => tryWrite('follower', { 'comments/new': buildCommentData('follower', fields) }),
  createFollow: (fields) =>
    tryWrite('stranger', {
      'follows/stranger_owner': { ...buildFollowData('stranger', 'owner', 'pending'), ...fields },
    }),
  updateFollowing: (fields) =>
    tryWrite('follower', { 'follows/follower_owner': null, 'following/follower': { ids: [], ...fields } }),
  updatePrefs: (fields) => tryWrite('owner', buildUpdate('prefs/owner', fields)),
  updateNotification: (fields) =>
    tryWrite('owner', buildUpdate('notifications/existing', { read: true, ...fields })),
};

describe.each(Object.keys(WRITES))('%s', (name) => {
  test('is allowed as is', async () => {
    expect(await WRITES[name]({})).toBe(true);
  });

  test.each([{ role: 'admin' }, { isPaid: true }])('is denied with %j', async (fields) => {
    expect(await WRITES[name](fields)).toBe(false);
  });
});

const createText = (length) => 'x'.repeat(length);
const createList = (length) => Array.from({ length }, (_, index) => `id${index}`);

test.each([
  ['createUser', 'handle', 20, createText],
  ['updateUser', 'displayName', 50, createText],
  ['updateUser', 'favoriteTeamIds', 10, createList],
  ['updateUser', 'searchTokens', 120, createList],
  ['createLog', 'seat', 60, createText],
  ['updateLog', 'note', 1000, createText],
  ['createLog', 'rating', 5, Number],
  ['createLog', 'photoIds', 10, createList],
  ['createGame', 'homeTeamName', 80, createText],
  ['createGame', 'awayTeamName', 80, createText],
  ['createGame', 'venueName', 80, createText],
  ['createGame', 'venueCity', 80, createText],
  ['createGame', 'leagueId', 100, createText],
  ['createGame', 'homeTeamId', 400, createText],
  ['createGame', 'awayTeamId', 400, createText],
  ['createGame', 'venueId', 600, createText],
  ['createGame', 'timeZone', 64, createText],
  ['createPhoto', 'width', 2048, Number],
  ['createPhoto', 'height', 2048, Number],
  ['createComment', 'body', 500, createText],
  ['updatePrefs', 'hiddenTagLogIds', 2000, createList],
  ['updatePrefs', 'hiddenTagOwnerIds', 2000, createList],
])('%s limits %s to %i', async (name, field, limit, createValue) => {
  expect(await WRITES[name]({ [field]: createValue(limit + 1) })).toBe(false);
  expect(await WRITES[name]({ [field]: createValue(limit) })).toBe(true);
});

test.each([250, 251, 500, 501])('the form and the rules agree on a comment of %i emoji', async (count) => {
  const body = '🎉'.repeat(count);
  expect(await WRITES.createComment({ body })).toBe(commentBodySchema.safeParse(body).success);
});

test.each([
  ['createUser', { handle: 'ab' }],
  ['createUser', { handle: 'Upper' }],
  ['createUser', { handle: 'owner' }],
  ['updateUser', { handle: 'follower' }],
  ['updateUser', { privacy: 'friends' }],
  ['updateUser', { createdAt: 0 }],
  ['createHandle', { userId: 'stranger' }],
  ['createLog', { userId: 'stranger' }],
  ['updateLog', { userId: 'stranger' }],
  ['createLog', { gameId: 'past' }],
  ['createLog', { startAt: PAST - 1 }],
  ['createLog', { status: 'going' }],
  ['createLog', { status: 'going', startAt: FUTURE }],
  ['createGoingLog', { status: 'attended' }],
  ['createLog', { rating: 0 }],
  ['createLog', { rating: 2.5 }],
  ['createLog', { taggedUserIds: ['stranger'] }],
  ['createLog', { taggedUserIds: ['pending'] }],
  ['createLog', { taggedUserIds: ['follower', 'stranger'] }],
  ['updateManualLog', { source: 'provider' }],
  ['updateManualLog', { taggedUserIds: ['follower'] }],
  ['createGame', { ownerId: 'stranger' }],
  ['createGame', { source: 'provider' }],
  ['createGame', { status: 'final', homeScore: 1000, awayScore: 0 }],
  ['createPhoto', { userId: 'stranger' }],
  ['createPhoto', { storageKey: 'stranger_new.jpg' }],
  ['createComment', { userId: 'owner' }],
  ['createComment', { logOwnerId: 'follower' }],
  ['createComment', { body: '' }],
  ['createFollow', { followerId: 'tagged' }],
  ['updateNotification', { actorId: 'stranger' }],
])('%s is denied with %j', async (name, fields) => {
  expect(await WRITES[name](fields)).toBe(false);
});

test.each(['unverified', 'deleted'])('an %s account cannot create a profile', async (userId) => {
  await writeAsAdmin({ [`following/${userId}`]: null });
  expect(await createProfile(userId, {})).toBe(false);
});

test('a user cannot reserve a second handle', async () => {
  expect(await tryWrite('owner', { 'handles/@spare': { userId: 'owner' } })).toBe(false);
});

test('a follower can be tagged', async () => {
  expect(await WRITES.createLog({ taggedUserIds: ['follower'] })).toBe(true);
});

test('up to 20 followees can be tagged', async () => {
  await writeAsAdmin({ 'following/owner': { ids: createList(21) } });
  expect(await WRITES.createLog({ taggedUserIds: createList(21) })).toBe(false);
  expect(await WRITES.createLog({ taggedUserIds: createList(20) })).toBe(true);
});
