import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { formatCoverage } from '@/components/commons/coverage';
import { GameCard } from '@/components/commons/game-card';
import { LogBadges } from '@/components/commons/log-card';
import { EmptyState } from '@/components/commons/states';
import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/text-field';
import { useCatalogue } from '@/context/catalogue-context';
import { useCurrentUser, useOwnLogs } from '@/context/session-context';
import {
  filterBySearch,
  getTeamSearchText,
  involvesAnyTeam,
  moveToFront,
  numberDoubleheaders,
  resolveGame,
  type Game,
  type League,
  type LocalDate,
} from '@/entities';
import { formatWeekdayDate } from '@/lib/format';

import { useAdjacentGameDates } from '../hooks/use-schedules';

export function EmptyDay({
  league,
  date,
  onChangeDate,
}: {
  league: League;
  date: LocalDate;
  onChangeDate(date: LocalDate): void;
}) {
  const { manifest } = useCatalogue();
  const { previousDate, nextDate } = useAdjacentGameDates(league.id, date) ?? {};
  return (
    <EmptyState
      icon={CalendarDays}
      title={`No ${league.name} games on this day`}
      hint={`The catalogue covers ${formatCoverage(manifest, league)}.`}
    >
      {previousDate && (
        <Button
          variant="link"
          label={`Earlier: ${formatWeekdayDate(previousDate)}`}
          onPress={() => onChangeDate(previousDate)}
        />
      )}
      {nextDate && (
        <Button
          variant="link"
          label={`Later: ${formatWeekdayDate(nextDate)}`}
          onPress={() => onChangeDate(nextDate)}
        />
      )}
    </EmptyState>
  );
}

function OwnLogBadges({ gameId }: { gameId: string }) {
  const logged = useOwnLogs().logsByGameId.get(gameId);
  return logged && <LogBadges logged={logged} />;
}

export function DayGames({ games, onPickGame }: { games: Game[]; onPickGame(game: Game): void }) {
  const { reference } = useCatalogue();
  const { favoriteTeamIds } = useCurrentUser();
  const [query, setQuery] = useState('');
  const doubleheaderNumbers = numberDoubleheaders(games);
  const matchingGames = filterBySearch(games, query, (game) => {
    const { homeTeam, awayTeam } = resolveGame(game, reference);
    return `${getTeamSearchText(homeTeam)} ${getTeamSearchText(awayTeam)}`;
  });

  return (
    <>
      <SearchField label="Search by team" value={query} onChangeText={setQuery} />
      {matchingGames.length === 0 && (
        <EmptyState
          icon={Search}
          title="That team has no game on this day"
          hint="Try another day, or add from their whole season."
        />
      )}
      {moveToFront(matchingGames, (game) => involvesAnyTeam(game, favoriteTeamIds)).map((game) => (
        <GameCard
          key={game.id}
          game={game}
          doubleheaderNumber={doubleheaderNumbers.get(game.id)}
          onPress={() => onPickGame(game)}
        >
          <OwnLogBadges gameId={game.id} />
        </GameCard>
      ))}
    </>
  );
}
