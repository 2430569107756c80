import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import type { AsyncResult } from '@/components/commons/states';
import { useCatalogue } from '@/context/catalogue-context';
import { useServices } from '@/context/services-context';
import { useOwnLogs, useSession } from '@/context/session-context';
import { filterPassport, MINUTE_MS, type Passport, type PassportFilter } from '@/entities';
import { joinWithDots } from '@/lib/format';
import { useStore } from '@/lib/hooks/use-store';
import { FOLLOW_DEPENDENT_KEY } from '@/lib/shared-queries';

import { fetchSharedPassport, tallyOwnPassport, type PassportSource } from '../passport-source';

const SHARED_PASSPORT_STALE_TIME_MS = 5 * MINUTE_MS;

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
  const passport = useQuery({
    queryKey: ['shared-passport', userId, counts.data],
    queryFn: () => fetchSharedPassport(services, userId, reference, counts.data?.privateGameCount ?? 0),
    enabled: isEnabled && counts.isSuccess,
    staleTime: SHARED_PASSPORT_STALE_TIME_MS,
    structuralSharing: false,
  });
  return counts.error ? { data: undefined, error: counts.error, refetch: counts.refetch } : passport;
}

function usePassportSource(userId: string): AsyncResult<PassportSource> {
  const session = useSession();
  const catalogue = useCatalogue();
  const { logs, isComplete } = useDeferredValue(useOwnLogs());
  const boxScores = useDeferredValue(useStore(session.boxScoreStore.state));
  const syncError = useStore(session.logStore.syncError);
  const isOwn = userId === session.userId;
  const sharedPassport = useSharedPassport(userId, !isOwn && catalogue.isLoaded);

  if (!catalogue.isLoaded) return { data: undefined, error: catalogue.error, refetch: catalogue.refetch };
  if (!isOwn) return sharedPassport;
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
