import type { GameMatch } from './match-photos';
import { HOUR_MS, MINUTE_MS } from '../common/time';
import { compareGames, POST_START_WINDOW_MS, PRE_GAME_WINDOW_MS } from '../game/game';

/** Covers the largest stadiums and their concourses, plus typical GPS error. */
const AT_VENUE_RADIUS_METERS = 400;
const TYPICAL_GAME_DURATION_MS = 3 * HOUR_MS;
/** The distance, and the time outside the game, at which a photo's weight halves. */
const HALF_WEIGHT_DISTANCE_METERS = 150;
const HALF_WEIGHT_OFFSET_MS = 30 * MINUTE_MS;

export interface Suggestion extends GameMatch {
  /** The distance from the venue to the closest photo. */
  distanceMeters: number;
  isAtVenue: boolean;
  /** True if this is the only at-venue game among those that share its photos, logged games included. */
  isUnambiguous: boolean;
}

/** Games that share at least one photo, likeliest first. */
export type SuggestionGroup = Suggestion[];

export interface SuggestionExclusions {
  loggedGameIds: ReadonlySet<string>;
  dismissedGameIds: ReadonlySet<string>;
}

function computeLikelihood({ game, photos }: GameMatch): number {
  return photos.reduce((total, { takenAt, distanceMeters }) => {
    const offsetMs = Math.max(0, game.startAt - takenAt, takenAt - game.startAt - TYPICAL_GAME_DURATION_MS);
    const distanceWeight = 1 / (1 + (distanceMeters / HALF_WEIGHT_DISTANCE_METERS) ** 2);
    const timeWeight = 1 / (1 + offsetMs / HALF_WEIGHT_OFFSET_MS);
    return total + distanceWeight * timeWeight;
  }, 0);
}

function hasSharedPhoto(left: GameMatch, right: GameMatch): boolean {
  const photoIds = new Set(left.photos.map((photo) => photo.id));
  return right.photos.some((photo) => photoIds.has(photo.id));
}

/** Returns the connected components of `matches` under `hasSharedPhoto`, oldest first. */
function groupOverlappingMatches(matches: readonly GameMatch[]): GameMatch[][] {
  const closedGroups: GameMatch[][] = [];
  let openGroups: GameMatch[][] = [];
  for (const match of [...matches].sort((left, right) => compareGames(left.game, right.game))) {
    const earliestOverlappingStart = match.game.startAt - PRE_GAME_WINDOW_MS - POST_START_WINDOW_MS;
    const mergedGroup = [match];
    const unrelatedGroups: GameMatch[][] = [];
    for (const group of openGroups) {
      if (group.every(({ game }) => game.startAt < earliestOverlappingStart)) closedGroups.push(group);
      else if (group.some((member) => hasSharedPhoto(member, match))) mergedGroup.push(...group);
      else unrelatedGroups.push(group);
    }
    openGroups = [...unrelatedGroups, mergedGroup];
  }
  return [...closedGroups, ...openGroups];
}

function rankGroup(matches: GameMatch[]): SuggestionGroup {
  const ranked = matches
    .sort(
      (left, right) =>
        computeLikelihood(right) - computeLikelihood(left) || compareGames(left.game, right.game),
    )
    .map(({ game, photos }) => {
      const distanceMeters = photos.reduce(
        (closest, photo) => Math.min(closest, photo.distanceMeters),
        Infinity,
      );
      return { game, photos, distanceMeters, isAtVenue: distanceMeters <= AT_VENUE_RADIUS_METERS };
    });
  const atVenueCount = ranked.filter(({ isAtVenue }) => isAtVenue).length;
  return ranked.map((match) => ({ ...match, isUnambiguous: match.isAtVenue && atVenueCount === 1 }));
}

/** Groups and ranks `matches`, newest group first, without logged or dismissed games. */
export function buildSuggestionGroups(
  matches: readonly GameMatch[],
  { loggedGameIds, dismissedGameIds }: SuggestionExclusions,
): SuggestionGroup[] {
  // Logged games are removed after ranking, because their photos still make an overlapping game ambiguous.
  return groupOverlappingMatches(matches.filter(({ game }) => !dismissedGameIds.has(game.id)))
    .map((group) => rankGroup(group).filter(({ game }) => !loggedGameIds.has(game.id)))
    .filter((group) => group.length > 0)
    .reverse();
}
