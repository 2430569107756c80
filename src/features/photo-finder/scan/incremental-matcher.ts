import type { CatalogueRepository } from '@/api/repositories/interfaces';
import {
  createVenueLocator,
  DAY_MS,
  getOrInsert,
  getVenueScheduleId,
  matchPhotos,
  removeDuplicates,
  type Game,
  type GameMatch,
  type PhotoMetadata,
  type VenueLocation,
} from '@/entities';

type LocatedPhoto = Required<PhotoMetadata>;

interface Schedule {
  venues: VenueLocation[];
  /** Undefined while loading, and after a failure. */
  games?: Game[];
  waitingPhotos: LocatedPhoto[];
}

/** A day's margin covers the attendance window plus any venue's UTC offset. */
function listCandidateYears(takenAt: number): number[] {
  return removeDuplicates(
    [takenAt - DAY_MS, takenAt + DAY_MS].map((timestamp) => new Date(timestamp).getUTCFullYear()),
  );
}

/**
 * Matches photos as their locations arrive. Venues are matched on the device, and only whole
 * venue-year schedules are requested, so no request identifies a photo or a game.
 */
export function createIncrementalMatcher(
  venues: readonly VenueLocation[],
  catalogue: Pick<CatalogueRepository, 'getVenueSchedule'>,
  handleFirstMatch: () => void,
) {
  const findNearbyVenues = createVenueLocator(venues);
  const schedulesById = new Map<string, Schedule>();
  const matchesByGameId = new Map<string, GameMatch>();
  const matchedPhotoIds = new Set<string>();
  const requests: Promise<void>[] = [];
  let failedScheduleCount = 0;

  function matchWaitingPhotos(schedule: Schedule): void {
    if (!schedule.games) return;
    const hadMatches = matchesByGameId.size > 0;
    const { suggestions } = matchPhotos({
      photos: schedule.waitingPhotos.splice(0),
      venues: schedule.venues,
      games: schedule.games,
    });
    for (const { game, photos } of suggestions) {
      // Matches are immutable, so that an unchanged one does not re-render its card.
      matchesByGameId.set(game.id, {
        game,
        photos: [...(matchesByGameId.get(game.id)?.photos ?? []), ...photos],
      });
      for (const photo of photos) matchedPhotoIds.add(photo.id);
    }
    if (!hadMatches && suggestions.length > 0) handleFirstMatch();
  }

  function requestSchedule(venueId: string, year: number): Schedule {
    const schedule: Schedule = { venues: venues.filter((venue) => venue.id === venueId), waitingPhotos: [] };
    const request = catalogue.getVenueSchedule(venueId, year).then(
      (games) => {
        schedule.games = games;
        matchWaitingPhotos(schedule);
      },
      () => {
        failedScheduleCount++;
      },
    );
    requests.push(request);
    return schedule;
  }

  return {
    addPhoto(photo: LocatedPhoto): void {
      for (const { venueId } of findNearbyVenues(photo)) {
        for (const year of listCandidateYears(photo.takenAt)) {
          const schedule = getOrInsert(schedulesById, getVenueScheduleId(venueId, year), () =>
            requestSchedule(venueId, year),
          );
          schedule.waitingPhotos.push(photo);
          matchWaitingPhotos(schedule);
        }
      }
    },
    hasMatch: (photoId: string): boolean => matchedPhotoIds.has(photoId),
    listMatches: (): GameMatch[] => [...matchesByGameId.values()],
    countFailedSchedules: (): number => failedScheduleCount,
    waitForSchedules: (): Promise<unknown> => Promise.all(requests),
  };
}
