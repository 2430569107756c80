import { expect, jest, test } from '@jest/globals';

import * as queries from '@/api/repositories/implementations/firebase/queries';

import { QUERY_ARGUMENTS } from '../support/client-queries';
import { hasIndex } from '../support/indexes';

// Makes each query builder return a description of its query.
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  collection: (_, name) => ({ collection: name, filters: [], orders: [] }),
  where: (field, operator) => ({ filters: [[field, operator]] }),
  orderBy: (field, direction) => ({ orders: [[field, direction]] }),
  query: (...parts) => ({
    collection: parts[0].collection,
    filters: parts.flatMap((part) => part.filters ?? []),
    orders: parts.flatMap((part) => part.orders ?? []),
  }),
}));

test.each(Object.entries(queries))('%s has its index', (name, buildQuery) => {
  expect(hasIndex(buildQuery(undefined, ...QUERY_ARGUMENTS[name]))).toBe(true);
});

test('a query without its index is detected', () => {
  expect(
    hasIndex({ collection: 'comments', filters: [['userId', '==']], orders: [['createdAt', 'desc']] }),
  ).toBe(false);
});
