import type { QueryClient } from '@tanstack/react-query';

import type { Services, TimelineCursor } from '@/api/repositories/interfaces';
import { indexById, isDefined, removeDuplicates, type GameLog, type LoggedGame, type User } from '@/entities';
import { getFolloweeIdsQueryOptions, getUserQueryOptions } from '@/lib/shared-queries';

import {
  createTimelineSources,
  readTimelinePage,
  TIMELINE_PAGE_SIZE,
  type TimelineSource,
} from './timeline-reader';

/** Sorts after every log id. */
const MAX_DOCUMENT_ID = '~';

export interface TimelineItem extends LoggedGame {
  author: User;
}

export interface TimelinePage<Cursor> {
  items: TimelineItem[];
  nextCursor?: Cursor;
}

/** Loads other users' logs together with their games and authors. */
export function createTimelineLoader(services: Services, queryClient: QueryClient, userId: string) {
  const { sharedLogs, catalogue } = services;

  /** One outdated followee would make the rules deny a whole query, so this list is never reused. */
  function fetchFolloweeIds(): Promise<string[]> {
    return queryClient.fetchQuery({ ...getFolloweeIdsQueryOptions(services, userId), staleTime: 0 });
  }

  async function attachAuthors(logs: GameLog[]): Promise<{ log: GameLog; author: User }[]> {
    const authorIds = removeDuplicates(logs.map((log) => log.userId));
    const authors = await Promise.all(
      authorIds.map((id) => queryClient.fetchQuery(getUserQueryOptions(services, id))),
    );
    const authorsById = indexById(authors.filter(isDefined));
    return logs.flatMap((log) => {
      const author = authorsById.get(log.userId);
      return author ? { log, author } : [];
    });
  }

  async function loadItems(logs: GameLog[]): Promise<TimelineItem[]> {
    const [games, authoredLogs] = await Promise.all([
      catalogue.getGames(removeDuplicates(logs.map((log) => log.gameId))),
      attachAuthors(logs),
    ]);
    const gamesById = indexById(games);
    return authoredLogs.flatMap((item) => {
      const game = gamesById.get(item.log.gameId);
      return game ? { ...item, game } : [];
    });
  }

  async function loadMergedPage(sources: TimelineSource[]): Promise<TimelinePage<TimelineSource[]>> {
    const { logs, nextCursor } = await readTimelinePage(sharedLogs, sources);
    return { items: await loadItems(logs), nextCursor };
  }

  return {
    async loadFeedPage(sources: TimelineSource[] | undefined, excludesUpcoming = false) {
      const startCursor = excludesUpcoming ? { startAt: Date.now(), id: MAX_DOCUMENT_ID } : undefined;
      return loadMergedPage(sources ?? createTimelineSources(await fetchFolloweeIds(), startCursor));
    },
    loadAuthorPage: (authorId: string, sources: TimelineSource[] | undefined) =>
      loadMergedPage(sources ?? createTimelineSources([authorId])),
    async loadTaggedPage(cursor: TimelineCursor | undefined): Promise<TimelinePage<TimelineCursor>> {
      const logs = await sharedLogs.listTaggedLogs(userId, cursor, TIMELINE_PAGE_SIZE);
      return { items: await loadItems(logs), nextCursor: logs[TIMELINE_PAGE_SIZE - 1] };
    },
    loadFolloweeLogs: async (gameId: string) =>
      attachAuthors(await sharedLogs.listLogsOfGame(gameId, await fetchFolloweeIds())),
  };
}
