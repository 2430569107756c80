import { getYear } from '@/entities';
import { openLocationCache } from '@/features/photo-finder/scan/location-cache';
import { scanCameraRoll } from '@/features/photo-finder/scan/scan-camera-roll';

import { createMemoryFileStore } from './device';
import { buildGame, REFERENCE } from '../support/builders';

const ALL_TIME = { from: 1, to: Date.UTC(2030, 0) };

/** A photo whose `location` is an Error rejects with it. */
export function createFakeCameraRoll(photos) {
  const roll = {
    photos,
    readPhotoIds: [],
    listPhotos: async ({ from, to }) => roll.photos.filter(({ takenAt }) => takenAt >= from && takenAt < to),
    async readLocation(photoId) {
      roll.readPhotoIds.push(photoId);
      const { location } = roll.photos.find(({ id }) => id === photoId);
      if (location instanceof Error) throw location;
      return location;
    },
  };
  return roll;
}

function createScheduleSource(games) {
  return {
    getVenueSchedule: async (venueId, year) =>
      games.filter((game) => game.venueId === venueId && getYear(game.localDate) === year),
  };
}

export async function runScan(
  cameraRoll,
  { games = [buildGame()], files = createMemoryFileStore(), access = 'granted', ...options } = {},
) {
  return scanCameraRoll({
    cameraRoll,
    catalogue: createScheduleSource(games),
    cache: await openLocationCache(files, 'ann', access),
    venues: REFERENCE.venues,
    range: ALL_TIME,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
}
