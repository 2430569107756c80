import { queryOptions, type QueryClient } from '@tanstack/react-query';

import type { Services } from '@/api/repositories/interfaces';
import { MINUTE_MS, type LoggedGame } from '@/entities';

const USER_STALE_TIME_MS = 10 * MINUTE_MS;

/** The key prefix of every query whose result depends on follows. Refresh it after a follow changes. */
export const FOLLOW_DEPENDENT_KEY = 'follow-dependent';

/** Holds the first page of the feed on the device. */
export const FEED_SNAPSHOT_KEY = ['feed-snapshot'];

export function findCachedFeedItem(queryClient: QueryClient, logId: string): LoggedGame | undefined {
  return queryClient.getQueryData<LoggedGame[]>(FEED_SNAPSHOT_KEY)?.find(({ log }) => log.id === logId);
}

export function getUserQueryOptions({ profiles }: Services, userId: string) {
  return queryOptions({
    queryKey: ['user', userId],
    queryFn: () => profiles.getUser(userId),
    staleTime: USER_STALE_TIME_MS,
  });
}

export function getFolloweeIdsQueryOptions({ follows }: Services, userId: string) {
  return queryOptions({
    queryKey: [FOLLOW_DEPENDENT_KEY, 'followee-ids'],
    queryFn: () => follows.getFolloweeIds(userId),
  });
}
