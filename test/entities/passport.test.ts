import { describe, expect, test } from '@jest/globals';

import {
  createManualGameSchema,
  DAY_MS,
  filterPassport,
  listGameRecords,
  listStatLeaders,
  subtractPassport,
  tallyPassport,
} from '@/entities';

import { buildGame, buildLine, buildLog, MANUAL_GAME_VALUES, REFERENCE } from '../support/builders';

function tallyGames(games, playerLines = [], reference = REFERENCE) {
  return tallyPassport({ ...reference, games, playerLines, logs: games.map((game) => buildLog(game)) });
}

function buildSeries(overridesList) {
  return overridesList.map((overrides, index) =>
    buildGame({ id: `g${index}`, startAt: Date.UTC(2024, 0) + index * DAY_MS, ...overrides }),
  );
}

function buildManualGame(gameId, values) {
  const context = { gameId, ownerId: 'ann', reference: REFERENCE, defaultTimeZone: 'UTC', now: Date.now() };
  return createManualGameSchema(context).parse({ ...MANUAL_GAME_VALUES, ...values });
}

function listAccolades(passport, type) {
  return passport.accolades
    .filter((accolade) => accolade.type === type)
    .map(({ subjectId, logId }) => [subjectId, logId]);
}

const NBA_TOUR = buildSeries(
  REFERENCE.teams.filter((team) => team.leagueId === 'nba').map((team) => ({ venueId: team.homeVenueId })),
);

describe('counts', () => {
  test('one game counts one venue, one city and two teams', () => {
    expect(tallyGames([buildGame()], [buildLine('game')]).counts).toEqual({
      games: 1,
      venues: 1,
      cities: 1,
      teams: 2,
      players: 1,
    });
  });

  test('two venues in one city count one city', () => {
    expect(tallyGames(buildSeries([{}, { venueId: 'fenway-park' }])).counts).toMatchObject({
      venues: 2,
      cities: 1,
    });
  });

  test('cities with one name in two countries are distinct', () => {
    expect(
      tallyGames([buildManualGame('a', {}), buildManualGame('b', { country: 'Canada' })]).counts.cities,
    ).toBe(2);
  });

  test('typed names are compared without case, accents or extra spaces', () => {
    const variant = buildManualGame('b', {
      homeTeam: ' DULWICH  hamlet',
      venue: 'Chámpion hill ',
      city: 'london',
      country: 'uk',
    });
    expect(tallyGames([buildManualGame('a', {}), variant]).counts).toMatchObject({
      games: 2,
      venues: 1,
      cities: 1,
      teams: 2,
    });
  });

  test("the year filter uses the venue's date, not the UTC date", () => {
    const game = buildGame({ startAt: Date.parse('2024-01-01T01:00:00Z'), localDate: undefined });
    expect(filterPassport(tallyGames([game]), { year: 2023 }, [], REFERENCE).counts.games).toBe(1);
  });
});

describe('players', () => {
  test('stats are summed over attended games only', () => {
    const lines = [buildLine('g0'), buildLine('g1', { stats: { pts: 30 } }), buildLine('unattended')];
    expect(tallyGames(buildSeries([{}, {}]), lines).players).toMatchObject([
      { games: 2, stats: { pts: 50 } },
    ]);
  });

  test('namesakes are distinct players', () => {
    expect(
      tallyGames([buildGame()], [buildLine('game'), buildLine('game', { playerId: 'p2' })]).counts.players,
    ).toBe(2);
  });

  test('playing for both teams counts as one game', () => {
    const lines = [buildLine('game'), buildLine('game', { teamId: 'nba-dal' })];
    expect(tallyGames([buildGame()], lines).players).toMatchObject([{ games: 1, stats: { pts: 40 } }]);
  });

  test('a total of zero makes no leader', () => {
    expect(
      listStatLeaders(tallyGames([buildGame()], [buildLine('game', { stats: { pts: 0 } })]).players),
    ).toEqual([]);
  });
});

describe('records', () => {
  const getBostonRecord = (overrides) =>
    tallyGames([buildGame(overrides)]).teams.find(({ team }) => team.id === 'nba-bos').record;

  test('0-0 is a draw', () => {
    expect(getBostonRecord({ homeScore: 0, awayScore: 0 })).toEqual({ won: 0, lost: 0, drawn: 1 });
  });

  test('a missing score is not a draw', () => {
    expect(getBostonRecord({ homeScore: undefined, awayScore: undefined })).toEqual({
      won: 0,
      lost: 0,
      drawn: 0,
    });
  });

  test('each sport has a highest-scoring and a biggest-margin game', () => {
    const { games } = tallyGames(
      buildSeries([
        { homeScore: 130, awayScore: 129 },
        { homeScore: 70, awayScore: 110 },
      ]),
    );
    expect(listGameRecords(games).map(({ kind, value, game }) => [kind, value, game.game.id])).toEqual([
      ['highestScoring', 259, 'g0'],
      ['biggestMargin', 40, 'g1'],
    ]);
  });
});

describe('stamps', () => {
  test('a shared arena is stamped on every page that lists it', () => {
    const { pages } = tallyGames([buildGame()]).stampBook;
    expect(pages.filter((page) => page.visitedCount === 1).map((page) => page.league.id)).toEqual([
      'nba',
      'nhl',
    ]);
  });

  test("a venue on no league's page is an other stamp", () => {
    expect(tallyGames([buildManualGame('a', {})]).stampBook.otherStamps).toMatchObject([
      { venue: { name: 'Champion Hill' } },
    ]);
  });
});

describe('accolades', () => {
  test('milestones follow game dates, not the order of logging', () => {
    expect(listAccolades(tallyGames([...NBA_TOUR].reverse()), 'milestone')).toEqual([
      ['1', 'ann_g0'],
      ['10', 'ann_g9'],
      ['25', 'ann_g24'],
    ]);
  });

  test('a complete league is earned at its last new venue', () => {
    const laterRepeatVisit = buildGame({ id: 'repeat', startAt: Date.UTC(2025, 0) });
    expect(listAccolades(tallyGames([...NBA_TOUR, laterRepeatVisit]), 'league')).toEqual([
      ['nba', 'ann_g29'],
    ]);
  });

  test('one missing venue earns no complete league', () => {
    expect(listAccolades(tallyGames(NBA_TOUR.slice(1)), 'league')).toEqual([]);
  });

  test('a league without venues earns nothing', () => {
    const reference = {
      ...REFERENCE,
      leagues: [...REFERENCE.leagues, { id: 'empty', name: 'Empty', sport: 'other' }],
    };
    expect(listAccolades(tallyGames([buildGame()], [], reference), 'league')).toEqual([]);
  });

  test('a special log earns a special moment', () => {
    const game = buildGame();
    const passport = tallyPassport({
      ...REFERENCE,
      games: [game],
      playerLines: [],
      logs: [buildLog(game, { isSpecial: true })],
    });
    expect(listAccolades(passport, 'special')).toEqual([['game', 'ann_game']]);
  });

  test('an accolade that moves to an earlier game is not a new one', () => {
    const games = buildSeries([{}, {}]);
    expect(subtractPassport(tallyGames(games), tallyGames(games.slice(1)))).toMatchObject({
      venues: [],
      accolades: [],
    });
  });
});
