import { getErrorCode, type Services } from '@/api/repositories/interfaces';
import { createRandomId, getLogId, getPhotoStorageKey, type Photo } from '@/entities';

import { runWithTimeout } from '../timeout';

/** Enough for one encoded photo on a slow mobile connection. */
const MEDIA_TIMEOUT_MS = 45_000;

export interface PhotoSource {
  uri: string;
  takenAt?: number;
}

export type PhotoFailure = 'unreadable' | 'storage-full' | 'upload-failed' | 'over-limit';

export interface PhotoResults {
  photos: Photo[];
  failures: PhotoFailure[];
}

export type PhotoFiles = ReturnType<typeof createPhotoFiles>;

/** Moves attached photos from their source, through staging on the device, into the MediaStore. */
export function createPhotoFiles(
  userId: string,
  { images, stagedPhotos, mediaStore }: Pick<Services, 'images' | 'stagedPhotos' | 'mediaStore'>,
) {
  return {
    /** Encodes one photo at a time, because a decoded 48 MP image takes about 190 MB. */
    async stagePhotos(gameId: string, sources: readonly PhotoSource[]): Promise<PhotoResults> {
      const results: PhotoResults = { photos: [], failures: [] };
      for (const { uri, takenAt } of sources) {
        try {
          const { bytes, width, height } = await images.encodeImage(uri);
          const id = createRandomId();
          const storageKey = getPhotoStorageKey(userId, id);
          await stagedPhotos.writeFile(storageKey, bytes);
          results.photos.push({
            id,
            logId: getLogId(userId, gameId),
            userId,
            storageKey,
            width,
            height,
            takenAt: takenAt && Math.round(takenAt),
          });
        } catch (error) {
          results.failures.push(getErrorCode(error) === 'storage-full' ? 'storage-full' : 'unreadable');
        }
      }
      return results;
    },

    /** Rejects only with `offline`. Any other error drops that photo. */
    async uploadPhotos(photos: readonly Photo[]): Promise<PhotoResults> {
      const results: PhotoResults = { photos: [], failures: [] };
      for (const photo of photos) {
        try {
          const bytes = await stagedPhotos.readFile(photo.storageKey);
          if (!bytes || !mediaStore) throw new Error(`No staged file or MediaStore for ${photo.storageKey}`);
          await runWithTimeout(MEDIA_TIMEOUT_MS, () => mediaStore.put(photo.storageKey, bytes));
          results.photos.push(photo);
        } catch (error) {
          const code = getErrorCode(error);
          if (code === 'offline') throw error;
          results.failures.push(code === 'storage-full' ? code : 'upload-failed');
        }
      }
      return results;
    },

    async removeUploadedPhotos(photoIds: readonly string[]): Promise<void> {
      for (const photoId of new Set(photoIds)) {
        await runWithTimeout(MEDIA_TIMEOUT_MS, async () =>
          mediaStore?.remove(getPhotoStorageKey(userId, photoId)),
        );
      }
    },

    /** Removes this user's staged files, except those of `keptPhotos`. */
    async pruneStagedPhotos(keptPhotos: readonly Photo[]): Promise<void> {
      const keptNames = new Set(keptPhotos.map((photo) => photo.storageKey));
      for (const name of await stagedPhotos.listFiles()) {
        if (name.startsWith(`${userId}_`) && !keptNames.has(name)) await stagedPhotos.removeFile(name);
      }
    },
  };
}
