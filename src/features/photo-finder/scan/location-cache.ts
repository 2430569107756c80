import type { FileStore, PhotoAccess, RollPhoto } from '@/api/repositories/interfaces';
import { hasCoordinates, hashText, type Coordinates, type TimeRange } from '@/entities';

// File layout, as 64-bit floats: FORMAT_VERSION, hasFullAccess, then (key, takenAt, lat, lng) per photo.
const FORMAT_VERSION = 1;
const HEADER_LENGTH = 2;
const RECORD_LENGTH = 4;

/** `hasCoordinates` is false for this position. */
const NO_LOCATION: Coordinates = { lat: 0, lng: 0 };

interface CacheEntry extends Coordinates {
  takenAt: number;
  /** True if the current scan has listed the photo. */
  isListed: boolean;
}

/** Editing a photo changes its key, which causes a new read. */
function getCacheKey(photo: RollPhoto): number {
  return hashText(`${photo.id}@${photo.modifiedAt}`);
}

function decodeEntries(bytes: Uint8Array | null, hasFullAccess: boolean): Map<number, CacheEntry> {
  const entries = new Map<number, CacheEntry>();
  if (!bytes) return entries;
  const values = new Float64Array(
    bytes.slice().buffer,
    0,
    Math.floor(bytes.length / Float64Array.BYTES_PER_ELEMENT),
  );
  if (values[0] !== FORMAT_VERSION) return entries;

  // Under different access, a photo that appeared to have no location may have one.
  const hasAccessChanged = values[1] !== Number(hasFullAccess);
  const readValue = (index: number) => values[index] ?? 0;
  for (let offset = HEADER_LENGTH; offset + RECORD_LENGTH <= values.length; offset += RECORD_LENGTH) {
    const entry = {
      takenAt: readValue(offset + 1),
      lat: readValue(offset + 2),
      lng: readValue(offset + 3),
      isListed: false,
    };
    if (!hasAccessChanged || hasCoordinates(entry)) entries.set(readValue(offset), entry);
  }
  return entries;
}

function encodeEntries(entries: Map<number, CacheEntry>, hasFullAccess: boolean): Uint8Array {
  const values = new Float64Array(HEADER_LENGTH + entries.size * RECORD_LENGTH);
  values.set([FORMAT_VERSION, Number(hasFullAccess)]);
  let offset = HEADER_LENGTH;
  entries.forEach(({ takenAt, lat, lng }, key) => {
    values.set([key, takenAt, lat, lng], offset);
    offset += RECORD_LENGTH;
  });
  return new Uint8Array(values.buffer);
}

export type LocationCache = Awaited<ReturnType<typeof openLocationCache>>;

/** Loads the locations that earlier scans read. The file is named after `userId`. */
export async function openLocationCache(files: FileStore, userId: string, access: PhotoAccess) {
  const hasFullAccess = access === 'granted';
  const entries = decodeEntries(await files.readFile(userId), hasFullAccess);
  let isModified = false;

  return {
    /** Returns undefined on a cache miss. */
    getLocation(photo: RollPhoto): Coordinates | undefined {
      const entry = entries.get(getCacheKey(photo));
      if (entry) entry.isListed = true;
      return entry;
    },

    setLocation(photo: RollPhoto, location: Coordinates | null): void {
      const { lat, lng } = location ?? NO_LOCATION;
      entries.set(getCacheKey(photo), { takenAt: photo.takenAt, lat, lng, isListed: true });
      isModified = true;
    },

    /** Removes entries in `range` whose photos were deleted, edited or are no longer accessible. */
    evictUnlisted({ from, to }: TimeRange): void {
      entries.forEach(({ isListed, takenAt }, key) => {
        if (isListed || takenAt < from || takenAt >= to) return;
        entries.delete(key);
        isModified = true;
      });
    },

    /** A failed write is ignored, because it only makes the next scan slower. */
    async saveChanges(): Promise<void> {
      if (!isModified) return;
      isModified = false;
      await Promise.allSettled([files.writeFile(userId, encodeEntries(entries, hasFullAccess))]);
    },
  };
}
