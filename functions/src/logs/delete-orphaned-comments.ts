import type { Firestore, Timestamp } from 'firebase-admin/firestore';

import { deleteQueryResults } from '../drain-query';

/** Deletes the comments of a deleted log. Log ids are reused, so those of a newer log are kept. */
export async function deleteOrphanedComments(db: Firestore, logId: string): Promise<void> {
  const log = await db.collection('gameLogs').doc(logId).get();
  const cutoff = log.exists ? (log.get('createdAt') as Timestamp) : log.readTime;
  await deleteQueryResults(
    db
      .collection('comments')
      .where('logId', '==', logId)
      .where('createdAt', '<', cutoff)
      .orderBy('createdAt', 'desc'),
  );
}
