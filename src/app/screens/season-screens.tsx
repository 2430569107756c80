import { RequireCatalogue } from '@/components/commons/require-catalogue';
import { useCatalogue } from '@/context/catalogue-context';
import type { LocalDate } from '@/entities';
import { SeasonChecklist, SubjectSearch, useSeasonSelection } from '@/features/game-picker';

import type { ScreenProps } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { useLinks } from '../navigation/use-links';
import { StackFrame } from '../screen-frame';

export function SeasonSearchScreen() {
  const { pushScreen, openManualEntry } = useLinks();
  return (
    <StackFrame title="Add a season" subtitle="Pick a team or venue, then tick the games">
      <RequireCatalogue onEnterManually={openManualEntry}>
        <SubjectSearch
          onSelect={(subject) => pushScreen('Season', subject)}
          onEnterManually={openManualEntry}
        />
      </RequireCatalogue>
    </StackFrame>
  );
}

export function SeasonScreen({ route: { params: subject } }: ScreenProps<'Season'>) {
  const { openTab, openManualEntry } = useLinks();
  const { reference } = useCatalogue();
  const selection = useSeasonSelection();
  const disableGuard = useDiscardGuard(selection.gamesById.size > 0);
  const venue = subject.kind === 'venue' ? reference.venuesById.get(subject.id) : undefined;
  const team = reference.teams.find(({ id, homeVenueId }) => subject.id === (venue ? homeVenueId : id));
  const sport = reference.leaguesById.get(team?.leagueId ?? '')?.sport;

  function enterManually({ date, isAway }: { date?: LocalDate; isAway?: boolean } = {}): void {
    const teamDefaults = isAway ? { awayTeam: team?.name } : { homeTeam: team?.name };
    openManualEntry({ sport, date, ...(venue ? { venue: venue.name } : teamDefaults) });
  }

  function handleSaved(): void {
    disableGuard();
    const hasPastGame = [...selection.gamesById.values()].some((game) => game.startAt <= Date.now());
    openTab(hasPastGame ? 'Passport' : 'Profile');
  }

  return (
    <StackFrame title={(venue ?? team)?.name ?? 'Add a season'}>
      <RequireCatalogue onEnterManually={enterManually}>
        <SeasonChecklist
          subject={subject}
          selection={selection}
          onSaved={handleSaved}
          onEnterManually={enterManually}
        />
      </RequireCatalogue>
    </StackFrame>
  );
}
