import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

/** Deletes another user's comment from a log that `callerId` owns. */
export async function deleteCommentAsLogOwner(
  db: Firestore,
  callerId: string,
  commentId: string,
): Promise<void> {
  const comment = await db.collection('comments').doc(commentId).get();
  if (!comment.exists) return;
  if (comment.get('logOwnerId') !== callerId) {
    throw new HttpsError('permission-denied', `Caller does not own the log of comment ${commentId}`);
  }
  await comment.ref.delete();
}
