import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { ManualEntryLink } from '@/components/commons/require-catalogue';
import { AsyncContent, EmptyState } from '@/components/commons/states';
import { Button } from '@/components/ui/button';
import { ChipGroup, type ChipOption } from '@/components/ui/chips';
import { CheckRow } from '@/components/ui/rows';
import { Footer, ListBody } from '@/components/ui/scrolling';
import { useGameDetails } from '@/context/catalogue-context';
import { useOwnLogs } from '@/context/session-context';
import { createDefaultLogContent, numberDoubleheaders, type Game, type LocalDate } from '@/entities';
import { formatCount, formatMatchup, formatWeekdayDate, joinWithDots } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';

import { useSeasonGames, useSeasonYears, type SeasonSubject } from '../hooks/use-schedules';
import type { SeasonSelection } from '../hooks/use-season-selection';

type Side = 'homeTeamId' | 'awayTeamId';

const SIDE_OPTIONS: ChipOption<Side>[] = [
  { value: 'homeTeamId', label: 'Home' },
  { value: 'awayTeamId', label: 'Away' },
];

interface SeasonRowProps {
  game: Game;
  doubleheaderNumber: number | undefined;
  isSelected: boolean;
  isLogged: boolean;
  isUpcoming: boolean;
  onToggle(game: Game): void;
}

const SeasonRow = memo(function SeasonRow({
  game,
  doubleheaderNumber,
  isSelected,
  isLogged,
  isUpcoming,
  onToggle,
}: SeasonRowProps) {
  const details = useGameDetails(game);
  return (
    <CheckRow
      title={joinWithDots(
        formatWeekdayDate(details.date),
        doubleheaderNumber !== undefined && `Game ${doubleheaderNumber}`,
      )}
      subtitle={joinWithDots(formatMatchup(details), isUpcoming && !isLogged && 'saves as Going')}
      value={isLogged ? 'Logged' : undefined}
      isChecked={isSelected || isLogged}
      isDisabled={isLogged}
      onPress={() => onToggle(game)}
    />
  );
});

interface SeasonChecklistProps {
  subject: SeasonSubject;
  selection: SeasonSelection;
  onSaved(): void;
  onEnterManually(context: { date?: LocalDate; isAway: boolean }): void;
}

export function SeasonChecklist({ subject, selection, onSaved, onEnterManually }: SeasonChecklistProps) {
  const now = useNow();
  const currentYear = new Date(now).getFullYear();
  const { logsByGameId } = useOwnLogs();
  const years = useSeasonYears(subject);
  const [year, setYear] = useState(
    years.find((candidate) => candidate <= currentYear) ?? years[0] ?? currentYear,
  );
  const [side, setSide] = useState<Side>('homeTeamId');
  const schedule = useSeasonGames(subject, year);
  const isAway = side === 'awayTeamId';
  const selectedCount = selection.gamesById.size;

  function renderGames(allGames: Game[]) {
    const games = allGames.filter(
      (game) => game.status !== 'postponed' && (subject.kind === 'venue' || game[side] === subject.id),
    );
    const doubleheaderNumbers = numberDoubleheaders(games);
    return (
      <ListBody
        key={`${year} ${side}`}
        data={games}
        renderItem={({ item: game }) => (
          <SeasonRow
            game={game}
            doubleheaderNumber={doubleheaderNumbers.get(game.id)}
            isSelected={selection.gamesById.has(game.id)}
            isLogged={logsByGameId.has(game.id)}
            isUpcoming={createDefaultLogContent(game, now).status === 'going'}
            onToggle={selection.toggleGame}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={CalendarDays} title={`No games listed for ${year}`} hint="Try another year." />
        }
        ListFooterComponent={
          <Button
            variant="link"
            label="Not listed? Enter a game manually"
            onPress={() => onEnterManually({ date: games[0]?.localDate, isAway })}
            className="mt-2"
          />
        }
      />
    );
  }

  return (
    <>
      <View className="px-4 pt-2">
        <ChipGroup
          label="Year"
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={setYear}
        />
        {subject.kind === 'team' && (
          <ChipGroup label="Home or away" options={SIDE_OPTIONS} value={side} onChange={setSide} />
        )}
      </View>
      <AsyncContent
        result={schedule}
        errorAction={<ManualEntryLink onPress={() => onEnterManually({ isAway })} />}
      >
        {renderGames}
      </AsyncContent>
      <Footer>
        <Button
          label={selectedCount > 0 ? `Save ${formatCount(selectedCount, 'game')}` : 'Tick your games'}
          isDisabled={selectedCount === 0}
          isLoading={selection.isSaving}
          onPress={() => selection.saveGames(onSaved)}
        />
      </Footer>
    </>
  );
}
