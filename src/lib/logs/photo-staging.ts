import { getErrorCode, type Services } from '@/api/repositories/interfaces';
import { createRandomId, getLogId, getPhotoStorageKey, type Photo } from '@/entities';

import { runWithTimeout } from '../timeout';
import type { OutboxEntry, QueuedPhoto, UnencodedPhoto } from './outbox-entry';

/** Allows for the download of an original from iCloud. */
const ENCODING_TIMEOUT_MS = 90_000;

export type PhotoSource = { pickedUri: string } | { rollPhotoId: string; takenAt: number };

export type PhotoFailure = 'unreadable' | 'storage-full' | 'upload-failed' | 'over-limit';

export interface PhotoResults<Result> {
  photos: Result[];
  failures: PhotoFailure[];
}

export type PhotoStaging = ReturnType<typeof createPhotoStaging>;

export function toStagingFailure(error: unknown): PhotoFailure {
  return getErrorCode(error) === 'storage-full' ? 'storage-full' : 'unreadable';
}

/** Keeps the files of queued photos on the device. Only an encoded file is ever stored under a storage key. */
export function createPhotoStaging(
  userId: string,
  { images, cameraRoll, stagedPhotos }: Pick<Services, 'images' | 'cameraRoll' | 'stagedPhotos'>,
) {
  const getEncodedName = ({ id }: QueuedPhoto) => getPhotoStorageKey(userId, id);
  const getOriginalName = ({ id }: UnencodedPhoto) => `${userId}_${id}.original`;

  async function stageSource(source: PhotoSource): Promise<UnencodedPhoto> {
    const photo = { id: createRandomId(), attemptCount: 0 };
    if ('rollPhotoId' in source) return { ...photo, ...source };
    // The picker's file is temporary, so it may not survive a restart.
    await stagedPhotos.copyFile(source.pickedUri, getOriginalName(photo));
    return photo;
  }

  async function getPhotoUri(photo: QueuedPhoto): Promise<string | null> {
    if ('storageKey' in photo) return stagedPhotos.getFileUri(photo.storageKey);
    if (photo.rollPhotoId) return cameraRoll.getUri(photo.rollPhotoId);
    return stagedPhotos.getFileUri(getOriginalName(photo));
  }

  return {
    getPhotoUri,
    removeOriginal: (photo: UnencodedPhoto) => stagedPhotos.removeFile(getOriginalName(photo)),

    /** Makes `sources` readable after a restart, without decoding them. */
    async stageSources(sources: readonly PhotoSource[]): Promise<PhotoResults<UnencodedPhoto>> {
      const results: PhotoResults<UnencodedPhoto> = { photos: [], failures: [] };
      for (const result of await Promise.allSettled(sources.map(stageSource))) {
        if (result.status === 'fulfilled') results.photos.push(result.value);
        else results.failures.push(toStagingFailure(result.reason));
      }
      return results;
    },

    async encodePhoto(gameId: string, photo: UnencodedPhoto): Promise<Photo> {
      const uri = await getPhotoUri(photo);
      if (!uri) throw new Error(`The original of photo ${photo.id} is not staged`);
      const { bytes, width, height } = await runWithTimeout(ENCODING_TIMEOUT_MS, () =>
        images.encodeImage(uri),
      );
      const storageKey = getEncodedName(photo);
      await stagedPhotos.writeFile(storageKey, bytes);
      const takenAt = photo.takenAt && Math.round(photo.takenAt);
      return { id: photo.id, logId: getLogId(userId, gameId), userId, storageKey, width, height, takenAt };
    },

    /** Removes this user's staged files, except those that `entries` still need. */
    async pruneFiles(entries: readonly OutboxEntry[]): Promise<void> {
      const keptNames = new Set(
        entries.flatMap(({ newPhotos, unencodedPhotos }) => [
          ...[...newPhotos, ...unencodedPhotos].map(getEncodedName),
          ...unencodedPhotos.map(getOriginalName),
        ]),
      );
      for (const name of await stagedPhotos.listFiles()) {
        if (name.startsWith(`${userId}_`) && !keptNames.has(name)) await stagedPhotos.removeFile(name);
      }
    },
  };
}
