import { arrayRemove, arrayUnion, doc, serverTimestamp } from 'firebase/firestore';

import { getFollowId, getInitialFollowStatus, type FollowStatus, type Privacy } from '@/entities';

import type { FirebaseClient } from './firebase-client';
import { buildFollowersQuery } from './queries';
import type { FollowRepository } from '../../interfaces';

export function createFollowRepository({
  db,
  readDocument,
  runQuery,
  commitTransaction,
  callFunction,
}: FirebaseClient): FollowRepository {
  return {
    getFolloweeIds: async (userId) =>
      ((await readDocument('following', userId)).get('ids') as string[] | undefined) ?? [],
    listFollowers: (userId) => runQuery(buildFollowersQuery(db, userId)),
    async getFollowStatus(followerId, followeeId) {
      const follow = await readDocument('follows', getFollowId(followerId, followeeId));
      return (follow.get('status') as FollowStatus | undefined) ?? null;
    },
    followUser: (followerId, followeeId) =>
      commitTransaction(async (transaction) => {
        const followRef = doc(db, 'follows', getFollowId(followerId, followeeId));
        const [follow, followee] = await Promise.all([
          transaction.get(followRef),
          transaction.get(doc(db, 'users', followeeId)),
        ]);
        if (follow.exists()) return;
        const status = getInitialFollowStatus(followee.get('privacy') as Privacy);
        transaction.set(followRef, { followerId, followeeId, status, createdAt: serverTimestamp() });
        if (status === 'accepted') {
          transaction.update(doc(db, 'following', followerId), { ids: arrayUnion(followeeId) });
        }
      }),
    unfollowUser: (followerId, followeeId) =>
      commitTransaction(async (transaction) => {
        const follow = await transaction.get(doc(db, 'follows', getFollowId(followerId, followeeId)));
        if (!follow.exists()) return;
        transaction.delete(follow.ref);
        if (follow.get('status') === 'accepted') {
          transaction.update(doc(db, 'following', followerId), { ids: arrayRemove(followeeId) });
        }
      }),
    updateFollower: (followerId, action) => callFunction('updateFollower', { followerId, action }),
  };
}
