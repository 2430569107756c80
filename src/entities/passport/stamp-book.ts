import type { AttendedGame, VisitedVenue } from './attendance';
import type { League, ReferenceIndex } from '../catalogue/catalogue';
import { isDefined, removeDuplicates } from '../common/collections';
import { compareStrings } from '../common/text';
import type { VenueSummary } from '../game/game-details';

export interface Stamp {
  venue: VenueSummary;
  /** In chronological order. Empty for a venue that has not been visited. */
  games: AttendedGame[];
}

export interface StampPage {
  league: League;
  /** Visited venues in order of first visit, then unvisited venues by name. */
  stamps: Stamp[];
  visitedCount: number;
}

export interface StampBook {
  pages: StampPage[];
  /** Visited venues that are on no league's page. */
  otherStamps: VisitedVenue[];
}

function buildStampPage(
  league: League,
  visitedVenues: readonly VisitedVenue[],
  reference: ReferenceIndex,
): StampPage {
  const homeVenueIds = removeDuplicates(
    reference.teams.filter((team) => team.leagueId === league.id).map((team) => team.homeVenueId),
  ).filter(isDefined);
  const visited = visitedVenues.filter(({ venue }) => homeVenueIds.includes(venue.id));
  const unvisited = homeVenueIds
    .filter((venueId) => !visited.some(({ venue }) => venue.id === venueId))
    .map((venueId) => reference.venuesById.get(venueId))
    .filter(isDefined)
    .sort((left, right) => compareStrings(left.name.toLowerCase(), right.name.toLowerCase()))
    .map((venue) => ({ venue, games: [] }));
  return { league, stamps: [...visited, ...unvisited], visitedCount: visited.length };
}

/** A page lists the current home venues of a league's teams. Leagues without any have no page. */
export function buildStampBook(visitedVenues: readonly VisitedVenue[], reference: ReferenceIndex): StampBook {
  const pages = reference.leagues
    .map((league) => buildStampPage(league, visitedVenues, reference))
    .filter((page) => page.stamps.length > 0);
  const listedVenueIds = new Set(pages.flatMap((page) => page.stamps.map(({ venue }) => venue.id)));
  return { pages, otherStamps: visitedVenues.filter(({ venue }) => !listedVenueIds.has(venue.id)) };
}

export function countUnvisitedVenues(page: StampPage): number {
  return page.stamps.length - page.visitedCount;
}
