import { beforeEach, describe, expect, test } from '@jest/globals';
import { FieldValue } from 'firebase-admin/firestore';

import { requireIndexes } from './index-guard';
import { createLogs } from '../../dev/tools/admin';
import { deleteOrphanedComments } from '../../functions/src/logs/delete-orphaned-comments';
import { deleteCommentAsLogOwner } from '../../functions/src/social/comments';
import { applyFollowerDecision } from '../../functions/src/social/followers';
import { notifyFollowee, notifyLogOwner, notifyTaggedUsers } from '../../functions/src/social/notifications';
import { createIsolatedProject } from '../support/backend';
import { buildGame } from '../support/builders';

let db;

requireIndexes();
beforeEach(async () => {
  ({ db } = createIsolatedProject());
  await createFollowRequest();
  await db.doc('following/bob').set({ ids: [] });
});

async function listDocuments(collection) {
  return (await db.collection(collection).get()).docs.map((document) => ({
    id: document.id,
    ...document.data(),
  }));
}

function createFollowRequest() {
  return db.doc('follows/bob_ann').set({
    followerId: 'bob',
    followeeId: 'ann',
    status: 'pending',
    createdAt: FieldValue.serverTimestamp(),
  });
}

function createComment(id, userId = 'bob') {
  return db
    .doc(`comments/${id}`)
    .set({ logId: 'ann_game', logOwnerId: 'ann', userId, createdAt: FieldValue.serverTimestamp() });
}

describe('notifications', () => {
  test('a repeated event does not reset a read notification', async () => {
    await notifyFollowee(db, 'bob_ann');
    await db.doc('notifications/followRequest_bob_ann').update({ read: true });
    await notifyFollowee(db, 'bob_ann');
    expect(await listDocuments('notifications')).toMatchObject([
      { userId: 'ann', actorId: 'bob', read: true },
    ]);
  });

  test('a renewed request notifies again', async () => {
    await notifyFollowee(db, 'bob_ann');
    await db.doc('notifications/followRequest_bob_ann').update({ read: true });
    await createFollowRequest();
    await notifyFollowee(db, 'bob_ann');
    expect(await listDocuments('notifications')).toMatchObject([{ read: false }]);
  });

  test("an owner's own comment notifies nobody", async () => {
    await createComment('own', 'ann');
    await notifyLogOwner(db, 'own');
    expect(await listDocuments('notifications')).toEqual([]);
  });

  test('only users who are still tagged are notified', async () => {
    await createLogs(db, 'ann', [buildGame()], () => ({ taggedUserIds: ['bob'] }));
    await notifyTaggedUsers(db, 'ann_game', ['bob', 'untagged']);
    expect(await listDocuments('notifications')).toMatchObject([
      { kind: 'tag', userId: 'bob', refId: 'ann_game' },
    ]);
  });
});

describe('followers', () => {
  const applyAction = (action) => applyFollowerDecision(db, { followeeId: 'ann', followerId: 'bob', action });

  test('approval grants access', async () => {
    await applyAction('approve');
    expect(await listDocuments('following')).toEqual([{ id: 'bob', ids: ['ann'] }]);
  });

  test('removal revokes access', async () => {
    await applyAction('approve');
    await applyAction('remove');
    expect([await listDocuments('following'), await listDocuments('follows')]).toEqual([
      [{ id: 'bob', ids: [] }],
      [],
    ]);
  });

  test('approving a withdrawn request has no effect', async () => {
    await db.doc('follows/bob_ann').delete();
    await applyAction('approve');
    expect(await listDocuments('following')).toEqual([{ id: 'bob', ids: [] }]);
  });
});

describe('comments', () => {
  test("a stranger cannot delete a comment as the log's owner", async () => {
    await createComment('first');
    await expect(deleteCommentAsLogOwner(db, 'eve', 'first')).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test("a deleted log's comments are removed", async () => {
    await createComment('old');
    await deleteOrphanedComments(db, 'ann_game');
    expect(await listDocuments('comments')).toEqual([]);
  });

  test("a late clean-up keeps a newer log's comments", async () => {
    await createComment('old');
    await createLogs(db, 'ann', [buildGame()]);
    await createComment('new');
    await deleteOrphanedComments(db, 'ann_game');
    expect(await listDocuments('comments')).toMatchObject([{ id: 'new' }]);
  });
});
