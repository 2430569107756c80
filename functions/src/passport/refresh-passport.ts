import type { Firestore } from 'firebase-admin/firestore';

import { isAccountDeleted } from '../account/tombstone';
import { deleteQueryResults } from '../drain-query';
import { applyQueuedChanges, getChangeQueue } from './apply-changes';
import { acquireLease } from './lease';
import { getTallyRef } from './tally-state';

interface PassportChange {
  userId: string;
  /** Absent if no log changed, which recomputes the passport with the current reference data. */
  gameId?: string;
  /** Stable across retries of one event. */
  eventId: string;
}

export async function deletePassportData(db: Firestore, userId: string): Promise<void> {
  await db.recursiveDelete(getTallyRef(db, userId));
  await db.recursiveDelete(db.collection('passports').doc(userId));
  await deleteQueryResults(db.collection('accolades').where('userId', '==', userId));
}

/**
 * Brings a user's counts and accolades up to date with the current state of one log. The change is
 * queued, and one worker per user drains the queue, so events may repeat, reorder or run concurrently.
 */
export async function refreshPassport(
  db: Firestore,
  { userId, gameId, eventId }: PassportChange,
): Promise<void> {
  if (await isAccountDeleted(db, userId)) return;

  const queue = getChangeQueue(db, userId);
  const leaseRef = getTallyRef(db, userId);
  try {
    await queue.add({ gameId: gameId ?? null });
    while (await acquireLease(leaseRef, eventId)) {
      await applyQueuedChanges(db, userId).finally(() => leaseRef.delete());
      if ((await queue.limit(1).get()).empty) break;
    }
  } finally {
    // An account deletion that ran concurrently may have missed the writes above.
    if (await isAccountDeleted(db, userId)) await deletePassportData(db, userId);
  }
}
