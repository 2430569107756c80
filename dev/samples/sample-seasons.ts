import {
  addDays,
  getWeekdayIndex,
  getYear,
  HOUR_MS,
  indexReferenceData,
  splitIntoChunks,
  toDeviceDate,
  toTimestamp,
  type League,
  type LocalDate,
  type ProviderGame,
  type ReferenceIndex,
  type Team,
} from '@/entities';

import { createRandom } from './random';
import { generateTeamResult } from './sample-box-scores';
import {
  readBundledReference,
  type Catalogue,
  type CatalogueGame,
} from '../../catalogue/read/read-catalogue';

interface Calendar {
  /** Month numbers in season order. */
  months: number[];
  /** Defaults to every day. */
  weekdayIndexes?: number[];
  gamesPerDay: number;
  startTimes: string[];
}

const CALENDARS: Record<string, Calendar> = {
  mlb: { months: [4, 5, 6, 7, 8, 9], gamesPerDay: 5, startTimes: ['13:10', '18:40', '19:10'] },
  nba: { months: [10, 11, 12, 1, 2, 3, 4], gamesPerDay: 4, startTimes: ['19:00', '19:30'] },
  nfl: { months: [9, 10, 11, 12, 1], weekdayIndexes: [0], gamesPerDay: 10, startTimes: ['13:00', '16:25'] },
  nhl: { months: [10, 11, 12, 1, 2, 3, 4], gamesPerDay: 3, startTimes: ['13:00', '14:00'] },
  epl: {
    months: [8, 9, 10, 11, 12, 1, 2, 3, 4, 5],
    weekdayIndexes: [6],
    gamesPerDay: 8,
    startTimes: ['12:30', '15:00', '17:30'],
  },
};

const GAME_DURATION_MS = 3 * HOUR_MS;

interface SampleOptions {
  now: number;
  pastDayCount: number;
  futureDayCount: number;
  playersPerTeam: number;
}

function addResult(
  game: ProviderGame,
  { sport }: League,
  playerCount: number,
): Omit<CatalogueGame, 'seasonName'> {
  const random = createRandom(game.id);
  const generateResult = (teamId: string) =>
    generateTeamResult(random, { gameId: game.id, teamId, sport, playerCount });
  const home = generateResult(game.homeTeamId);
  let away = generateResult(game.awayTeamId);
  while (sport !== 'soccer' && away.score === home.score) away = generateResult(game.awayTeamId);
  return {
    game: { ...game, status: 'final', homeScore: home.score, awayScore: away.score },
    lines: [...home.lines, ...away.lines],
  };
}

function generateDay(
  league: League,
  date: LocalDate,
  reference: ReferenceIndex,
  options: SampleOptions,
): CatalogueGame[] {
  const calendar = CALENDARS[league.id];
  const month = Number(date.slice(5, 7));
  if (
    !calendar?.months.includes(month) ||
    calendar.weekdayIndexes?.includes(getWeekdayIndex(date)) === false
  ) {
    return [];
  }

  const seasonName = `sample-${getYear(date) - (month < (calendar.months[0] ?? 1) ? 1 : 0)}`;
  const random = createRandom(`${league.id} ${date}`);
  const teams = random.sampleItems(
    reference.teams.filter((team) => team.leagueId === league.id),
    calendar.gamesPerDay * 2,
  );
  return (splitIntoChunks(teams, 2) as [Team, Team][]).flatMap(([home, away]) => {
    const venue = reference.venuesById.get(home.homeVenueId ?? '');
    if (!venue) return [];
    const game: ProviderGame = {
      id: `sample-${league.id}-${date.replaceAll('-', '')}-${away.abbreviation}-${home.abbreviation}`.toLowerCase(),
      source: 'provider',
      leagueId: league.id,
      homeTeamId: home.id,
      awayTeamId: away.id,
      venueId: venue.id,
      startAt: toTimestamp(date, random.pickItem(calendar.startTimes), venue.timeZone),
      localDate: date,
      status: 'scheduled',
    };
    const hasEnded = game.startAt + GAME_DURATION_MS < options.now;
    return {
      seasonName,
      ...(hasEnded ? addResult(game, league, options.playersPerTeam) : { game, lines: [] }),
    };
  });
}

/** Generates invented seasons for the bundled teams. A day's games depend only on its date, so reseeding is stable. */
export function generateSampleCatalogue(options: SampleOptions): Catalogue {
  const referenceData = readBundledReference();
  const reference = indexReferenceData(referenceData);
  const firstDate = addDays(toDeviceDate(options.now), -options.pastDayCount);
  const dates = Array.from({ length: options.pastDayCount + options.futureDayCount + 1 }, (_, index) =>
    addDays(firstDate, index),
  );
  return {
    ...referenceData,
    games: dates.flatMap((date) =>
      reference.leagues.flatMap((league) => generateDay(league, date, reference, options)),
    ),
    credits: [],
    notice: 'These are sample games. The schedules, scores and players are invented.',
  };
}
