import type { RollPhoto } from '@/api/repositories/interfaces';
import {
  HOUR_MS,
  indexById,
  MINUTE_MS,
  type Coordinates,
  type Game,
  type TimeRange,
  type VenueLocation,
} from '@/entities';

import { createRandom } from './random';

const METERS_PER_DEGREE = 111_195;
const HOME_DISTANCE_METERS = 800;
/** Far from every venue. */
const REMOTE_POSITION: Coordinates = { lat: 44.26, lng: -72.58 };

export interface SamplePhoto extends RollPhoto {
  location: Coordinates | null;
}

interface RollOptions {
  photoCount: number;
  games: readonly Game[];
  venues: readonly VenueLocation[];
  /** The period of the photos that were not taken at games. */
  range: TimeRange;
  seed: number;
  livesNearVenue: boolean;
}

export function offsetPosition({ lat, lng }: Coordinates, northMeters: number, eastMeters = 0): Coordinates {
  return {
    lat: lat + northMeters / METERS_PER_DEGREE,
    lng: lng + eastMeters / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  };
}

/**
 * Generates a roll in bursts: 1 to 20 photos per attended game, then everyday bursts at home, away,
 * or without a location. Two in five everyday bursts are single photos.
 */
export function generateRoll({
  photoCount,
  games,
  venues,
  range,
  seed,
  livesNearVenue,
}: RollOptions): SamplePhoto[] {
  const random = createRandom(seed);
  const venuesById = indexById(venues);
  const photos: SamplePhoto[] = [];

  function addBurst(
    count: number,
    startAt: number,
    durationMs: number,
    position: Coordinates | undefined,
    spreadMeters: number,
  ): void {
    const nextOffset = () => random.nextInteger(-spreadMeters, spreadMeters);
    for (let index = 0; index < count && photos.length < photoCount; index++) {
      const takenAt = startAt + random.nextInteger(0, durationMs);
      const location = position ? offsetPosition(position, nextOffset(), nextOffset()) : null;
      photos.push({
        id: `sample://${seed}/${photoCount}/${takenAt}/${photos.length}`,
        takenAt,
        modifiedAt: takenAt,
        location,
      });
    }
  }

  const attendedGames = random.sampleItems(games, 6 + Math.round(photoCount / 200));
  for (const game of attendedGames) {
    addBurst(
      random.nextInteger(1, 20),
      game.startAt - HOUR_MS / 2,
      3 * HOUR_MS,
      venuesById.get(game.venueId),
      90,
    );
  }

  const localVenue = livesNearVenue ? venuesById.get(attendedGames[0]?.venueId ?? '') : undefined;
  const home = localVenue ? offsetPosition(localVenue, HOME_DISTANCE_METERS) : REMOTE_POSITION;
  while (photos.length < photoCount) {
    const away = offsetPosition(home, random.nextInteger(5000, 90_000), random.nextInteger(-90_000, 90_000));
    const position = random.pickItem([home, home, home, away, away, away, undefined]);
    const count = random.pickItem([1, 1, 1, 1, 2, 3, 4, 6, 10, 25]);
    addBurst(count, random.nextInteger(range.from, range.to - HOUR_MS), 20 * MINUTE_MS, position, 20);
  }
  return photos;
}
