import type { Photo } from '@/entities';

import type { Outbox } from './outbox';
import { countEncodingAttempt, resolveUnencodedPhoto, type UnencodedPhoto } from './outbox-entry';
import { toStagingFailure, type PhotoFailure, type PhotoStaging } from './photo-staging';

/** An image whose decoding exhausts memory kills the app, and would otherwise do so at every start. */
const MAX_ATTEMPT_COUNT = 3;

function findNextPhoto(outbox: Outbox): { gameId: string; photo: UnencodedPhoto } | undefined {
  for (const [gameId, { unencodedPhotos }] of outbox.getEntries()) {
    if (unencodedPhotos[0]) return { gameId, photo: unencodedPhotos[0] };
  }
  return undefined;
}

export function hasUnencodedPhotos(outbox: Outbox): boolean {
  return findNextPhoto(outbox) !== undefined;
}

/**
 * Encodes the outbox's photos one at a time, because a decoded 48 MP image takes about 190 MB.
 * Resolves to one failure for each photo that was dropped from its log.
 */
export async function encodeQueuedPhotos(outbox: Outbox, staging: PhotoStaging): Promise<PhotoFailure[]> {
  const failures: PhotoFailure[] = [];
  for (let next = findNextPhoto(outbox); next; next = findNextPhoto(outbox)) {
    const { gameId, photo } = next;
    await outbox.updateEntry(gameId, (entry) => countEncodingAttempt(entry, photo.id));
    let encoded: Photo | undefined;
    try {
      if (photo.attemptCount >= MAX_ATTEMPT_COUNT) {
        throw new Error(`Encoding of photo ${photo.id} was interrupted ${photo.attemptCount} times`);
      }
      encoded = await staging.encodePhoto(gameId, photo);
    } catch (error) {
      // The original of a photo that the user has removed in the meantime may have been pruned.
      const isStillQueued = outbox
        .getEntries()
        .get(gameId)
        ?.unencodedPhotos.some(({ id }) => id === photo.id);
      if (isStillQueued) failures.push(toStagingFailure(error));
    }
    await outbox.updateEntry(gameId, (entry) => resolveUnencodedPhoto(entry, photo.id, encoded));
  }
  return failures;
}
