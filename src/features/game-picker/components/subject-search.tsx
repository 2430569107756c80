import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import { TeamBadge } from '@/components/commons/badges';
import { EmptyState } from '@/components/commons/states';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { LinkRow } from '@/components/ui/rows';
import { ListBody } from '@/components/ui/scrolling';
import { SearchField } from '@/components/ui/text-field';
import { useCatalogue } from '@/context/catalogue-context';
import { useCurrentUser } from '@/context/session-context';
import {
  filterBySearch,
  getTeamSearchText,
  getVenueSearchText,
  moveToFront,
  type Team,
  type Venue,
} from '@/entities';
import { formatVenueSubtitle, joinWithDots } from '@/lib/format';

import type { SeasonSubject } from '../hooks/use-schedules';

export function SubjectSearch({
  onSelect,
  onEnterManually,
}: {
  onSelect(subject: SeasonSubject): void;
  onEnterManually(): void;
}) {
  const { reference } = useCatalogue();
  const { favoriteTeamIds } = useCurrentUser();
  const [query, setQuery] = useState('');
  const isFavorite = (team: Team) => favoriteTeamIds.includes(team.id);
  const results = [
    ...moveToFront(filterBySearch(reference.teams, query, getTeamSearchText), isFavorite),
    ...filterBySearch(reference.venues, query, getVenueSearchText),
  ];

  function renderResult(item: Team | Venue) {
    if ('leagueId' in item) {
      const subtitle = joinWithDots(
        reference.leaguesById.get(item.leagueId)?.name,
        isFavorite(item) && 'Favourite',
      );
      return (
        <LinkRow
          leading={<TeamBadge team={item} />}
          title={item.name}
          subtitle={subtitle}
          onPress={() => onSelect({ kind: 'team', id: item.id })}
        />
      );
    }
    const icon = (
      <View className="w-11 items-center">
        <Icon as={MapPin} color="muted" />
      </View>
    );
    return (
      <LinkRow
        leading={icon}
        title={item.name}
        subtitle={formatVenueSubtitle(item)}
        onPress={() => onSelect({ kind: 'venue', id: item.id })}
      />
    );
  }

  return (
    <>
      <View className="px-4 pt-2">
        <SearchField
          label="Search teams and venues"
          placeholder="Team or venue"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ListBody
        data={results}
        renderItem={({ item }) => renderResult(item)}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title="No team or venue by that name"
            hint="Games outside the catalogue count too."
          >
            <Button variant="outline" label="Enter a game manually" onPress={onEnterManually} />
          </EmptyState>
        }
      />
    </>
  );
}
