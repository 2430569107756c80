import { useEffect, useState } from 'react';

import { useFeedback } from '@/context/feedback-context';
import { useServices } from '@/context/services-context';
import { MAX_PHOTO_COUNT } from '@/entities';

/**
 * Returns a function that opens the system picker, or undefined if photos cannot be attached.
 * The picked files still contain their location, so they are removed when the caller unmounts.
 */
export function usePhotoPicker(): ((maxCount: number) => Promise<string[]>) | undefined {
  const { images, mediaStore } = useServices();
  const { showToast } = useFeedback();
  const [pickedUris] = useState(() => new Set<string>());
  useEffect(() => () => pickedUris.forEach((uri) => images.removePickedImage(uri)), [images, pickedUris]);
  if (!mediaStore) return undefined;

  return async (maxCount) => {
    try {
      const uris = await images.pickImages(maxCount);
      for (const uri of uris) pickedUris.add(uri);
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
