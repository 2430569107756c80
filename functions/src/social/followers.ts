import { getFollowId } from '@/entities';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { getNotificationRef } from './notifications';

interface FollowerDecision {
  followeeId: string;
  followerId: string;
  /** `remove` declines a pending request or removes an accepted follower. */
  action: 'approve' | 'remove';
}

/** Applies a followee's decision. It has no effect if the follower has withdrawn or been deleted. */
export async function applyFollowerDecision(
  db: Firestore,
  { followeeId, followerId, action }: FollowerDecision,
): Promise<void> {
  const followId = getFollowId(followerId, followeeId);
  const followRef = db.collection('follows').doc(followId);
  const followingRef = db.collection('following').doc(followerId);

  await db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(followRef, followingRef);
    transaction.delete(getNotificationRef(db, 'followRequest', followId));
    if (!snapshots.every((snapshot) => snapshot.exists)) return;

    if (action === 'approve') {
      transaction.update(followRef, { status: 'accepted' });
      transaction.update(followingRef, { ids: FieldValue.arrayUnion(followeeId) });
    } else {
      transaction.delete(followRef);
      transaction.update(followingRef, { ids: FieldValue.arrayRemove(followeeId) });
    }
  });
}
