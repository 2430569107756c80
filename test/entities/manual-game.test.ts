import { expect, test } from '@jest/globals';

import { createManualGameSchema, getStatusError, toManualGameValues } from '@/entities';

import { MANUAL_GAME_VALUES, REFERENCE } from '../support/builders';

const CONTEXT = {
  gameId: 'manual_ann_1',
  ownerId: 'ann',
  reference: REFERENCE,
  defaultTimeZone: 'Europe/London',
  now: Date.UTC(2025, 0),
};

const schema = createManualGameSchema(CONTEXT);

function parseValues(values) {
  return schema.safeParse({ ...MANUAL_GAME_VALUES, ...values });
}

test.each([
  ['fenway  park', 'fenway-park'],
  ['Staples Center', 'cryptocom-arena'],
  ['SAFECO FIELD', 't-mobile-park'],
  ['St. James’ Park', 'st-james-park'],
])('the venue "%s" resolves to %s', (venue, venueId) => {
  expect(parseValues({ venue, city: '', country: '' }).data.venueId).toBe(venueId);
});

test('a known venue name in another city is a different venue', () => {
  expect(parseValues({ venue: "St James' Park", city: 'Exeter' }).data.venueId).toBe(
    'custom:gb:exeter:st-james-park',
  );
});

test('two teams of one league put the game in that league', () => {
  expect(parseValues({ homeTeam: 'arsenal', awayTeam: 'Chelsea' }).data).toMatchObject({
    leagueId: 'epl',
    homeTeamId: 'epl-ars',
  });
});

test("the start time is in a known venue's time zone", () => {
  const { startAt } = parseValues({
    venue: 'Fenway Park',
    city: '',
    date: '1998-07-04',
    time: '7.05 pm',
  }).data;
  expect(new Date(startAt).toISOString()).toBe('1998-07-04T23:05:00.000Z');
});

test('a score of 0-0 is kept', () => {
  expect(parseValues({ homeScore: '0', awayScore: ' 0' }).data).toMatchObject({
    status: 'final',
    homeScore: 0,
    awayScore: 0,
  });
});

test.each([
  [{ homeTeam: '  ' }, 'homeTeam'],
  [{ awayTeam: 'dulwich hamlet' }, 'awayTeam'],
  [{ venue: 'x'.repeat(81) }, 'venue'],
  [{ city: '' }, 'city'],
  [{ country: 'Narnia' }, 'country'],
  [{ time: '25:00' }, 'time'],
  [{ homeScore: '2' }, 'awayScore'],
  [{ homeScore: '-1', awayScore: '0' }, 'homeScore'],
  [{ date: '2026-01-01', homeScore: '1', awayScore: '0' }, 'homeScore'],
])('%j is an error on %s', (values, field) => {
  expect(parseValues(values).error.issues.map((issue) => issue.path[0])).toEqual([field]);
});

test('editing without changes produces the same game', () => {
  const game = parseValues({ time: '3pm', homeScore: '2', awayScore: '1' }).data;
  expect(schema.parse(toManualGameValues(game, REFERENCE))).toEqual(game);
});

test.each([
  ['attended', '08:00'],
  ['going', '18:00'],
])("today's game without a time can be saved as %s at %s", (status, time) => {
  const now = Date.parse(`${MANUAL_GAME_VALUES.date}T${time}Z`);
  const game = createManualGameSchema({ ...CONTEXT, now, isUpcoming: status === 'going' }).parse(
    MANUAL_GAME_VALUES,
  );
  expect(getStatusError(status, game, now)).toBeUndefined();
});

test('a region after the city does not hide a known venue', () => {
  expect(parseValues({ venue: 'Safeco Field', city: 'Seattle, WA' }).data.venueId).toBe('t-mobile-park');
});

test('"and" matches "&" in a team name', () => {
  expect(parseValues({ homeTeam: 'Brighton and Hove Albion' }).data.homeTeamId).toBe('epl-bha');
});
