import { gunzipSync, gzipSync } from 'node:zlib';

import type { Game, PassportLog } from '@/entities';
import type { Firestore, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

/** Below Firestore's 1 MiB document limit. */
const PART_SIZE_BYTES = 900_000;

export interface TallyEntry {
  log: PassportLog;
  game: Game;
  playerIds: string[];
}

/** The inputs and outputs of the last computation, so that a change costs reads for its own game only. */
export interface TallyState {
  entriesByGameId: Record<string, TallyEntry>;
  /** The JSON of each stored accolade, by document id. */
  accoladesById: Record<string, string>;
  /** The checksum of each stored game list. Absent in Firestore format 1. */
  gameListChecksums?: number[];
}

interface StoredTally {
  state: TallyState;
  parts: QueryDocumentSnapshot[];
}

export function getTallyRef(db: Firestore, userId: string) {
  return db.collection('tallies').doc(userId);
}

export async function readTally(db: Firestore, userId: string): Promise<StoredTally> {
  const { docs: parts } = await getTallyRef(db, userId).collection('parts').get();
  if (parts.length === 0) return { parts, state: { entriesByGameId: {}, accoladesById: {} } };
  const bytes = Buffer.concat(parts.map((part) => part.get('gzip') as Buffer));
  return { parts, state: JSON.parse(gunzipSync(bytes).toString()) as TallyState };
}

/** Adds writes to `batch` that fail their precondition if another worker has written since `readTally`. */
export function addTallyWrites(
  db: Firestore,
  batch: WriteBatch,
  userId: string,
  { state, parts }: StoredTally,
): void {
  const bytes = gzipSync(JSON.stringify(state));
  const partCount = Math.ceil(bytes.length / PART_SIZE_BYTES);
  for (let index = 0; index < partCount; index++) {
    const data = { gzip: bytes.subarray(index * PART_SIZE_BYTES, (index + 1) * PART_SIZE_BYTES) };
    const part = parts[index];
    if (part) batch.update(part.ref, data, { lastUpdateTime: part.updateTime });
    else batch.create(getTallyRef(db, userId).collection('parts').doc(String(index).padStart(3, '0')), data);
  }
  for (const unusedPart of parts.slice(partCount)) batch.delete(unusedPart.ref);
}
