import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { TeamBadge } from '@/components/commons/badges';
import { MultiSelectSheet, SelectedChips } from '@/components/commons/multi-select';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { useCatalogue } from '@/context/catalogue-context';
import { getTeamSearchText, MAX_FAVORITE_TEAM_COUNT } from '@/entities';

export function FavoriteTeamsField({
  teamIds,
  onChange,
}: {
  teamIds: string[];
  onChange(teamIds: string[]): void;
}) {
  const catalogue = useCatalogue();
  const { reference } = catalogue;
  const [isOpen, setIsOpen] = useState(false);
  const options = reference.teams.map((team) => ({
    id: team.id,
    title: team.name,
    subtitle: reference.leaguesById.get(team.leagueId)?.name,
    searchText: getTeamSearchText(team),
    leading: <TeamBadge team={team} />,
  }));

  return (
    <Field label="Favourite teams">
      <SelectedChips options={options} selectedIds={teamIds} onChange={onChange} />
      <Button variant="outline" icon={Plus} label="Choose teams" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MultiSelectSheet
          title="Favourite teams"
          searchLabel="Search teams or leagues"
          searchPlaceholder="Team or league"
          emptyHint="You can add favourites later from your profile."
          options={{ ...catalogue, data: catalogue.isLoaded ? options : undefined }}
          selectedIds={teamIds}
          maxCount={MAX_FAVORITE_TEAM_COUNT}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
