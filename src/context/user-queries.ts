import { useQueries, useQuery } from '@tanstack/react-query';

import { isDefined } from '@/entities';
import { getFolloweeIdsQueryOptions, getUserQueryOptions } from '@/lib/shared-queries';

import { useServices } from './services-context';
import { useSession } from './session-context';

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
