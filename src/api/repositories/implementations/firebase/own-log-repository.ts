import {
  doc,
  getCountFromServer,
  serverTimestamp,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase/firestore';

import { applyLogEdit, getLogId, getStatusError, type Game, type LogContent } from '@/entities';

import type { FirebaseClient } from './firebase-client';
import { buildChangedLogsQuery, buildOwnLogsQuery } from './queries';
import { retryOnConflict } from './retry-on-conflict';
import { getErrorCode, ServiceError, type LogWrite, type OwnLogRepository } from '../../interfaces';

/** The rules can verify this many new tags in one write. */
const MAX_NEW_TAGS_PER_WRITE = 5;

function getIdList(log: DocumentSnapshot, field: 'photoIds' | 'taggedUserIds'): string[] {
  return (log.get(field) as string[] | undefined) ?? [];
}

export function createOwnLogRepository({
  auth,
  db,
  sendRequest,
  runQuery,
  commitTransaction,
}: FirebaseClient): OwnLogRepository {
  /** A denial counts only while `userId` is signed in. Otherwise the write stays queued. */
  async function commitAsUser<Result>(
    userId: string,
    operation: (transaction: Transaction) => Promise<Result>,
  ) {
    try {
      return await retryOnConflict(() => commitTransaction(operation));
    } catch (error) {
      if (getErrorCode(error) !== 'denied' || auth.currentUser?.uid === userId) throw error;
      throw new ServiceError('unknown', `User ${userId} is not signed in`, error);
    }
  }

  /** A cached catalogue game may have been rescheduled, and the rules compare `startAt` with the stored game. */
  async function readStartAt(transaction: Transaction, game: Game): Promise<number> {
    if (game.source === 'manual') return game.startAt;
    const snapshot = await transaction.get(doc(db, 'games', game.id));
    if (!snapshot.exists()) throw new ServiceError('game-missing', `Game ${game.id} does not exist`);
    return snapshot.get('startAt') as number;
  }

  function setEntity(transaction: Transaction, collection: string, { id, ...fields }: { id: string }): void {
    transaction.set(doc(db, collection, id), fields);
  }

  function deletePhotos(transaction: Transaction, stored: DocumentSnapshot, keptPhotoIds: string[]): void {
    for (const photoId of getIdList(stored, 'photoIds')) {
      if (!keptPhotoIds.includes(photoId)) transaction.delete(doc(db, 'photos', photoId));
    }
  }

  /** Writes the log with up to `MAX_NEW_TAGS_PER_WRITE` new tags. `newTagCount` includes the deferred ones. */
  async function writeLog(transaction: Transaction, userId: string, { game, edit, newPhotos }: LogWrite) {
    const [stored, startAt] = await Promise.all([
      transaction.get(doc(db, 'gameLogs', getLogId(userId, game.id))),
      readStartAt(transaction, game),
    ]);
    const content = applyLogEdit(stored.data() as LogContent | undefined, edit);
    if (getStatusError(content.status, { startAt }, Date.now())) {
      const code = content.status === 'going' ? 'game-started' : 'game-not-started';
      throw new ServiceError(code, `Status "${content.status}" is not allowed for startAt ${startAt}`);
    }

    const newTagIds = content.taggedUserIds.filter((id) => !getIdList(stored, 'taggedUserIds').includes(id));
    const deferredTagIds = newTagIds.slice(MAX_NEW_TAGS_PER_WRITE);
    transaction.set(stored.ref, {
      ...content,
      taggedUserIds: content.taggedUserIds.filter((id) => !deferredTagIds.includes(id)),
      userId,
      gameId: game.id,
      startAt,
      source: game.source,
      createdAt: stored.get('createdAt') ?? serverTimestamp(),
      updatedAt: serverTimestamp(),
    });
    if (game.source === 'manual') setEntity(transaction, 'games', game);
    for (const photo of newPhotos) {
      const isAdded =
        content.photoIds.includes(photo.id) && !getIdList(stored, 'photoIds').includes(photo.id);
      if (isAdded) setEntity(transaction, 'photos', photo);
    }
    deletePhotos(transaction, stored, content.photoIds);
    return { content, newTagCount: newTagIds.length };
  }

  return {
    async saveLog(userId, write) {
      let newTagCount = 0;
      try {
        for (;;) {
          const { content } = await commitAsUser(userId, async (transaction) => {
            const result = await writeLog(transaction, userId, write);
            // Recorded before the commit, so that a denial can be attributed to the tags.
            newTagCount = result.newTagCount;
            return result;
          });
          if (newTagCount <= MAX_NEW_TAGS_PER_WRITE) return content;
        }
      } catch (error) {
        if (getErrorCode(error) !== 'denied' || newTagCount === 0) throw error;
        throw new ServiceError('tag-denied', `A new tag on game ${write.game.id} was denied`, error);
      }
    },
    deleteLog: (userId, gameId) =>
      commitAsUser(userId, async (transaction) => {
        const stored = await transaction.get(doc(db, 'gameLogs', getLogId(userId, gameId)));
        transaction.delete(stored.ref);
        deletePhotos(transaction, stored, []);
        if (stored.get('source') === 'manual') transaction.delete(doc(db, 'games', gameId));
        return getIdList(stored, 'photoIds');
      }),
    listChangedLogs: (userId, cursor, pageSize) =>
      runQuery(buildChangedLogsQuery(db, userId, cursor, pageSize)),
    countLogs: async (userId) =>
      (await sendRequest(() => getCountFromServer(buildOwnLogsQuery(db, userId)))).data().count,
  };
}
