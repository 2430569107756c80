import { skipToken, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import type { AsyncResult } from '@/components/commons/states';
import { useCatalogue } from '@/context/catalogue-context';
import { useServices } from '@/context/services-context';
import { useOwnLogs, useSession } from '@/context/session-context';
import { filterPassport, MINUTE_MS, type Passport, type PassportFilter } from '@/entities';
import { joinWithDots } from '@/lib/format';
import { useStore } from '@/lib/hooks/use-store';
import { FOLLOW_DEPENDENT_KEY } from '@/lib/shared-queries';

import {
  fetchSharedAttendance,
  isAwaitingPlayers,
  tallyOwnPassport,
  tallySharedPassport,
  type PassportSource,
} from '../passport-source';

const SHARED_QUERY_OPTIONS = { staleTime: 5 * MINUTE_MS, structuralSharing: false };

export interface PassportScope extends PassportFilter {
  userId: string;
}

export interface PassportData extends PassportSource {
  filtered: Passport;
  /** For example "NBA · 2024". Empty without a filter. */
  filterLabel: string;
}

/** The counts are read on every visit. The games behind them are fetched again only if they changed or are old. */
function useSharedPassport(userId: string, isEnabled: boolean): AsyncResult<PassportSource> {
  const services = useServices();
  const { reference } = useCatalogue();
  const counts = useQuery({
    queryKey: [FOLLOW_DEPENDENT_KEY, 'passport-counts', userId],
    queryFn: () => services.sharedLogs.getPassportCounts(userId),
    enabled: isEnabled,
    staleTime: 0,
  });
  const attendance = useQuery({
    ...SHARED_QUERY_OPTIONS,
    queryKey: ['shared-attendance', userId, counts.data],
    queryFn: counts.isSuccess ? () => fetchSharedAttendance(services, userId, counts.data) : skipToken,
  });
  // The download starts after the passport has rendered, because it would delay that render.
  const games = useDeferredValue(attendance.data?.games);
  const gameIds = useMemo(() => games?.map((game) => game.id), [games]);
  const playerLines = useQuery({
    ...SHARED_QUERY_OPTIONS,
    queryKey: ['shared-player-lines', gameIds],
    queryFn: gameIds ? ({ signal }) => services.catalogue.getPlayerLines(gameIds, signal) : skipToken,
  });

  const currentLines = games === attendance.data?.games ? playerLines.data : undefined;
  const source = useMemo(
    () => attendance.data && tallySharedPassport(attendance.data, currentLines, reference),
    [attendance.data, currentLines, reference],
  );

  const failed = [counts, attendance, playerLines].find(({ error }) => error);
  return {
    data: counts.error ? undefined : source,
    error: failed?.error,
    refetch: () => failed?.refetch(),
  };
}

function useOwnPassport(isEnabled: boolean): AsyncResult<PassportSource> {
  const { logStore, boxScoreStore, syncData } = useSession();
  const { reference } = useCatalogue();
  const ownLogs = useOwnLogs();
  const deferredLogs = useDeferredValue(ownLogs);
  // The first complete state is not deferred, because the box score download would starve its render.
  const { logs, isComplete } = deferredLogs.isComplete ? deferredLogs : ownLogs;
  const boxScores = useDeferredValue(useStore(boxScoreStore.state));
  const logError = useStore(logStore.syncError);
  const boxScoreError = useStore(boxScoreStore.syncError);
  return {
    data: isEnabled && isComplete ? tallyOwnPassport(logs, boxScores, reference) : undefined,
    error: logError ?? boxScoreError,
    refetch: syncData,
  };
}

/** With `requiresPlayers`, `data` stays undefined while the first box scores are still to be downloaded. */
export function usePassport(
  { userId, year, leagueId }: PassportScope,
  { requiresPlayers = false } = {},
): AsyncResult<PassportData> {
  const catalogue = useCatalogue();
  const { reference, isLoaded } = catalogue;
  const isOwn = userId === useSession().userId;
  const ownPassport = useOwnPassport(isLoaded && isOwn);
  const sharedPassport = useSharedPassport(userId, isLoaded && !isOwn);
  const { data: source, error, refetch } = isOwn ? ownPassport : sharedPassport;
  const data = useMemo(() => {
    if (!source || (requiresPlayers && isAwaitingPlayers(source))) return undefined;
    const filtered = filterPassport(source.allTime, { year, leagueId }, source.playerLines, reference);
    const leagueName = source.allTime.games.find(({ league }) => league.id === leagueId)?.league.name;
    return { ...source, filtered, filterLabel: joinWithDots(leagueName, year?.toString()) };
  }, [source, requiresPlayers, year, leagueId, reference]);
  return isLoaded ? { data, error, refetch } : { ...catalogue, data: undefined };
}
