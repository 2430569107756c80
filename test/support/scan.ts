import { getYear } from '@/entities';
import { openLocationCache } from '@/features/photo-finder/scan/location-cache';
import { scanCameraRoll } from '@/features/photo-finder/scan/scan-camera-roll';

import { buildGame, REFERENCE } from './builders';
import { createMemoryFileStore } from '../fakes/device';

const ALL_TIME = { from: 1, to: Date.UTC(2030, 0) };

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
