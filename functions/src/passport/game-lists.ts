import { encodeSchedule, hashText, splitIntoChunks, type ProviderGame } from '@/entities';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

/** With the longest valid ids, a list of this size takes about 570 KB of the 1 MiB document limit. */
const GAMES_PER_LIST = 1000;

/**
 * Stores `games` in a few documents, so that another user needs no read per game. Adds a write to
 * `batch` for each list whose checksum differs from `storedChecksums`, and returns the new checksums.
 */
export function addGameListWrites(
  db: Firestore,
  batch: WriteBatch,
  userId: string,
  games: readonly ProviderGame[],
  storedChecksums: readonly number[] = [],
): number[] {
  const getListRef = (index: number) => db.doc(`passports/${userId}/gameLists/${index}`);
  const lists = splitIntoChunks(games, GAMES_PER_LIST).map(encodeSchedule);
  const checksums = lists.map(hashText);
  lists.forEach((json, index) => {
    if (checksums[index] !== storedChecksums[index]) batch.set(getListRef(index), { json });
  });
  for (let index = lists.length; index < storedChecksums.length; index++) batch.delete(getListRef(index));
  return checksums;
}
