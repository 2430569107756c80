import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { Query } from 'firebase-admin/firestore';

import { hasIndex } from '../support/indexes';

/** Registers hooks that fail a test if it ran an Admin SDK query without an index. */
export function requireIndexes() {
  const descriptions = new WeakMap();
  const describeQuery = (query) =>
    descriptions.get(query) ?? { collection: query.id, filters: [], orders: [] };

  function recordMethod(method, key) {
    const original = Query.prototype[method];
    jest.spyOn(Query.prototype, method).mockImplementation(function (...args) {
      const derived = original.apply(this, args);
      const description = describeQuery(this);
      descriptions.set(derived, key ? { ...description, [key]: [...description[key], args] } : description);
      return derived;
    });
  }

  beforeEach(() => {
    recordMethod('where', 'filters');
    recordMethod('orderBy', 'orders');
    recordMethod('limit');
    recordMethod('select');
    jest.spyOn(Query.prototype, 'get');
  });

  afterEach(() => {
    const executedQueries = jest.mocked(Query.prototype.get).mock.contexts.map(describeQuery);
    jest.restoreAllMocks();
    expect(executedQueries.filter((query) => !hasIndex(query))).toEqual([]);
  });
}
