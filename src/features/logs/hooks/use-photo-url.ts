import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useOwnLogs, useSession } from '@/context/session-context';
import { getPhotoStorageKey } from '@/entities';

/** Returns undefined while loading, and null if the photo is unavailable. */
export function usePhotoUrl(userId: string, photoId: string): string | null | undefined {
  const { mediaStore } = useServices();
  const { logStore } = useSession();
  const queuedPhoto = useOwnLogs().queuedPhotosById.get(photoId);
  const storageKey = getPhotoStorageKey(userId, photoId);
  const { data, isError } = useQuery({
    // A photo's file changes when it is encoded and when it is uploaded, and so does `queuedPhoto`.
    queryKey: ['photo-url', storageKey, queuedPhoto],
    gcTime: 0,
    placeholderData: keepPreviousData,
    queryFn: async () => {
      if (queuedPhoto) return logStore.getQueuedPhotoUri(queuedPhoto);
      return mediaStore ? mediaStore.getUrl(storageKey) : null;
    },
  });
  return isError ? null : data;
}
