import { expect, jest, test } from '@jest/globals';
import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient, refreshQueries } from '@/lib/query-cache';

test('a refresh replaces a first fetch that is still in flight', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('before the write').mockResolvedValue('after the write');
  new QueryObserver(queryClient, { queryKey: ['comments'], queryFn }).subscribe(() => {});
  await refreshQueries(queryClient, ['comments']);
  expect(queryClient.getQueryData(['comments'])).toBe('after the write');
});
