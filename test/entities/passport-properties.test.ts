import { expect, test } from '@jest/globals';
import { assert, asyncProperty, constantFrom, property, shuffledSubarray } from 'fast-check';

import { COUNT_KEYS, filterPassport, tallyLoggedGames, tallyPassport } from '@/entities';
import { createAccountStorage } from '@/lib/account-storage';
import { openLogStore } from '@/lib/logs/log-store';

import { generateSampleCatalogue } from '../../dev/samples/sample-seasons';
import { createMemoryStorage } from '../fakes/device';
import { buildLog, getVenue, PROPERTY_OPTIONS, REFERENCE } from '../support/builders';

const catalogue = generateSampleCatalogue({
  now: Date.UTC(2025, 0, 8),
  pastDayCount: 14,
  futureDayCount: 0,
  playersPerTeam: 2,
});
const games = catalogue.games.map(({ game }) => game);
const playerLines = catalogue.games.flatMap(({ lines }) => lines);
const gameSubsets = shuffledSubarray(games, { minLength: 1, maxLength: 14 });

function tallyGames(attendedGames, goingGames = []) {
  const logs = [
    ...attendedGames.map((game) => buildLog(game)),
    ...goingGames.map((game) => buildLog(game, { status: 'going' })),
  ];
  return tallyPassport({ ...REFERENCE, logs, games, playerLines });
}

function checkForAllSubsets(check) {
  assert(property(gameSubsets, check), PROPERTY_OPTIONS);
}

test("counts equal the specification's distinct sets", () => {
  checkForAllSubsets((attended) => {
    const venues = attended.map((game) => getVenue(game.venueId));
    const lines = playerLines.filter((line) => attended.some((game) => game.id === line.gameId));
    expect(tallyGames(attended).counts).toEqual({
      games: attended.length,
      venues: new Set(venues).size,
      cities: new Set(venues.map((venue) => venue.city + venue.country)).size,
      teams: new Set(attended.flatMap((game) => [game.homeTeamId, game.awayTeamId])).size,
      players: new Set(lines.map((line) => line.playerId)).size,
    });
  });
});

test('each count equals the length of its list under any filter', () => {
  const filters = constantFrom({}, { year: 2024 }, { leagueId: 'nba' }, { year: 2025, leagueId: 'nhl' });
  const check = (attended, filter) => {
    const passport = filterPassport(tallyGames(attended), filter, playerLines, REFERENCE);
    for (const key of COUNT_KEYS) expect(passport[key]).toHaveLength(passport.counts[key]);
  };
  assert(property(gameSubsets, filters, check), PROPERTY_OPTIONS);
});

test('the order of logging changes nothing', () => {
  checkForAllSubsets((attended) => {
    expect(JSON.stringify(tallyGames([...attended].reverse()))).toBe(JSON.stringify(tallyGames(attended)));
  });
});

test('adding and then deleting a log restores the passport', async () => {
  async function checkRestored([added, ...attended]) {
    const store = await openLogStore('ann', createAccountStorage(createMemoryStorage(), 'ann'), {});
    const tallyStore = () =>
      JSON.stringify(tallyLoggedGames(store.state.getState().logs, REFERENCE, playerLines));
    await store.addGames(attended.map((game) => ({ game })));
    const expected = tallyStore();
    await store.addGames([{ game: added }]);
    expect(tallyStore()).not.toBe(expected);
    await store.deleteLog(added);
    expect(tallyStore()).toBe(expected);
  }
  await assert(asyncProperty(gameSubsets, checkRestored), PROPERTY_OPTIONS);
});

test('Going logs never count', () => {
  checkForAllSubsets((attended) => {
    const going = games.filter((game) => !attended.includes(game));
    expect(JSON.stringify(tallyGames(attended, going))).toBe(JSON.stringify(tallyGames(attended)));
  });
});
