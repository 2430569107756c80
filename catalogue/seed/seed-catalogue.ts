import type { Firestore } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/entities';

import { readStoredState } from './catalogue-state';
import { planWrites, type DocumentWrite } from './plan-writes';
import type { Catalogue } from '../read/read-catalogue';

/** Keeps a batch of the largest documents, monthly schedules, under the 10 MiB request limit. */
const BATCH_SIZE = 100;
const CONCURRENT_BATCH_COUNT = 5;

async function commitBatch(db: Firestore, writes: DocumentWrite[]): Promise<void> {
  const batch = db.batch();
  for (const { path, data } of writes) {
    if (data) batch.set(db.doc(path), data);
    else batch.delete(db.doc(path));
  }
  await batch.commit();
}

/** Writes the documents that differ from the database, and returns their count. */
export async function seedCatalogue(
  db: Firestore,
  catalogue: Catalogue,
  reportProgress?: (writtenCount: number, totalCount: number) => void,
): Promise<number> {
  const { state, jsonByPath } = await readStoredState(db);
  const phases = planWrites(catalogue, state, jsonByPath);
  const totalCount = phases.flat().length;
  let writtenCount = 0;
  for (const phase of phases) {
    for (const writes of splitIntoChunks(phase, BATCH_SIZE * CONCURRENT_BATCH_COUNT)) {
      await Promise.all(
        splitIntoChunks(writes, BATCH_SIZE).map((batchWrites) => commitBatch(db, batchWrites)),
      );
      writtenCount += writes.length;
      reportProgress?.(writtenCount, totalCount);
    }
  }
  return totalCount;
}
