import { addDays, toLocalDateTime, toTimestamp } from '@/entities';

import { CONTEXT_OPTIONS } from '../../support/browser';
import { buildCatalogue, buildGame, buildLine } from '../../support/builders';

// Workers inherit this variable, so that they agree with the seed even if the run crosses midnight.
process.env.E2E_DATE ??= toLocalDateTime(Date.now(), CONTEXT_OPTIONS.timezoneId).date;
const TODAY = process.env.E2E_DATE;

const UNPLAYED = { status: 'scheduled', homeScore: undefined, awayScore: undefined };
const AT_KNICKS = { homeTeamId: 'nba-nyk', awayTeamId: 'nba-mia', venueId: 'madison-square-garden' };
const AT_FENWAY = {
  leagueId: 'mlb',
  homeTeamId: 'mlb-bos',
  awayTeamId: 'mlb-nyy',
  venueId: 'fenway-park',
  homeScore: 5,
  awayScore: 3,
};

function scheduleGame(id, localDate, time, overrides = {}) {
  return buildGame({
    id,
    localDate,
    startAt: toTimestamp(localDate, time, CONTEXT_OPTIONS.timezoneId),
    ...overrides,
  });
}

/** Dallas 88 at Boston 106, on 17 June 2024. */
export const HOME_GAME = buildGame({ id: 'home' });
export const AWAY_GAME = scheduleGame('away', '2023-11-05', '19:00', {
  ...AT_KNICKS,
  awayTeamId: 'nba-bos',
  homeScore: 120,
  awayScore: 119,
});
export const FUTURE_GAME = scheduleGame('future', addDays(TODAY, 5), '19:00', UNPLAYED);
export const LATER_GAMES = [6, 7, 8, 9].map((offset) =>
  scheduleGame(`later-${offset}`, addDays(TODAY, offset), '19:00', UNPLAYED),
);
export const BASEBALL_GAMES = Array.from({ length: 22 }, (_, index) =>
  scheduleGame(`fenway-${index}`, addDays('2023-05-01', index), '13:00', AT_FENWAY),
);

export const CATALOGUE = {
  ...buildCatalogue(
    [
      HOME_GAME,
      AWAY_GAME,
      FUTURE_GAME,
      ...LATER_GAMES,
      ...BASEBALL_GAMES,
      scheduleGame('same-day', '2024-06-17', '19:00', AT_KNICKS),
      scheduleGame('double-1', '2024-07-04', '13:00', AT_FENWAY),
      scheduleGame('double-2', '2024-07-04', '17:00', AT_FENWAY),
      ...[0, 1].flatMap((offset) => [
        scheduleGame(`early-${offset}`, addDays(TODAY, offset), '18:00', { ...UNPLAYED, ...AT_KNICKS }),
        scheduleGame(`late-${offset}`, addDays(TODAY, offset), '20:00', UNPLAYED),
      ]),
    ],
    [
      buildLine('home', { stats: { pts: 20, reb: 2, ast: 1 } }),
      buildLine('away', { stats: { pts: 30, reb: 3, ast: 1 } }),
      buildLine('home', {
        playerId: 'p2',
        playerName: 'Joaquín Ibáñez-Vasquez-Thorne',
        teamId: 'nba-dal',
        stats: { pts: 41, reb: 12, ast: 9 },
      }),
    ],
  ),
  credits: ['Fixture data by the Grandstamp tests.'],
};
