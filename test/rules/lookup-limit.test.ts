// The emulator allows 20 rule look-ups per request, and production allows 10. These rules spend 10 first.
import { beforeEach, expect, test } from '@jest/globals';
import { getDocsFromServer } from 'firebase/firestore';

import * as queries from '@/api/repositories/implementations/firebase/queries';

import { buildLogData, buildUserData } from './fixture';
import { isAllowed, RULES, setUpRules } from './harness';
import { AUTHOR_IDS, QUERY_ARGUMENTS } from '../support/client-queries';

const padding = Array.from({ length: 10 }, (_, index) => `!exists(getPath('padding', '${index}'))`).join(
  ' && ',
);
const { getDatabase, writeAsAdmin } = setUpRules(
  RULES.replace('return request.auth != null;', `return ${padding} && request.auth != null;`),
);

beforeEach(() =>
  writeAsAdmin({
    ...Object.fromEntries(AUTHOR_IDS.map((id) => [`users/${id}`, buildUserData(id, { privacy: 'public' })])),
    'following/owner': { ids: AUTHOR_IDS },
    'gameLogs/stranger_past': buildLogData('past', { userId: 'stranger' }),
  }),
);

test.each(Object.entries(queries))('%s needs at most 10 look-ups', async (name, buildQuery) => {
  expect(await isAllowed(getDocsFromServer(buildQuery(getDatabase('owner'), ...QUERY_ARGUMENTS[name])))).toBe(
    true,
  );
});

test.each([
  [8, true],
  [9, false],
])(
  'the padding detects the limit: a query on %i unfollowed authors is allowed: %s',
  async (authorCount, expected) => {
    const query = queries.buildTimelineQuery(
      getDatabase('stranger'),
      AUTHOR_IDS.slice(0, authorCount),
      undefined,
      20,
    );
    expect(await isAllowed(getDocsFromServer(query))).toBe(expected);
  },
);
