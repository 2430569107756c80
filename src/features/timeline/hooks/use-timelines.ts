import { skipToken, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import type { TimelineCursor } from '@/api/repositories/interfaces';
import { useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import {
  FEED_SNAPSHOT_KEY,
  FOLLOW_DEPENDENT_KEY,
  getFolloweeIdsQueryOptions,
  getUserQueryOptions,
  useHiddenTagLogIds,
} from '@/context/user-queries';
import { indexById, isDefined, removeDuplicates, type GameLog, type LoggedGame, type User } from '@/entities';
import { PERSISTED_QUERY } from '@/lib/query-cache';

import {
  createTimelineSources,
  readTimelinePage,
  TIMELINE_PAGE_SIZE,
  type TimelineSource,
} from '../timeline-reader';

export interface TimelineItem extends LoggedGame {
  author: User;
}

export type Timeline = ReturnType<typeof useTimeline>;

function useFetchers() {
  const services = useServices();
  const { userId } = useSession();
  const queryClient = useQueryClient();
  return {
    // One stale followee would make the rules deny a whole query, so this list is never reused.
    fetchFolloweeIds: () =>
      queryClient.fetchQuery({ ...getFolloweeIdsQueryOptions(services, userId), staleTime: 0 }),
    async fetchAuthorsById(logs: GameLog[]) {
      const authorIds = removeDuplicates(logs.map((log) => log.userId));
      const authors = await Promise.all(
        authorIds.map((id) => queryClient.fetchQuery(getUserQueryOptions(services, id))),
      );
      return indexById(authors.filter(isDefined));
    },
  };
}

function useTimeline<Cursor>(
  key: string,
  readPage: (cursor: Cursor | undefined) => Promise<{ logs: GameLog[]; nextCursor?: Cursor }>,
  onFirstPage?: (items: TimelineItem[]) => void,
) {
  const { catalogue } = useServices();
  const { fetchAuthorsById } = useFetchers();
  const { data, error, refetch, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } =
    useInfiniteQuery({
      queryKey: [FOLLOW_DEPENDENT_KEY, 'timeline', key],
      staleTime: 0,
      initialPageParam: undefined as Cursor | undefined,
      queryFn: async ({ pageParam }) => {
        const { logs, nextCursor } = await readPage(pageParam as Cursor | undefined);
        const [games, authorsById] = await Promise.all([
          catalogue.getGames(removeDuplicates(logs.map((log) => log.gameId))),
          fetchAuthorsById(logs),
        ]);
        const gamesById = indexById(games);
        const items = logs.flatMap((log): TimelineItem | [] => {
          const game = gamesById.get(log.gameId);
          const author = authorsById.get(log.userId);
          return game && author ? { log, game, author } : [];
        });
        if (pageParam === undefined) onFirstPage?.(items);
        return { items, nextCursor };
      },
      getNextPageParam: (page) => page.nextCursor,
    });

  function loadMore(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }
  return {
    data: data?.pages.flatMap((page) => page.items),
    error,
    refetch: async () => void (await refetch()),
    hasNextPage,
    isFetchNextPageError,
    loadMore,
  };
}

export function useFeed(): Timeline {
  const { sharedLogs } = useServices();
  const queryClient = useQueryClient();
  const { fetchFolloweeIds } = useFetchers();
  const snapshot = useQuery<TimelineItem[]>({
    ...PERSISTED_QUERY,
    queryKey: FEED_SNAPSHOT_KEY,
    queryFn: skipToken,
  });
  const timeline = useTimeline<TimelineSource[]>(
    'feed',
    async (sources) =>
      readTimelinePage(sharedLogs, sources ?? createTimelineSources(await fetchFolloweeIds())),
    (items) => queryClient.setQueryData(FEED_SNAPSHOT_KEY, items),
  );
  return { ...timeline, data: timeline.data ?? snapshot.data };
}

export function useUserLogs(userId: string): Timeline {
  const { sharedLogs } = useServices();
  return useTimeline<TimelineSource[]>(`user ${userId}`, (sources) =>
    readTimelinePage(sharedLogs, sources ?? createTimelineSources([userId])),
  );
}

export function useTaggedLogs(): Timeline {
  const { sharedLogs } = useServices();
  const { userId } = useSession();
  const hidden = useHiddenTagLogIds();
  const timeline = useTimeline<TimelineCursor>('tagged', async (cursor) => {
    const logs = await sharedLogs.listTaggedLogs(userId, cursor, TIMELINE_PAGE_SIZE);
    return { logs, nextCursor: logs[TIMELINE_PAGE_SIZE - 1] };
  });
  return {
    ...timeline,
    data: hidden.isPending ? undefined : timeline.data?.filter(({ log }) => !hidden.data?.includes(log.id)),
  };
}

export function useFolloweeLogsOfGame(gameId: string) {
  const { sharedLogs } = useServices();
  const { fetchFolloweeIds, fetchAuthorsById } = useFetchers();
  return useQuery({
    queryKey: [FOLLOW_DEPENDENT_KEY, 'logs-of-game', gameId],
    queryFn: async () => {
      const logs = await sharedLogs.listLogsOfGame(gameId, await fetchFolloweeIds());
      const authorsById = await fetchAuthorsById(logs);
      return logs.flatMap((log) => {
        const author = authorsById.get(log.userId);
        return author ? { log, author } : [];
      });
    },
  }).data;
}
