import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import type { AsyncResult } from '@/components/commons/states';
import { useCatalogue } from '@/context/catalogue-context';
import { useServices } from '@/context/services-context';
import {
  addDays,
  getLeagueScheduleId,
  getMonth,
  getYear,
  listScheduledMonths,
  removeDuplicates,
  toDeviceDate,
  type LocalDate,
  type ProviderGame,
} from '@/entities';
import { useNow } from '@/lib/hooks/use-now';
import { PERSISTED_QUERY } from '@/lib/query-cache';

const CACHED_PAST_DAY_COUNT = 3;
const CACHED_FUTURE_DAY_COUNT = 21;

interface CurrentGames {
  /** Changes when the date range or any schedule in it changes. */
  revision: string;
  firstDate: LocalDate;
  lastDate: LocalDate;
  games: ProviderGame[];
}

export interface SeasonSubject {
  kind: 'team' | 'venue';
  id: string;
}

function useLeagueSchedules() {
  const { catalogue } = useServices();
  const { manifest } = useCatalogue();
  const queryClient = useQueryClient();

  const getRevision = (leagueId: string, month: string) =>
    manifest.scheduleRevisions[getLeagueScheduleId(leagueId, month)];

  function getQueryOptions(leagueId: string, month: string) {
    const revision = getRevision(leagueId, month);
    return queryOptions({
      queryKey: ['league-schedule', leagueId, month, revision],
      queryFn: async () => (revision ? catalogue.getLeagueSchedule(leagueId, month) : []),
      staleTime: Infinity,
    });
  }

  const fetchSchedule = (leagueId: string, month: string) =>
    queryClient.fetchQuery(getQueryOptions(leagueId, month));
  return { getRevision, getQueryOptions, fetchSchedule };
}

export function useLeagueSchedule(leagueId: string, month: string, isEnabled = true) {
  return useQuery({ ...useLeagueSchedules().getQueryOptions(leagueId, month), enabled: isEnabled });
}

/** Returns every league's games around today, and keeps them on the device for logging without signal. */
export function useCurrentGames(): CurrentGames | undefined {
  const { reference, isLoaded } = useCatalogue();
  const { getRevision, fetchSchedule } = useLeagueSchedules();
  const today = toDeviceDate(useNow());
  const firstDate = addDays(today, -CACHED_PAST_DAY_COUNT);
  const lastDate = addDays(today, CACHED_FUTURE_DAY_COUNT);
  const months = removeDuplicates([firstDate, lastDate].map(getMonth));
  const schedules = reference.leagues.flatMap((league) => months.map((month) => [league.id, month] as const));
  const revision = [today, ...schedules.map((schedule) => getRevision(...schedule))].join();
  const queryKey = ['current-games'];
  const cachedRevision = useQueryClient().getQueryData<CurrentGames>(queryKey)?.revision;

  // The key excludes `revision`, so that outdated games remain available offline.
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey,
    enabled: isLoaded && cachedRevision !== revision,
    staleTime: 0,
    queryFn: async (): Promise<CurrentGames> => {
      const games = (await Promise.all(schedules.map((schedule) => fetchSchedule(...schedule)))).flat();
      return {
        revision,
        firstDate,
        lastDate,
        games: games.filter(({ localDate }) => localDate >= firstDate && localDate <= lastDate),
      };
    },
  }).data;
}

export function useGamesOnDate(leagueId: string, date: LocalDate): AsyncResult<ProviderGame[]> {
  const current = useCurrentGames();
  const isCached = current !== undefined && date >= current.firstDate && date <= current.lastDate;
  const { data, error, refetch } = useLeagueSchedule(leagueId, getMonth(date), !isCached);
  const games = isCached ? current.games : data;
  return {
    data: games?.filter((game) => game.leagueId === leagueId && game.localDate === date),
    error,
    refetch,
  };
}

/** Returns the closest dates before and after `date` on which the league has games. */
export function useAdjacentGameDates(leagueId: string, date: LocalDate) {
  const months = listScheduledMonths(useCatalogue().manifest, leagueId);
  const { fetchSchedule } = useLeagueSchedules();

  async function findDate(
    candidateMonths: string[],
    selectDate: (dates: LocalDate[]) => LocalDate | undefined,
  ) {
    for (const month of candidateMonths) {
      const match = selectDate((await fetchSchedule(leagueId, month)).map((game) => game.localDate).sort());
      if (match) return match;
    }
    return undefined;
  }

  return useQuery({
    queryKey: ['adjacent-game-dates', leagueId, date],
    queryFn: async () => {
      const [previousDate, nextDate] = await Promise.all([
        findDate(months.filter((month) => month <= getMonth(date)).reverse(), (dates) =>
          dates.findLast((other) => other < date),
        ),
        findDate(
          months.filter((month) => month >= getMonth(date)),
          (dates) => dates.find((other) => other > date),
        ),
      ]);
      return { previousDate, nextDate };
    },
  }).data;
}

/** Returns the calendar years in which `subject` can have games, newest first. */
export function useSeasonYears(subject: SeasonSubject): number[] {
  const { manifest, reference } = useCatalogue();
  const leagueId = reference.teamsById.get(subject.id)?.leagueId ?? '';
  const years =
    subject.kind === 'venue'
      ? (manifest.yearsByVenueId[subject.id] ?? [])
      : listScheduledMonths(manifest, leagueId).map(getYear);
  return removeDuplicates(years).sort((left, right) => right - left);
}

export function useSeasonGames(subject: SeasonSubject, year: number) {
  const { catalogue } = useServices();
  const { manifest, reference } = useCatalogue();
  const { fetchSchedule } = useLeagueSchedules();
  return useQuery({
    queryKey: ['season-games', subject, year],
    queryFn: async () => {
      if (subject.kind === 'venue') return catalogue.getVenueSchedule(subject.id, year);
      const leagueId = reference.teamsById.get(subject.id)?.leagueId ?? '';
      const months = listScheduledMonths(manifest, leagueId).filter((month) => getYear(month) === year);
      const games = (await Promise.all(months.map((month) => fetchSchedule(leagueId, month)))).flat();
      return games.filter((game) => game.homeTeamId === subject.id || game.awayTeamId === subject.id);
    },
  });
}
