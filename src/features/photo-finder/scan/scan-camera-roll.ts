import {
  getErrorCode,
  type CameraRoll,
  type CatalogueRepository,
  type RollPhoto,
} from '@/api/repositories/interfaces';
import {
  DAY_MS,
  hasCoordinates,
  moveToFront,
  SECOND_MS,
  type Coordinates,
  type GameMatch,
  type TimeRange,
  type VenueLocation,
} from '@/entities';
import { yieldToEventLoop } from '@/lib/concurrency';

import { groupIntoBursts, type Burst } from './bursts';
import { createIncrementalMatcher } from './incremental-matcher';
import type { LocationCache } from './location-cache';

export const LISTING_SLICE_MS = 60 * DAY_MS;
/** Few rolls have many photos before this time, so they are listed in one slice. */
const EARLIEST_SLICE_END = Date.UTC(2005, 0);
/** Android runs location reads on one shared thread, so more would only delay other modules. */
const CONCURRENT_READ_COUNT = 2;
const PHOTOS_PER_YIELD = 2000;
const PROGRESS_INTERVAL_MS = 300;
const SAVE_INTERVAL_MS = 10 * SECOND_MS;

export interface ScanProgress {
  totalCount: number;
  scannedCount: number;
  withoutLocationCount: number;
  unreadableCount: number;
  /** If positive, `matches` may be incomplete. */
  failedScheduleCount: number;
  /** Includes logged and dismissed games. */
  matches: GameMatch[];
}

interface ScanOptions {
  cameraRoll: Pick<CameraRoll, 'listPhotos' | 'readLocation'>;
  catalogue: Pick<CatalogueRepository, 'getVenueSchedule'>;
  cache: LocationCache;
  venues: readonly VenueLocation[];
  range: TimeRange;
  signal: AbortSignal;
  onProgress(progress: ScanProgress): void;
}

/** Splits `range` into half-open slices, newest first. Offset paging would skip or repeat photos. */
function splitRange({ from, to }: TimeRange): TimeRange[] {
  const slices: TimeRange[] = [];
  for (let end = to; end > from;) {
    const start = end <= EARLIEST_SLICE_END ? from : Math.max(from, end - LISTING_SLICE_MS);
    slices.push({ from: start, to: end });
    end = start;
  }
  return slices;
}

function throttleAction(action: () => unknown, intervalMs: number): () => void {
  let lastRunAt = Date.now();
  return () => {
    if (Date.now() - lastRunAt < intervalMs) return;
    lastRunAt = Date.now();
    action();
  };
}

/**
 * Matches every photo in `range` to games. Uncached locations are read in order of likelihood: one
 * sample per burst, then the bursts whose sample matched, then the rest. The order does not affect the
 * result. Resolves with partial progress if `signal` aborts, and rejects with `denied` without permission.
 */
export async function scanCameraRoll(options: ScanOptions): Promise<ScanProgress> {
  const { cameraRoll, cache, range, signal } = options;
  const counts = { totalCount: 0, scannedCount: 0, withoutLocationCount: 0, unreadableCount: 0 };
  const reportProgress = () => options.onProgress(getProgress());
  const matcher = createIncrementalMatcher(options.venues, options.catalogue, reportProgress);
  const reportProgressThrottled = throttleAction(reportProgress, PROGRESS_INTERVAL_MS);
  const saveCacheThrottled = throttleAction(cache.saveChanges, SAVE_INTERVAL_MS);

  function getProgress(): ScanProgress {
    return { ...counts, failedScheduleCount: matcher.countFailedSchedules(), matches: matcher.listMatches() };
  }

  function processPhoto({ id, takenAt }: RollPhoto, location: Coordinates | null): void {
    counts.scannedCount++;
    if (location && hasCoordinates(location)) {
      matcher.addPhoto({ id, takenAt, lat: location.lat, lng: location.lng });
    } else counts.withoutLocationCount++;
  }

  /** Lists the roll, processes cache hits, and returns the remaining photos. */
  async function listUncachedBursts(): Promise<Burst[]> {
    const bursts: Burst[] = [];
    for (const slice of splitRange(range)) {
      if (signal.aborted) return [];
      const uncachedPhotos: RollPhoto[] = [];
      for (const photo of await cameraRoll.listPhotos(slice)) {
        const location = cache.getLocation(photo);
        counts.totalCount++;
        if (location) processPhoto(photo, location);
        else uncachedPhotos.push(photo);
        if (counts.totalCount % PHOTOS_PER_YIELD === 0) await yieldToEventLoop();
      }
      bursts.push(...groupIntoBursts(uncachedPhotos));
    }
    cache.evictUnlisted(range);
    return bursts;
  }

  async function readLocations(photos: RollPhoto[]): Promise<void> {
    const queue = [...photos].reverse();
    async function drainQueue(): Promise<void> {
      for (let photo = queue.pop(); photo && !signal.aborted; photo = queue.pop()) {
        try {
          const location = await cameraRoll.readLocation(photo.id);
          cache.setLocation(photo, location);
          processPhoto(photo, location);
        } catch (error) {
          if (getErrorCode(error) === 'denied') {
            queue.length = 0;
            throw error;
          }
          counts.scannedCount++;
          counts.unreadableCount++;
        }
        reportProgressThrottled();
        saveCacheThrottled();
      }
    }
    await Promise.all(Array.from({ length: CONCURRENT_READ_COUNT }, drainQueue));
  }

  const bursts = await listUncachedBursts();
  await readLocations(moveToFront(bursts, ({ others }) => others.length > 0).map(({ sample }) => sample));
  await readLocations(
    moveToFront(bursts, ({ sample }) => matcher.hasMatch(sample.id)).flatMap(({ others }) => others),
  );
  await Promise.all([cache.saveChanges(), matcher.waitForSchedules()]);
  return getProgress();
}
