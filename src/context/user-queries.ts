import { queryOptions, useQueries, useQuery, type QueryClient } from '@tanstack/react-query';

import type { Services } from '@/api/repositories/interfaces';
import { isDefined, MINUTE_MS, type LoggedGame } from '@/entities';

import { useServices } from './services-context';
import { useSession } from './session-context';

const USER_STALE_TIME_MS = 10 * MINUTE_MS;

/** The key prefix of every query whose result depends on follows. Invalidate it after a follow changes. */
export const FOLLOW_DEPENDENT_KEY = 'follow-dependent';

/** Holds the first page of the feed on the device. */
export const FEED_SNAPSHOT_KEY = ['feed-snapshot'];

export function findCachedFeedItem(queryClient: QueryClient, logId: string): LoggedGame | undefined {
  return queryClient.getQueryData<LoggedGame[]>(FEED_SNAPSHOT_KEY)?.find(({ log }) => log.id === logId);
}

export function getUserQueryOptions({ profiles }: Pick<Services, 'profiles'>, userId: string) {
  return queryOptions({
    queryKey: ['user', userId],
    queryFn: () => profiles.getUser(userId),
    staleTime: USER_STALE_TIME_MS,
  });
}

export function useUserById(userId: string) {
  return useQuery(getUserQueryOptions(useServices(), userId));
}

/** `data` is undefined until every profile has loaded. It omits deleted users. */
export function useUsersByIds(userIds: readonly string[]) {
  const services = useServices();
  return useQueries({
    queries: userIds.map((userId) => getUserQueryOptions(services, userId)),
    combine: (results) => ({
      data: results.every(({ data }) => data !== undefined)
        ? results.map(({ data }) => data).filter(isDefined)
        : undefined,
      error: results.find(({ error }) => error)?.error,
      refetch: () => Promise.all(results.filter(({ error }) => error).map(({ refetch }) => refetch())),
    }),
  });
}

export function getFolloweeIdsQueryOptions({ follows }: Pick<Services, 'follows'>, userId: string) {
  return queryOptions({
    queryKey: [FOLLOW_DEPENDENT_KEY, 'followee-ids'],
    queryFn: () => follows.getFolloweeIds(userId),
  });
}

export function useFolloweeIds() {
  return useQuery(getFolloweeIdsQueryOptions(useServices(), useSession().userId));
}

export function useHiddenTagLogIds(isEnabled = true) {
  const { sharedLogs } = useServices();
  const { userId } = useSession();
  return useQuery({
    queryKey: ['hidden-tag-log-ids'],
    queryFn: () => sharedLogs.getHiddenTagLogIds(userId),
    enabled: isEnabled,
  });
}
