import type { Firestore } from 'firebase-admin/firestore';

/** The tombstone of a deleted account. The security rules and every trigger honour it. */
export function getTombstoneRef(db: Firestore, userId: string) {
  return db.collection('deletions').doc(userId);
}

export async function isAccountDeleted(db: Firestore, userId: string): Promise<boolean> {
  return (await getTombstoneRef(db, userId).get()).exists;
}
