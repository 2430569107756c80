import { getErrorCode, type ServiceErrorCode, type Services } from '@/api/repositories/interfaces';
import type { LogContent, LogEdit } from '@/entities';

import type { LogReplica } from './log-replica';
import type { Outbox } from './outbox';
import { hasUnsentWrite, isReadyToSend, type OutboxEntry } from './outbox-entry';
import { toLocalLog } from './own-logs';
import type { PhotoFailure } from './photo-staging';
import type { PhotoUploads } from './photo-uploads';

const CONCURRENT_SEND_COUNT = 6;
const REJECTION_CODES: ServiceErrorCode[] = [
  'denied',
  'tag-denied',
  'game-missing',
  'game-started',
  'game-not-started',
];

export interface FlushContext extends Pick<Services, 'ownLogs' | 'connectivity'> {
  userId: string;
  outbox: Outbox;
  replica: LogReplica;
  uploads: PhotoUploads;
  reportPhotoFailures(failures: PhotoFailure[]): void;
}

interface StepResult {
  entry: OutboxEntry;
  /** The remaining work, which replaces `entry` in the outbox. */
  nextEntry: OutboxEntry;
  /** Present if the server acknowledged a write. `content` is absent for a deletion. */
  acknowledged?: { content?: LogContent };
  /** A transient error. */
  error?: unknown;
}

async function sendEdit(context: FlushContext, entry: OutboxEntry, edit: LogEdit): Promise<StepResult> {
  const { photos, failures } = await context.uploads.uploadPhotos(entry.newPhotos);
  const addedPhotoIds = photos.map((photo) => photo.id);
  const content = await context.ownLogs.saveLog(context.userId, {
    game: entry.game,
    edit: { ...edit, addedPhotoIds },
    newPhotos: photos,
  });

  const isUnused = (photoId: string) => !content.photoIds.includes(photoId);
  // An entry that the user changed in flight is sent again, and reports its own failures then.
  if (context.outbox.getEntries().get(entry.game.id) === entry) {
    context.reportPhotoFailures([
      ...failures,
      ...addedPhotoIds.filter(isUnused).map(() => 'over-limit' as const),
    ]);
  }
  const unusedPhotoIds = [...entry.unusedPhotoIds, ...edit.addedPhotoIds, ...edit.removedPhotoIds].filter(
    isUnused,
  );
  return {
    entry,
    acknowledged: { content },
    nextEntry: { ...entry, edit: undefined, newPhotos: [], unusedPhotoIds },
  };
}

/** Each step is recorded before the next one, so that a retry never repeats an earlier step. */
async function runNextStep(context: FlushContext, entry: OutboxEntry): Promise<StepResult> {
  if (entry.deletesStoredLog) {
    const deletedPhotoIds = await context.ownLogs.deleteLog(context.userId, entry.game.id);
    const unusedPhotoIds = [...entry.unusedPhotoIds, ...deletedPhotoIds];
    return { entry, acknowledged: {}, nextEntry: { ...entry, deletesStoredLog: false, unusedPhotoIds } };
  }
  if (entry.edit) return sendEdit(context, entry, entry.edit);

  await context.uploads.removePhotos(entry.unusedPhotoIds);
  return { entry, nextEntry: { ...entry, unusedPhotoIds: [] } };
}

function toFailedResult(entry: OutboxEntry, error: unknown): StepResult {
  const code = getErrorCode(error);
  const isRejected = hasUnsentWrite(entry) && REJECTION_CODES.includes(code);
  return isRejected
    ? { entry, nextEntry: { ...entry, rejection: code } }
    : { entry, nextEntry: entry, error };
}

/** The replica is saved first, so that a crash in between repeats a write instead of hiding it. */
async function recordResults(
  { userId, replica, outbox }: FlushContext,
  results: StepResult[],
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
  const hasRemainingWork = (entry: OutboxEntry) => hasUnsentWrite(entry) || entry.unusedPhotoIds.length > 0;
  // An entry that the user changed in flight stays queued.
  await outbox.updateEntries((entries) =>
    results
      .filter(({ entry, nextEntry }) => entries.get(entry.game.id) === entry && nextEntry !== entry)
      .map(({ entry, nextEntry }) => [entry.game.id, hasRemainingWork(nextEntry) ? nextEntry : undefined]),
  );
}

/** Sends every entry that is ready. Resolves to the first transient error, if any. */
export async function flushOutbox(context: FlushContext): Promise<unknown> {
  const errorsByEntry = new Map<OutboxEntry, unknown>();
  do {
    const entries = context.outbox
      .listActiveEntries()
      .filter((entry) => isReadyToSend(entry) && !errorsByEntry.has(entry))
      .slice(0, CONCURRENT_SEND_COUNT);
    if (entries.length === 0) break;

    const results = await Promise.all(
      entries.map((entry) =>
        runNextStep(context, entry).catch((error: unknown) => toFailedResult(entry, error)),
      ),
    );
    await recordResults(context, results);
    for (const { entry, error } of results) {
      if (error) errorsByEntry.set(entry, error);
    }
  } while (context.connectivity.isOnline());
  return [...errorsByEntry.values()][0];
}
