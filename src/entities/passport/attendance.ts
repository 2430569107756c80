import type { League, ReferenceIndex } from '../catalogue/catalogue';
import { groupBy, indexById, type NonEmptyArray } from '../common/collections';
import { normalizeText } from '../common/text';
import { compareGames, getFinalScore, type Game } from '../game/game';
import { resolveGame, type GameDetails, type TeamSummary, type VenueSummary } from '../game/game-details';
import type { GameLog } from '../log/game-log';

/** The log fields that the passport depends on. */
export type PassportLog = Pick<GameLog, 'id' | 'gameId' | 'status' | 'isSpecial' | 'note'>;

export interface AttendedGame extends GameDetails {
  log: PassportLog;
  /** 1-based position in chronological order. */
  ordinal: number;
}

export interface VisitedVenue {
  venue: VenueSummary;
  games: NonEmptyArray<AttendedGame>;
}

export interface VisitedCity {
  id: string;
  name: string;
  country: string;
  venues: VisitedVenue[];
  games: AttendedGame[];
}

export interface TeamRecord {
  won: number;
  lost: number;
  drawn: number;
}

export interface SeenTeam {
  team: TeamSummary;
  league: League;
  record: TeamRecord;
  games: AttendedGame[];
}

/** Returns the games that have an Attended log, once each, in chronological order. */
export function listAttendedGames(
  logs: readonly PassportLog[],
  games: readonly Game[],
  reference: ReferenceIndex,
): AttendedGame[] {
  const gamesById = indexById(games);
  const attendedByGameId = new Map<string, { log: PassportLog; game: Game }>();
  for (const log of logs) {
    const game = gamesById.get(log.gameId);
    if (game && log.status === 'attended') attendedByGameId.set(game.id, { log, game });
  }
  return [...attendedByGameId.values()]
    .sort((left, right) => compareGames(left.game, right.game))
    .map(({ log, game }, index) => ({ log, ordinal: index + 1, ...resolveGame(game, reference) }));
}

/** Returns the distinct venues of `games` in order of first visit. */
export function listVisitedVenues(games: readonly AttendedGame[]): VisitedVenue[] {
  const groups = groupBy(games, ({ venue }) => venue.id);
  return [...groups.values()].map((venueGames) => ({ venue: venueGames[0].venue, games: venueGames }));
}

export function listVisitedCities(venues: readonly VisitedVenue[]): VisitedCity[] {
  const groups = groupBy(venues, ({ venue }) => `${venue.country}:${normalizeText(venue.city)}`);
  return [...groups].map(([id, cityVenues]) => ({
    id,
    name: cityVenues[0].venue.city,
    country: cityVenues[0].venue.country,
    venues: cityVenues,
    games: cityVenues.flatMap(({ games }) => games).sort((left, right) => left.ordinal - right.ordinal),
  }));
}

function computeTeamRecord(teamId: string, games: readonly AttendedGame[]): TeamRecord {
  const record = { won: 0, lost: 0, drawn: 0 };
  for (const { game } of games) {
    const score = getFinalScore(game);
    if (!score) continue;
    const margin = game.homeTeamId === teamId ? score.home - score.away : score.away - score.home;
    if (margin > 0) record.won++;
    else if (margin < 0) record.lost++;
    else record.drawn++;
  }
  return record;
}

export function listSeenTeams(games: readonly AttendedGame[], reference: ReferenceIndex): SeenTeam[] {
  const appearances = games.flatMap((game) => [
    { team: game.homeTeam, game },
    { team: game.awayTeam, game },
  ]);
  return [...groupBy(appearances, ({ team }) => team.id).values()].map((group) => {
    const { team, game: firstGame } = group[0];
    const teamGames = group.map(({ game }) => game);
    const leagueId = reference.teamsById.get(team.id)?.leagueId ?? firstGame.league.id;
    return {
      team,
      league: reference.leaguesById.get(leagueId) ?? firstGame.league,
      record: computeTeamRecord(team.id, teamGames),
      games: teamGames,
    };
  });
}
