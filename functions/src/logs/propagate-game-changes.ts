import { groupBy, splitIntoChunks } from '@/entities';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { tryConditionalWrite } from '../write-conflict';

const MAX_IN_FILTER_VALUES = 30;
const WRITE_CONCURRENCY = 100;

/**
 * Updates `startAt` and `updatedAt` on every log of `gameIds`. That write triggers the passport
 * refresh, and makes each device fetch the game and its box score on its next sync.
 */
export async function propagateGameChanges(db: Firestore, gameIds: string[]): Promise<void> {
  for (const idChunk of splitIntoChunks(gameIds, MAX_IN_FILTER_VALUES)) {
    const logs = await db.collection('gameLogs').where('gameId', 'in', idChunk).select('gameId').get();
    for (const [gameId, gameLogs] of groupBy(logs.docs, (log) => log.get('gameId') as string)) {
      const startAt = (await db.collection('games').doc(gameId).get()).get('startAt') as number;
      const update = { startAt, updatedAt: FieldValue.serverTimestamp() };
      for (const logChunk of splitIntoChunks(gameLogs, WRITE_CONCURRENCY)) {
        await Promise.all(logChunk.map((log) => tryConditionalWrite(log.ref.update(update))));
      }
    }
  }
}
