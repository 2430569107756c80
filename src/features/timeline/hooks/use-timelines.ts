import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import { useHiddenTagLogIds } from '@/context/user-queries';
import { PERSISTED_QUERY } from '@/lib/query-cache';
import { FEED_SNAPSHOT_KEY, FOLLOW_DEPENDENT_KEY } from '@/lib/shared-queries';

import { createTimelineLoader, type TimelineItem, type TimelinePage } from '../timeline-loader';
import type { TimelineSource } from '../timeline-reader';

export type Timeline = ReturnType<typeof useTimeline>;

function useTimelineLoader() {
  const { queryClient, userId } = useSession();
  return createTimelineLoader(useServices(), queryClient, userId);
}

function useTimeline<Cursor>(
  key: string,
  loadPage: (cursor: Cursor | undefined) => Promise<TimelinePage<Cursor>>,
) {
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: [FOLLOW_DEPENDENT_KEY, 'timeline', key],
    refetchOnMount: 'always',
    initialPageParam: undefined as Cursor | undefined,
    queryFn: ({ pageParam }) => loadPage(pageParam as Cursor | undefined),
    getNextPageParam: (page) => page.nextCursor,
  });

  function loadMore(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return {
    data: data?.pages.flatMap((page) => page.items),
    error,
    refetch: async () => void (await refetch()),
    hasNextPage,
    isFetching,
    loadMore,
  };
}

export function useFeed(excludesUpcoming: boolean): Timeline {
  const { queryClient } = useSession();
  const { loadFeedPage } = useTimelineLoader();
  const snapshot = useQuery<TimelineItem[]>({
    ...PERSISTED_QUERY,
    queryKey: FEED_SNAPSHOT_KEY,
    queryFn: skipToken,
  });
  const timeline = useTimeline<TimelineSource[]>(excludesUpcoming ? 'past feed' : 'feed', async (sources) => {
    const page = await loadFeedPage(sources, excludesUpcoming);
    if (!sources && !excludesUpcoming) queryClient.setQueryData(FEED_SNAPSHOT_KEY, page.items);
    return page;
  });
  return excludesUpcoming ? timeline : { ...timeline, data: timeline.data ?? snapshot.data };
}

export function useUserLogs(userId: string): Timeline {
  const { loadAuthorPage } = useTimelineLoader();
  return useTimeline<TimelineSource[]>(`user ${userId}`, (sources) => loadAuthorPage(userId, sources));
}

export function useTaggedLogs(): Timeline {
  const hidden = useHiddenTagLogIds();
  const timeline = useTimeline('tagged', useTimelineLoader().loadTaggedPage);
  return {
    ...timeline,
    data: hidden.isPending ? undefined : timeline.data?.filter(({ log }) => !hidden.data?.includes(log.id)),
  };
}

export function useFolloweeLogsOfGame(gameId: string) {
  const { loadFolloweeLogs } = useTimelineLoader();
  return useQuery({
    queryKey: [FOLLOW_DEPENDENT_KEY, 'logs-of-game', gameId],
    queryFn: () => loadFolloweeLogs(gameId),
  }).data;
}
