import { parseLogId } from '@/entities';
import { FieldValue, type Firestore, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { deleteQueryResults, drainQuery } from '../drain-query';
import { getTombstoneRef } from './tombstone';
import { deletePassportData } from '../passport/refresh-passport';

/** Documents to delete, as [collection, field that holds the user id]. Logs precede their dependents. */
const OWNED_DOCUMENT_FIELDS = [
  ['gameLogs', 'userId'],
  ['games', 'ownerId'],
  ['photos', 'userId'],
  ['comments', 'userId'],
  ['comments', 'logOwnerId'],
  ['follows', 'followerId'],
  ['follows', 'followeeId'],
  ['notifications', 'userId'],
  ['notifications', 'actorId'],
  ['handles', 'userId'],
] as const;

function updateQueryResults(
  query: Query,
  getUpdate: (document: QueryDocumentSnapshot) => Record<string, unknown>,
) {
  return drainQuery(query, (batch, document) => batch.update(document.ref, getUpdate(document)));
}

async function removeReferences(db: Firestore, userId: string): Promise<void> {
  const findContaining = (collection: string, field: string) =>
    db.collection(collection).where(field, 'array-contains', userId);
  const removal = FieldValue.arrayRemove(userId);

  await updateQueryResults(findContaining('following', 'ids'), () => ({ ids: removal }));
  await updateQueryResults(findContaining('gameLogs', 'taggedUserIds'), () => ({
    taggedUserIds: removal,
    updatedAt: FieldValue.serverTimestamp(),
  }));
  await updateQueryResults(findContaining('prefs', 'hiddenTagOwnerIds'), (document) => {
    const logIds = document.get('hiddenTagLogIds') as unknown[];
    return {
      hiddenTagOwnerIds: removal,
      hiddenTagLogIds: logIds.filter((logId) => parseLogId(String(logId)).userId !== userId),
    };
  });
}

/** Deletes everything that refers to `userId`. Idempotent, so a retry completes an interrupted run. */
export async function deleteAccountData(db: Firestore, userId: string): Promise<void> {
  const batch = db.batch().set(getTombstoneRef(db, userId), { deletedAt: FieldValue.serverTimestamp() });
  for (const collection of ['users', 'following', 'prefs']) {
    batch.delete(db.collection(collection).doc(userId));
  }
  await batch.commit();

  for (const [collection, field] of OWNED_DOCUMENT_FIELDS) {
    await deleteQueryResults(db.collection(collection).where(field, '==', userId));
  }
  await removeReferences(db, userId);
  await deletePassportData(db, userId);
}
