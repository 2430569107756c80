import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { MINUTE_MS } from '@/entities';

import type { AccountStorage } from './account-storage';

/** Query options that keep a query's data on the device, for offline use. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  // With the default network mode, an offline request would pause instead of failing, and run later.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: MINUTE_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches after a write. `invalidateQueries` alone would reuse a first fetch that started before it. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Unlike the default predicate, this keeps the data of a query whose last refetch failed. */
function isPersisted(query: Pick<Query, 'meta' | 'state'>): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** Returns a client that is restored from, and saves to, one account's cache. */
export async function openQueryCache(storage: AccountStorage): Promise<QueryClient> {
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    key: 'queries',
    throttleTime: 100,
    storage: { getItem: storage.readCache, setItem: storage.writeCache, removeItem: storage.removeCache },
  });
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY } },
  });
  await queryClient.invalidateQueries();

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !isPersisted(event.query)) return;
    void persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: { shouldDehydrateQuery: isPersisted },
    });
  });
  return queryClient;
}
