import { indexById } from '../common/collections';
import type { LocalDate } from '../common/time';

export const SPORTS = ['baseball', 'basketball', 'football', 'hockey', 'soccer', 'other'] as const;
export type Sport = (typeof SPORTS)[number];

export const SPORT_NAMES: Record<Sport, string> = {
  baseball: 'Baseball',
  basketball: 'Basketball',
  football: 'American football',
  hockey: 'Hockey',
  soccer: 'Soccer',
  other: 'Other sport',
};

export interface League {
  id: string;
  name: string;
  sport: Sport;
}

export interface Team {
  id: string;
  leagueId: string;
  name: string;
  city: string;
  abbreviation: string;
  /** Absent for a team that has left the league. */
  homeVenueId?: string;
  externalId?: string;
}

export interface Venue {
  id: string;
  name: string;
  city: string;
  region?: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  lat: number;
  lng: number;
  timeZone: string;
  formerNames: string[];
}

export interface ReferenceData {
  leagues: readonly League[];
  teams: readonly Team[];
  venues: readonly Venue[];
}

export interface Season {
  leagueId: string;
  /** For example "2024" or "2023-24". */
  name: string;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Describes the seeded catalogue. A revision is a content hash: cached data is current while it matches. */
export interface CatalogueManifest {
  referenceRevision: string;
  /** Keyed by league schedule id. A month without games has no entry. */
  scheduleRevisions: Record<string, string>;
  /** The years in which each venue has games. */
  yearsByVenueId: Record<string, number[]>;
  seasons: Season[];
  /** Attribution that the data's licence requires. */
  credits: string[];
  /** A message from the operator about the data, shown wherever games are picked. */
  notice?: string;
}

export const EMPTY_REFERENCE_DATA: ReferenceData = { leagues: [], teams: [], venues: [] };
export const EMPTY_MANIFEST: CatalogueManifest = {
  referenceRevision: '',
  scheduleRevisions: {},
  yearsByVenueId: {},
  seasons: [],
  credits: [],
};

export interface ReferenceIndex extends ReferenceData {
  leaguesById: ReadonlyMap<string, League>;
  teamsById: ReadonlyMap<string, Team>;
  venuesById: ReadonlyMap<string, Venue>;
}

export function indexReferenceData({ leagues, teams, venues }: ReferenceData): ReferenceIndex {
  return {
    leagues,
    teams,
    venues,
    leaguesById: indexById(leagues),
    teamsById: indexById(teams),
    venuesById: indexById(venues),
  };
}

export function getTeamSearchText(team: Pick<Team, 'name' | 'abbreviation'> & { city?: string }): string {
  return `${team.name} ${team.city ?? ''} ${team.abbreviation}`;
}

export function getVenueSearchText(venue: Pick<Venue, 'name' | 'city' | 'formerNames'>): string {
  return [venue.name, venue.city, ...venue.formerNames].join(' ');
}
