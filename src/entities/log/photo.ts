const MAX_PHOTO_EDGE_PX = 2048;

export interface Photo {
  id: string;
  logId: string;
  userId: string;
  storageKey: string;
  width: number;
  height: number;
  takenAt?: number;
}

/** The key is derived from ids, so that a cached log can show its photos without a document read. */
export function getPhotoStorageKey(userId: string, photoId: string): string {
  return `${userId}_${photoId}.jpg`;
}

/** Returns the resize constraint for an upright image, or undefined if it is within `MAX_PHOTO_EDGE_PX`. */
export function getResizeTarget(
  width: number,
  height: number,
): { width: number } | { height: number } | undefined {
  if (Math.max(width, height) <= MAX_PHOTO_EDGE_PX) return undefined;
  return width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
}
