import { beforeEach, expect, jest, test } from '@jest/globals';
import { WriteBatch } from 'firebase-admin/firestore';

import { requireIndexes } from './index-guard';
import { createFollow, createLogs, createProfile } from '../../dev/tools/admin';
import { deleteAccountData } from '../../functions/src/account/delete-account-data';
import { refreshPassport } from '../../functions/src/passport/refresh-passport';
import { notifyFollowee, notifyLogOwner, notifyTaggedUsers } from '../../functions/src/social/notifications';
import { createIsolatedProject } from '../support/backend';
import { buildGame } from '../support/builders';

const USER_ID = 'removed';
const game = buildGame();
let db;

async function deliverEvents() {
  await refreshPassport(db, { userId: USER_ID, gameId: game.id, eventId: 'event' });
  for (const followId of ['removed_friend', 'friend_removed']) await notifyFollowee(db, followId);
  for (const commentId of ['written', 'received']) await notifyLogOwner(db, commentId);
  await notifyTaggedUsers(db, 'removed_game', ['friend']);
  await notifyTaggedUsers(db, 'friend_game', [USER_ID]);
}

/** Returns the path of every document, at any depth, whose path or data contains `USER_ID`. */
async function findReferences(parent = db) {
  const paths = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const data = (await reference.get()).data();
      if (data && (reference.path + JSON.stringify(data)).includes(USER_ID)) paths.push(reference.path);
      paths.push(...(await findReferences(reference)));
    }
  }
  return paths;
}

requireIndexes();
beforeEach(async () => {
  ({ db } = createIsolatedProject());
  for (const [userId, otherId] of [
    [USER_ID, 'friend'],
    ['friend', USER_ID],
  ]) {
    await createProfile(db, userId, {
      handle: userId,
      displayName: 'Fan',
      favoriteTeamIds: [],
      privacy: 'public',
    });
    await createFollow(db, userId, otherId);
    await createLogs(db, userId, [game], () => ({ taggedUserIds: [otherId, 'third'] }));
    await db
      .doc(`prefs/${userId}`)
      .set({ hiddenTagLogIds: [`${otherId}_game`, 'third_game'], hiddenTagOwnerIds: [otherId, 'third'] });
  }
  await db.doc('games/game').set(game);
  await db.doc('games/manual_removed_1').set({ ownerId: USER_ID });
  await db.doc('photos/photo').set({ userId: USER_ID, logId: 'removed_game' });
  await db
    .doc('comments/written')
    .set({ userId: USER_ID, logId: 'friend_game', createdAt: new Date(), logOwnerId: 'friend' });
  await db
    .doc('comments/received')
    .set({ userId: 'friend', logId: 'removed_game', createdAt: new Date(), logOwnerId: USER_ID });
  await deliverEvents();
});

test('only the tombstone refers to a deleted user', async () => {
  expect((await findReferences()).length).toBeGreaterThan(20);
  await deleteAccountData(db, USER_ID);
  expect(await findReferences()).toEqual(['deletions/removed']);
});

test("other users' data is kept", async () => {
  await deleteAccountData(db, USER_ID);
  expect((await db.doc('gameLogs/friend_game').get()).get('taggedUserIds')).toEqual(['third']);
  expect((await db.doc('prefs/friend').get()).get('hiddenTagLogIds')).toEqual(['third_game']);
});

test.each([1, 6, 12])('a retry completes a deletion that failed after %i commits', async (commitCount) => {
  const { commit } = WriteBatch.prototype;
  const spy = jest.spyOn(WriteBatch.prototype, 'commit');
  for (let index = 0; index < commitCount; index++) spy.mockImplementationOnce(commit);
  spy.mockRejectedValueOnce(new Error('Interrupted'));

  await expect(deleteAccountData(db, USER_ID)).rejects.toThrow('Interrupted');
  await deleteAccountData(db, USER_ID);
  expect(await findReferences()).toEqual(['deletions/removed']);
});

test('late events recreate nothing', async () => {
  await deleteAccountData(db, USER_ID);
  await deliverEvents();
  expect(await findReferences()).toEqual(['deletions/removed']);
});
