import {
  applyLogEdit,
  compareGames,
  indexById,
  toGameLog,
  type Game,
  type LogContent,
  type LoggedGame,
} from '@/entities';

import type { ReplicaState } from './log-replica';
import type { OutboxEntries } from './outbox';
import { hasUnsentWrite, type QueuedPhoto } from './outbox-entry';

/** The `createdAt` and `updatedAt` of a log whose server timestamps have not been pulled yet. */
export const UNKNOWN_TIMESTAMP = 0;

export interface OwnLog extends LoggedGame {
  isPending?: boolean;
}

export interface OwnLogsState {
  /** The server's logs with queued changes applied, newest game first. */
  logs: OwnLog[];
  logsByGameId: ReadonlyMap<string, OwnLog>;
  /** Changes that the server refused. They are not applied to `logs`. */
  rejectedByGameId: OutboxEntries;
  /** Photos that exist only on this device so far. */
  queuedPhotosById: ReadonlyMap<string, QueuedPhoto>;
  unsyncedCount: number;
  /** False until all of the server's logs have been on this device once. */
  isComplete: boolean;
}

export function toLocalLog(
  userId: string,
  game: Game,
  content: LogContent,
  stored: LoggedGame | undefined,
): LoggedGame {
  const createdAt = stored?.log.createdAt ?? UNKNOWN_TIMESTAMP;
  return { game, log: toGameLog(userId, game, content, { createdAt, updatedAt: UNKNOWN_TIMESTAMP }) };
}

/** Applies the outbox's `entries` to the replica. */
export function mergeOwnLogs(userId: string, replica: ReplicaState, entries: OutboxEntries): OwnLogsState {
  const logsByGameId = new Map<string, OwnLog>(replica.logsByGameId);
  for (const [gameId, { game, edit, deletesStoredLog, rejection }] of entries) {
    if (rejection) continue;
    if (deletesStoredLog) logsByGameId.delete(gameId);
    const stored = logsByGameId.get(gameId);
    if (edit) {
      logsByGameId.set(gameId, {
        ...toLocalLog(userId, game, applyLogEdit(stored?.log, edit), stored),
        isPending: true,
      });
    }
  }
  const queuedPhotos = [...entries.values()].flatMap((entry) => [
    ...entry.unencodedPhotos,
    ...entry.newPhotos,
  ]);
  return {
    logs: [...logsByGameId.values()].sort((left, right) => compareGames(right.game, left.game)),
    logsByGameId,
    rejectedByGameId: new Map([...entries].filter(([, entry]) => entry.rejection)),
    queuedPhotosById: indexById(queuedPhotos),
    unsyncedCount: [...entries.values()].filter(hasUnsentWrite).length,
    isComplete: replica.isComplete,
  };
}
