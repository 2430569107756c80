import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

export interface RateLimit {
  key: string;
  maxCount: number;
  windowMs: number;
}

interface Counter {
  count: number;
  expiresAt: Timestamp;
}

function getCounterRef(db: Firestore, limit: RateLimit) {
  return db.collection('rateLimits').doc(`${limit.key}_${limit.windowMs}`);
}

/** Counts one request against every fixed-window limit, or throws `resource-exhausted` and counts none. */
export async function consumeQuota(db: Firestore, limits: RateLimit[], now: number): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...limits.map((limit) => getCounterRef(db, limit)));
    limits.forEach((limit, index) => {
      const stored = snapshots[index]?.data() as Counter | undefined;
      const isWindowOpen = stored !== undefined && stored.expiresAt.toMillis() > now;
      const counter = isWindowOpen
        ? stored
        : { count: 0, expiresAt: Timestamp.fromMillis(now + limit.windowMs) };
      if (counter.count >= limit.maxCount) {
        throw new HttpsError(
          'resource-exhausted',
          `Exceeded ${limit.maxCount} requests per ${limit.windowMs} ms`,
        );
      }
      transaction.set(getCounterRef(db, limit), { ...counter, count: counter.count + 1 });
    });
  });
}

export async function refundQuota(db: Firestore, limits: RateLimit[]): Promise<void> {
  await Promise.all(
    limits.map((limit) => getCounterRef(db, limit).update({ count: FieldValue.increment(-1) })),
  );
}
