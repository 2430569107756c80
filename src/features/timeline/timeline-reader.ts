import {
  MAX_AUTHORS_PER_QUERY,
  type SharedLogRepository,
  type TimelineCursor,
} from '@/api/repositories/interfaces';
import { compareGames, splitIntoChunks, type GameLog } from '@/entities';

export const TIMELINE_PAGE_SIZE = 20;

/** The paging state of one `in` query. */
export interface TimelineSource {
  authorIds: string[];
  /** Fetched logs that no page has returned yet. */
  buffer: GameLog[];
  cursor?: TimelineCursor;
  isExhausted: boolean;
}

export function createTimelineSources(
  authorIds: readonly string[],
  cursor?: TimelineCursor,
): TimelineSource[] {
  return splitIntoChunks(authorIds, MAX_AUTHORS_PER_QUERY).map((chunk) => ({
    authorIds: chunk,
    buffer: [],
    cursor,
    isExhausted: false,
  }));
}

async function fillBuffer(
  sharedLogs: Pick<SharedLogRepository, 'listTimeline'>,
  source: TimelineSource,
): Promise<TimelineSource> {
  const missingCount = TIMELINE_PAGE_SIZE - source.buffer.length;
  if (source.isExhausted || missingCount === 0) return source;
  const logs = await sharedLogs.listTimeline(source.authorIds, source.cursor, missingCount);
  return {
    ...source,
    buffer: [...source.buffer, ...logs],
    cursor: logs.at(-1),
    isExhausted: logs.length < missingCount,
  };
}

/** Merges the sources into one page, newest game first. Each log is read once across all pages. */
export async function readTimelinePage(
  sharedLogs: Pick<SharedLogRepository, 'listTimeline'>,
  sources: readonly TimelineSource[],
): Promise<{ logs: GameLog[]; nextCursor?: TimelineSource[] }> {
  const filledSources = await Promise.all(sources.map((source) => fillBuffer(sharedLogs, source)));
  const logs = filledSources
    .flatMap((source) => source.buffer)
    .sort((left, right) => compareGames(right, left))
    .slice(0, TIMELINE_PAGE_SIZE);
  const remainingSources = filledSources
    .map((source) => ({ ...source, buffer: source.buffer.filter((log) => !logs.includes(log)) }))
    .filter((source) => source.buffer.length > 0 || !source.isExhausted);
  return { logs, nextCursor: remainingSources.length > 0 ? remainingSources : undefined };
}
