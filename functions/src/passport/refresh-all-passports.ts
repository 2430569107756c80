import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import { refreshPassport } from './refresh-passport';

const PAGE_SIZE = 100;

/**
 * Recomputes one page of passports after leagues, teams or venues changed, then queues the next page
 * as another catalogue change. An empty `afterUserId` starts at the first user.
 */
export async function refreshAllPassports(
  db: Firestore,
  afterUserId: string,
  eventId: string,
): Promise<void> {
  const query = db.collection('passports').orderBy(FieldPath.documentId()).select().limit(PAGE_SIZE);
  const page = await (afterUserId ? query.startAfter(afterUserId) : query).get();
  for (const { id: userId } of page.docs) await refreshPassport(db, { userId, eventId });

  const lastUserId = page.docs[PAGE_SIZE - 1]?.id;
  if (lastUserId) {
    await db.doc(`catalogueChanges/after_${lastUserId}`).set({ refreshAfterUserId: lastUserId });
  }
}
