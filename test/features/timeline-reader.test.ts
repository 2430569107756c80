import { expect, test } from '@jest/globals';
import { array, assert, asyncProperty, integer, tuple } from 'fast-check';

import { compareGames } from '@/entities';
import { createTimelineSources, readTimelinePage } from '@/features/timeline/timeline-reader';

import { PROPERTY_OPTIONS } from '../support/builders';

const AUTHOR_IDS = Array.from({ length: 70 }, (_, index) => `u${index}`);

test('paging returns every log exactly once, newest first', async () => {
  const check = async (pairs) => {
    const expected = pairs
      .map(([author, startAt], index) => ({ id: `log${index}`, userId: `u${author}`, startAt }))
      .sort((left, right) => compareGames(right, left));
    const listTimeline = async (authorIds, cursor, pageSize) =>
      expected
        .filter((log) => authorIds.includes(log.userId) && (!cursor || compareGames(log, cursor) < 0))
        .slice(0, pageSize);

    const actual = [];
    for (let sources = createTimelineSources(AUTHOR_IDS); sources;) {
      const page = await readTimelinePage({ listTimeline }, sources);
      actual.push(...page.logs);
      sources = page.nextCursor;
    }
    expect(actual).toEqual(expected);
  };
  const logs = array(tuple(integer({ min: 0, max: 69 }), integer({ min: 0, max: 20 })), {
    maxLength: 150,
    size: 'max',
  });
  await assert(asyncProperty(logs, check), PROPERTY_OPTIONS);
});
