import { getErrorCode, type Services } from '@/api/repositories/interfaces';
import { getPhotoStorageKey, type Photo } from '@/entities';

import { runWithTimeout } from '../timeout';
import type { PhotoResults } from './photo-staging';

/** Enough for one encoded photo on a slow mobile connection. */
const MEDIA_TIMEOUT_MS = 45_000;

export type PhotoUploads = ReturnType<typeof createPhotoUploads>;

export function createPhotoUploads(
  userId: string,
  { stagedPhotos, mediaStore }: Pick<Services, 'stagedPhotos' | 'mediaStore'>,
) {
  return {
    /** Sends staged files to the MediaStore. Rejects only with `offline`. Any other error drops that photo. */
    async uploadPhotos(photos: readonly Photo[]): Promise<PhotoResults<Photo>> {
      const results: PhotoResults<Photo> = { photos: [], failures: [] };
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

    async removePhotos(photoIds: readonly string[]): Promise<void> {
      for (const photoId of new Set(photoIds)) {
        await runWithTimeout(MEDIA_TIMEOUT_MS, async () =>
          mediaStore?.remove(getPhotoStorageKey(userId, photoId)),
        );
      }
    },
  };
}
