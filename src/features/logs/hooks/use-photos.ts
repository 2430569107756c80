import { useQuery } from '@tanstack/react-query';

import { useFeedback } from '@/context/feedback-context';
import { useServices } from '@/context/services-context';
import { getPhotoStorageKey, MAX_PHOTO_COUNT } from '@/entities';

/** Returns undefined while loading, and null if the photo is unavailable. */
export function usePhotoUrl(userId: string, photoId: string, isPending = false): string | null | undefined {
  const { stagedPhotos, mediaStore } = useServices();
  const key = getPhotoStorageKey(userId, photoId);
  const { data, isError } = useQuery({
    // The staged file is removed after the upload, so its URI must not outlast `isPending`.
    queryKey: ['photo-url', key, isPending],
    gcTime: 0,
    queryFn: async () => {
      const storedUrl = await mediaStore?.getUrl(key).catch(() => null);
      return storedUrl ?? stagedPhotos.getFileUri(key);
    },
  });
  return isError ? null : data;
}

/** Returns a function that opens the system picker, or undefined if photos cannot be attached. */
export function usePhotoPicker(): ((maxCount: number) => Promise<string[]>) | undefined {
  const { images, mediaStore } = useServices();
  const { showToast } = useFeedback();
  if (!mediaStore) return undefined;

  return async (maxCount) => {
    try {
      const uris = await images.pickImages(maxCount);
      // Some pickers ignore the selection limit.
      if (uris.length > maxCount) {
        showToast({ message: `A log holds up to ${MAX_PHOTO_COUNT} photos, so we left the rest out.` });
      }
      return uris.slice(0, maxCount);
    } catch {
      showToast({ message: "We couldn't open that photo. Try another." });
      return [];
    }
  };
}
