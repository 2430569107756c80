import type { Game } from './game';
import { SPORT_NAMES, type League, type ReferenceIndex, type Team, type Venue } from '../catalogue/catalogue';
import { toLocalDateTime, type LocalDate } from '../common/time';

export type TeamSummary = Pick<Team, 'id' | 'name' | 'abbreviation'>;
export type VenueSummary = Omit<Venue, 'lat' | 'lng'>;

/** A game with its ids resolved to display data. */
export interface GameDetails {
  game: Game;
  date: LocalDate;
  league: League;
  homeTeam: TeamSummary;
  awayTeam: TeamSummary;
  venue: VenueSummary;
}

const ABBREVIATION_LENGTH = 3;

function abbreviateName(name: string): string {
  const words = name.split(' ');
  const letters = words.length > 1 ? words.map((word) => Array.from(word)[0]) : Array.from(name);
  return letters.slice(0, ABBREVIATION_LENGTH).join('').toUpperCase();
}

function resolveTeam(reference: ReferenceIndex, id: string, name = 'Unknown team'): TeamSummary {
  return reference.teamsById.get(id) ?? { id, name, abbreviation: abbreviateName(name) };
}

export function resolveGame(game: Game, reference: ReferenceIndex): GameDetails {
  const manualGame = game.source === 'manual' ? game : undefined;
  const sport = manualGame?.sport ?? 'other';
  const venue = reference.venuesById.get(game.venueId) ?? {
    id: game.venueId,
    name: manualGame?.venueName ?? 'Unknown venue',
    city: manualGame?.venueCity ?? '',
    country: manualGame?.venueCountry ?? '',
    timeZone: manualGame?.timeZone ?? 'UTC',
    formerNames: [],
  };
  return {
    game,
    // `localDate` is a stored derivation of `startAt`; callers of `tallyPassport` may omit it.
    date: game.localDate || toLocalDateTime(game.startAt, venue.timeZone).date,
    league: reference.leaguesById.get(game.leagueId) ?? {
      id: game.leagueId,
      name: SPORT_NAMES[sport],
      sport,
    },
    homeTeam: resolveTeam(reference, game.homeTeamId, manualGame?.homeTeamName),
    awayTeam: resolveTeam(reference, game.awayTeamId, manualGame?.awayTeamName),
    venue,
  };
}

/** Returns the `HH:mm` start time at the venue, or undefined for a manual game without one. */
export function getStartTime({ game, venue }: GameDetails): string | undefined {
  if (game.source === 'manual' && !game.hasStartTime) return undefined;
  return toLocalDateTime(game.startAt, venue.timeZone).time;
}
