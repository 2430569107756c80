import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import type { Services } from '@/api/repositories/interfaces';
import type { AsyncResult } from '@/components/commons/states';
import { useCatalogue } from '@/context/catalogue-context';
import { useServices } from '@/context/services-context';
import { useOwnLogs, useSession } from '@/context/session-context';
import {
  filterPassport,
  MINUTE_MS,
  tallyLoggedGames,
  tallyPassport,
  type GameLog,
  type Passport,
  type PassportFilter,
  type PlayerLine,
  type ReferenceIndex,
} from '@/entities';
import type { BoxScoresByGameId } from '@/lib/box-scores/box-score-codec';
import { needsBoxScore } from '@/lib/box-scores/box-score-store';
import { joinWithDots } from '@/lib/format';
import { useStore } from '@/lib/hooks/use-store';
import type { OwnLog } from '@/lib/logs/log-store';
import { memoizeLastCall } from '@/lib/memoize';
import { FOLLOW_DEPENDENT_KEY } from '@/lib/shared-queries';

const SHARED_LOG_PAGE_SIZE = 300;
const SHARED_PASSPORT_STALE_TIME_MS = 5 * MINUTE_MS;

export interface PassportScope extends PassportFilter {
  userId: string;
}

interface PassportSource {
  allTime: Passport;
  playerLines: PlayerLine[];
  /** Attended games whose box score has not been downloaded yet. */
  pendingBoxScoreCount: number;
  /** Another user's manual games, which the server counts but does not list. */
  privateGameCount: number;
}

export interface PassportData extends PassportSource {
  filtered: Passport;
  /** For example "NBA · 2024". Empty without a filter. */
  filterLabel: string;
}

/** Memoized at module level, so that every mounted screen shares one tally. */
const tallyOwnPassport = memoizeLastCall(
  (logs: OwnLog[], boxScores: BoxScoresByGameId, reference: ReferenceIndex): PassportSource => {
    const playerLines: PlayerLine[] = [];
    for (const { lines } of boxScores.values()) playerLines.push(...lines);
    return {
      allTime: tallyLoggedGames(logs, reference, playerLines),
      playerLines,
      pendingBoxScoreCount: logs.filter(({ log }) => needsBoxScore(log) && !boxScores.has(log.gameId)).length,
      privateGameCount: 0,
    };
  },
);

async function fetchSharedPassport(
  { sharedLogs, catalogue }: Services,
  userId: string,
  reference: ReferenceIndex,
): Promise<PassportSource> {
  const logs: GameLog[] = [];
  let page: GameLog[];
  do {
    page = await sharedLogs.listTimeline([userId], logs.at(-1), SHARED_LOG_PAGE_SIZE);
    logs.push(...page);
  } while (page.length === SHARED_LOG_PAGE_SIZE);

  const gameIds = logs.filter(needsBoxScore).map((log) => log.gameId);
  const [games, playerLines, accolades, counts] = await Promise.all([
    catalogue.getGames(gameIds),
    catalogue.getPlayerLines(gameIds),
    sharedLogs.listAccolades(userId),
    sharedLogs.getPassportCounts(userId),
  ]);
  // The server's accolades are used, because they account for the owner's private games.
  const allTime = { ...tallyPassport({ ...reference, logs, games, playerLines }), accolades };
  return {
    allTime,
    playerLines,
    pendingBoxScoreCount: 0,
    privateGameCount: Math.max(0, counts.games - allTime.counts.games),
  };
}

function usePassportSource(userId: string): AsyncResult<PassportSource> {
  const services = useServices();
  const session = useSession();
  const catalogue = useCatalogue();
  const { logs, isComplete } = useDeferredValue(useOwnLogs());
  const boxScores = useDeferredValue(useStore(session.boxScoreStore.state));
  const syncError = useStore(session.logStore.syncError);
  const isOwn = userId === session.userId;
  const { data, error, refetch } = useQuery({
    queryKey: [FOLLOW_DEPENDENT_KEY, 'passport', userId],
    queryFn: () => fetchSharedPassport(services, userId, catalogue.reference),
    enabled: !isOwn && catalogue.isLoaded,
    staleTime: SHARED_PASSPORT_STALE_TIME_MS,
    structuralSharing: false,
  });

  if (!catalogue.isLoaded) return { data: undefined, error: catalogue.error, refetch: catalogue.refetch };
  if (!isOwn) return { data, error, refetch };
  return {
    data: isComplete ? tallyOwnPassport(logs, boxScores, catalogue.reference) : undefined,
    error: syncError,
    refetch: session.syncData,
  };
}

export function usePassport({ userId, year, leagueId }: PassportScope): AsyncResult<PassportData> {
  const { reference } = useCatalogue();
  const { data: source, error, refetch } = usePassportSource(userId);
  const data = useMemo(() => {
    if (!source) return undefined;
    const filtered = filterPassport(source.allTime, { year, leagueId }, source.playerLines, reference);
    const leagueName = source.allTime.games.find(({ league }) => league.id === leagueId)?.league.name;
    return { ...source, filtered, filterLabel: joinWithDots(leagueName, year?.toString()) };
  }, [source, year, leagueId, reference]);
  return { data, error, refetch };
}
