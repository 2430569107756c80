import { getErrorCode, type OwnLogRepository, type ServiceErrorCode } from '@/api/repositories/interfaces';
import { getLogId, type Game, type LogContent, type LoggedGame } from '@/entities';

import type { LogReplica } from './log-replica';
import type { Outbox, OutboxEntry } from './outbox';
import type { PhotoFailure, PhotoFiles } from './photo-files';

const CONCURRENT_SEND_COUNT = 6;
const REJECTION_CODES: ServiceErrorCode[] = [
  'denied',
  'tag-denied',
  'game-missing',
  'game-started',
  'game-not-started',
];

/** The `createdAt` and `updatedAt` of a log whose server timestamps have not been pulled yet. */
export const UNKNOWN_TIMESTAMP = 0;

export interface FlushContext {
  userId: string;
  outbox: Outbox;
  replica: LogReplica;
  photoFiles: PhotoFiles;
  ownLogs: OwnLogRepository;
  reportPhotoFailures(failures: PhotoFailure[]): void;
}

interface SendResult {
  entry: OutboxEntry;
  /** What replaces `entry` in the outbox. Undefined removes it. */
  nextEntry?: OutboxEntry;
  /** Present if the server acknowledged a write. `content` is absent for a deletion. */
  acknowledged?: { content?: LogContent };
  /** A transient error. */
  error?: unknown;
}

export function toLocalLog(
  userId: string,
  game: Game,
  content: LogContent,
  stored: LoggedGame | undefined,
): LoggedGame {
  const { id: gameId, startAt, source } = game;
  const createdAt = stored?.log.createdAt ?? UNKNOWN_TIMESTAMP;
  return {
    game,
    log: {
      ...content,
      id: getLogId(userId, gameId),
      userId,
      gameId,
      startAt,
      source,
      createdAt,
      updatedAt: UNKNOWN_TIMESTAMP,
    },
  };
}

/** A deletion is recorded as its own step, so that a retry cannot delete the log that replaced it. */
async function sendNextStep(context: FlushContext, entry: OutboxEntry): Promise<SendResult> {
  const { userId, ownLogs, photoFiles } = context;
  if (entry.deletesStoredLog || !entry.content) {
    await ownLogs.deleteLog(userId, entry.game.id);
    await photoFiles.removeUploadedPhotos(entry.removedPhotoIds);
    return {
      entry,
      acknowledged: {},
      nextEntry: entry.content && { ...entry, deletesStoredLog: false, removedPhotoIds: [] },
    };
  }

  const { photos, failures } = await photoFiles.uploadPhotos(entry.newPhotos);
  const failedIds = entry.newPhotos.filter((photo) => !photos.includes(photo)).map((photo) => photo.id);
  const content = {
    ...entry.content,
    photoIds: entry.content.photoIds.filter((id) => !failedIds.includes(id)),
  };
  await ownLogs.saveLog(userId, {
    game: entry.game,
    content,
    isCreation: entry.isCreation,
    newPhotos: photos,
  });
  await photoFiles.removeUploadedPhotos([...entry.removedPhotoIds, ...failedIds]);
  context.reportPhotoFailures(failures);
  return { entry, acknowledged: { content } };
}

function toFailedResult(entry: OutboxEntry, error: unknown): SendResult {
  const code = getErrorCode(error);
  return REJECTION_CODES.includes(code)
    ? { entry, nextEntry: { ...entry, rejection: code } }
    : { entry, nextEntry: entry, error };
}

/** The replica is saved first, so that a crash in between repeats a write instead of hiding it. */
async function recordResults(
  { userId, replica, outbox }: FlushContext,
  results: SendResult[],
): Promise<void> {
  const { logsByGameId } = replica.getState();
  await replica.applyWrites(
    results
      .filter(({ acknowledged }) => acknowledged)
      .map(({ entry: { game }, acknowledged }) => [
        game.id,
        acknowledged?.content && toLocalLog(userId, game, acknowledged.content, logsByGameId.get(game.id)),
      ]),
  );
  // An entry that the user changed in flight stays queued.
  await outbox.updateEntries((entries) =>
    results
      .filter(({ entry, nextEntry }) => entries.get(entry.game.id) === entry && nextEntry !== entry)
      .map(({ entry, nextEntry }) => [entry.game.id, nextEntry]),
  );
}

/** Sends every entry that has not been rejected. Rejects with the first transient error, if any. */
export async function flushOutbox(context: FlushContext): Promise<void> {
  const errorsByEntry = new Map<OutboxEntry, unknown>();
  for (;;) {
    const entries = [...context.outbox.getEntries().values()]
      .filter((entry) => !entry.rejection && !errorsByEntry.has(entry))
      .slice(0, CONCURRENT_SEND_COUNT);
    if (entries.length === 0) break;

    const results = await Promise.all(
      entries.map((entry) =>
        sendNextStep(context, entry).catch((error: unknown) => toFailedResult(entry, error)),
      ),
    );
    await recordResults(context, results);
    for (const { entry, error } of results) {
      if (error) errorsByEntry.set(entry, error);
    }
    if (results.every(({ error }) => getErrorCode(error) === 'offline')) break;
  }
  const [firstError] = errorsByEntry.values();
  if (firstError) throw firstError;
}
