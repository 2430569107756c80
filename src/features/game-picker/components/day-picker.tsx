import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { View } from 'react-native';

import { DateButton } from '@/components/commons/date-field/date-button';
import { DayGrid, type DayGridProps } from '@/components/commons/date-field/day-grid';
import { CardsSkeleton } from '@/components/commons/loading';
import { EmptyState, type AsyncStatus } from '@/components/commons/states';
import { Button, IconButton } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chips';
import { Notice } from '@/components/ui/notice';
import { useCatalogue } from '@/context/catalogue-context';
import { useCurrentUser } from '@/context/session-context';
import {
  addDays,
  involvesAnyTeam,
  toDeviceDate,
  type Game,
  type League,
  type LocalDate,
  type Sport,
} from '@/entities';
import { useNow } from '@/lib/hooks/use-now';

import { DayGames, EmptyDay } from './day-games';
import { useCurrentGames, useGamesOnDate, useLeagueSchedule } from '../hooks/use-schedules';

interface ManualEntryDefaults {
  sport?: Sport;
  date: LocalDate;
}

function CatalogueStatus({ error, refetch }: AsyncStatus) {
  if (!error) return <CardsSkeleton cardCount={2} />;
  return (
    <EmptyState
      icon={CloudOff}
      title="We can't reach the game catalogue"
      hint="You can still enter the game yourself. It syncs when you're back online."
    >
      <Button variant="link" label="Try again" onPress={refetch} />
    </EmptyState>
  );
}

function LeagueDayGrid({ leagueId, ...props }: DayGridProps & { leagueId: string }) {
  const { data: games } = useLeagueSchedule(leagueId, props.month);
  return <DayGrid {...props} gameDates={new Set(games?.map((game) => game.localDate))} />;
}

interface LeagueDayProps {
  league: League;
  date: LocalDate;
  onChangeDate(date: LocalDate): void;
  onPickGame(game: Game): void;
}

function LeagueDay({ league, date, onChangeDate, onPickGame }: LeagueDayProps) {
  const { data: games, error, refetch } = useGamesOnDate(league.id, date);
  return (
    <>
      <View className="-mx-2 flex-row items-center">
        <IconButton icon={ChevronLeft} label="Previous day" onPress={() => onChangeDate(addDays(date, -1))} />
        <View className="flex-1">
          <DateButton
            label="Game date"
            value={date}
            onChange={onChangeDate}
            renderDayGrid={(props) => <LeagueDayGrid leagueId={league.id} {...props} />}
          />
        </View>
        <IconButton icon={ChevronRight} label="Next day" onPress={() => onChangeDate(addDays(date, 1))} />
      </View>
      {!games && <CatalogueStatus error={error} refetch={refetch} />}
      {games?.length === 0 && <EmptyDay league={league} date={date} onChangeDate={onChangeDate} />}
      {games && games.length > 0 && <DayGames key={league.id} games={games} onPickGame={onPickGame} />}
    </>
  );
}

/** Prefers today's games: a favourite team's, then one in a favourite's league, then any. */
function useDefaultLeagueId(today: LocalDate): string | undefined {
  const { reference } = useCatalogue();
  const { favoriteTeamIds } = useCurrentUser();
  const todaysGames = useCurrentGames()?.games.filter((game) => game.localDate === today) ?? [];
  const favoriteLeagueIds = favoriteTeamIds.map((id) => reference.teamsById.get(id)?.leagueId);
  const preferredGame =
    todaysGames.find((game) => involvesAnyTeam(game, favoriteTeamIds)) ??
    todaysGames.find((game) => favoriteLeagueIds.includes(game.leagueId)) ??
    todaysGames[0];
  return preferredGame?.leagueId ?? favoriteLeagueIds[0] ?? reference.leagues[0]?.id;
}

interface DayPickerProps {
  onPickGame(game: Game): void;
  onEnterManually(defaults: ManualEntryDefaults): void;
}

export function DayPicker({ onPickGame, onEnterManually }: DayPickerProps) {
  const { reference, manifest, isLoaded, error, refetch } = useCatalogue();
  const today = toDeviceDate(useNow());
  const defaultLeagueId = useDefaultLeagueId(today);
  const [selectedLeagueId, setLeagueId] = useState<string>();
  const [date = today, setDate] = useState<LocalDate>();
  const league = reference.leaguesById.get(selectedLeagueId ?? defaultLeagueId ?? '');

  return (
    <View className="gap-2.5">
      {!isLoaded && <CatalogueStatus error={error} refetch={refetch} />}
      {league && (
        <>
          <ChipGroup
            label="League"
            options={reference.leagues.map(({ id, name }) => ({ value: id, label: name }))}
            value={league.id}
            onChange={setLeagueId}
          />
          <LeagueDay league={league} date={date} onChangeDate={setDate} onPickGame={onPickGame} />
        </>
      )}
      {manifest.notice !== undefined && <Notice icon={Info} message={manifest.notice} />}
      <Button
        variant="outline"
        icon={PencilLine}
        label="Enter a game manually"
        onPress={() => onEnterManually({ sport: selectedLeagueId ? league?.sport : undefined, date })}
      />
    </View>
  );
}
