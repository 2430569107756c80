import { createVenueLocator, hasCoordinates, type Coordinates, type VenueLocation } from './geo';
import { getOrInsert, groupBy } from '../common/collections';
import { POST_START_WINDOW_MS, PRE_GAME_WINDOW_MS, type Game } from '../game/game';

export interface PhotoMetadata extends Partial<Coordinates> {
  id: string;
  takenAt?: number;
}

export interface MatchedPhoto {
  id: string;
  takenAt: number;
  distanceMeters: number;
}

export interface GameMatch {
  game: Game;
  photos: MatchedPhoto[];
}

export interface MatchInput {
  photos: readonly PhotoMetadata[];
  venues: readonly VenueLocation[];
  games: readonly Game[];
  skipGameIds?: readonly string[];
}

export interface MatchResult {
  suggestions: (GameMatch & { gameId: string; photoIds: string[] })[];
  withoutLocation: number;
}

/** Returns the games whose attendance window contains `takenAt`. `sortedGames` ascend by `startAt`. */
function findGamesAt(sortedGames: readonly Game[], takenAt: number): Game[] {
  const getStartAt = (index: number) => sortedGames[index]?.startAt ?? Infinity;
  let low = 0;
  let high = sortedGames.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getStartAt(middle) < takenAt - POST_START_WINDOW_MS) low = middle + 1;
    else high = middle;
  }
  let end = low;
  while (getStartAt(end) <= takenAt + PRE_GAME_WINDOW_MS) end++;
  return sortedGames.slice(low, end);
}

/**
 * Groups `photos` by game. A photo matches if it was taken within 1.5 km of the venue, from 2 hours
 * before to 5 hours after `startAt`, inclusive. Postponed games and `skipGameIds` are excluded.
 */
export function matchPhotos({ photos, venues, games, skipGameIds = [] }: MatchInput): MatchResult {
  const skippedIds = new Set(skipGameIds);
  const findNearbyVenues = createVenueLocator(venues);
  const gamesByVenueId = groupBy(games, (game) => game.venueId);
  const candidatesByVenueId = new Map<string, Game[]>();
  const getCandidates = (venueId: string) =>
    getOrInsert(candidatesByVenueId, venueId, () =>
      (gamesByVenueId.get(venueId) ?? [])
        .filter((game) => game.status !== 'postponed' && !skippedIds.has(game.id))
        .sort((left, right) => left.startAt - right.startAt),
    );

  const photosByGame = new Map<Game, MatchedPhoto[]>();
  let withoutLocation = 0;
  for (const photo of photos) {
    const { id, takenAt } = photo;
    if (!hasCoordinates(photo)) {
      withoutLocation++;
      continue;
    }
    if (!takenAt || !Number.isFinite(takenAt)) continue;
    for (const { venueId, distanceMeters } of findNearbyVenues(photo)) {
      for (const game of findGamesAt(getCandidates(venueId), takenAt)) {
        getOrInsert(photosByGame, game, () => []).push({ id, takenAt, distanceMeters });
      }
    }
  }

  const suggestions = [...photosByGame].map(([game, matchedPhotos]) => ({
    gameId: game.id,
    photoIds: matchedPhotos.map((photo) => photo.id),
    game,
    photos: matchedPhotos,
  }));
  return { suggestions, withoutLocation };
}
