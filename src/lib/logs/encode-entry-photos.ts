import { getErrorCode, type Services } from '@/api/repositories/interfaces';
import type { Photo } from '@/entities';

import type { Outbox } from './outbox';
import { resolveUnencodedPhoto, setAttemptCount, type UnencodedPhoto } from './outbox-entry';
import { toStagingFailure, type PhotoFailure, type PhotoStaging } from './photo-staging';

/** An attempt is counted before it starts, because an image whose decoding exhausts memory kills the app. */
const MAX_ATTEMPT_COUNT = 3;

export interface EncodingContext extends Pick<Services, 'connectivity'> {
  outbox: Outbox;
  staging: PhotoStaging;
  reportPhotoFailures(failures: PhotoFailure[]): void;
}

/** A camera-roll photo may be in iCloud only, so its failure can be a failed download. */
function isTransientError(error: unknown, photo: UnencodedPhoto): boolean {
  const code = getErrorCode(error);
  return code === 'offline' || (photo.rollPhotoId !== undefined && code !== 'storage-full');
}

/** Resolves to the encoded photo, or to the reason to drop it. Rejects with a transient error. */
async function attemptEncoding(
  { outbox, staging, connectivity }: EncodingContext,
  gameId: string,
  photo: UnencodedPhoto,
): Promise<{ encoded?: Photo; failure?: PhotoFailure }> {
  if (photo.attemptCount >= MAX_ATTEMPT_COUNT) return { failure: 'unreadable' };
  // On a full disk this write fails, and the encoding then reports `storage-full`.
  const saveAttemptCount = (count: number) =>
    Promise.allSettled([outbox.updateEntry(gameId, (entry) => setAttemptCount(entry, photo.id, count))]);

  await saveAttemptCount(photo.attemptCount + 1);
  try {
    return { encoded: await staging.encodePhoto(gameId, photo) };
  } catch (error) {
    if (!isTransientError(error, photo)) return { failure: toStagingFailure(error) };
    if (!connectivity.isOnline()) await saveAttemptCount(photo.attemptCount);
    throw error;
  }
}

/**
 * Encodes one entry's photos in turn, because a decoded 48 MP image takes about 190 MB.
 * Rejects with a transient error, which leaves the remaining photos queued.
 */
export async function encodeEntryPhotos(context: EncodingContext, gameId: string): Promise<void> {
  const { outbox, staging } = context;
  const getNextPhoto = () =>
    outbox.listActiveEntries().find(({ game }) => game.id === gameId)?.unencodedPhotos[0];
  const failures: PhotoFailure[] = [];

  for (let photo = getNextPhoto(); photo; photo = getNextPhoto()) {
    const photoId = photo.id;
    const { encoded, failure } = await attemptEncoding(context, gameId, photo);
    const isStillQueued = getNextPhoto()?.id === photoId;
    if (!isStillQueued) continue;
    if (failure) {
      // The original goes first, which frees the space that the outbox needs on a full disk.
      await staging.removeOriginal(photo);
      failures.push(failure);
      context.reportPhotoFailures([...failures]);
    }
    await outbox.updateEntry(gameId, (entry) => resolveUnencodedPhoto(entry, photoId, encoded));
  }
}
