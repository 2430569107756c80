import { expect, test } from '@jest/globals';

import {
  createEmptyLogContent,
  createLogContentSchema,
  getLogId,
  getStatusError,
  hasGameEnded,
  HOUR_MS,
  parseLogId,
} from '@/entities';

import { buildGame } from '../support/builders';

const game = buildGame({ status: 'scheduled' });

function parseContent(overrides) {
  return createLogContentSchema(game, game.startAt).safeParse({
    ...createEmptyLogContent('attended'),
    ...overrides,
  });
}

test.each([
  ['going', -1, undefined],
  ['going', 0, 'Going is only for upcoming games'],
  ['attended', -2 * HOUR_MS, undefined],
  ['attended', -2 * HOUR_MS - 1, 'Attended opens 2 hours before the game starts'],
])('status %s at %i ms from the start gives %s', (status, offsetMs, expected) => {
  expect(getStatusError(status, game, game.startAt + offsetMs)).toBe(expected);
});

test('a game without a result ends five hours after its start', () => {
  expect([-1, 0].map((offsetMs) => hasGameEnded(game, game.startAt + 5 * HOUR_MS + offsetMs))).toEqual([
    false,
    true,
  ]);
});

test('blank text is stored as absent', () => {
  expect(parseContent({ seat: '  ', note: '\n' }).data).toEqual(createEmptyLogContent('attended'));
});

test.each([
  ['seat', 'x'.repeat(61)],
  ['note', 'x'.repeat(1001)],
  ['rating', 6],
  ['photoIds', Array(11).fill('id')],
])('%s over its limit is an error', (field, value) => {
  expect(parseContent({ [field]: value }).error.issues).toMatchObject([{ path: [field] }]);
});

test('the id of a manual log is parsed at its first underscore', () => {
  expect(parseLogId(getLogId('ann', 'manual_ann_1'))).toEqual({ userId: 'ann', gameId: 'manual_ann_1' });
});
