import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { GameCard } from '@/components/commons/game-card';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { SectionHeading } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCatalogue } from '@/context/catalogue-context';
import { groupBy, numberDoubleheaders, toggleItem, type SuggestionGroup } from '@/entities';
import { formatCount, formatMeters, joinWithDots } from '@/lib/format';

import { SuggestionCard } from './suggestion-card';
import type { Suggestions } from '../hooks/use-suggestions';

const DISMISSED_SECTION_ID = ':dismissed';

function GroupCards({
  group,
  suggestions,
  onOpenLog,
}: {
  group: SuggestionGroup;
  suggestions: Suggestions;
  onOpenLog(logId: string): void;
}) {
  const doubleheaderNumbers = numberDoubleheaders(group.map(({ game }) => game));
  const hasAlternatives = group.length > 1;
  return (
    <View className={hasAlternatives ? '-mx-2 gap-2 rounded-xl border border-dashed border-outline p-2' : ''}>
      {hasAlternatives && (
        <Text variant="label" className="px-1">
          These photos fit {group.length} games. The likeliest is first; add any you went to.
        </Text>
      )}
      {group.map(({ game, photos, distanceMeters }) => (
        <SuggestionCard
          key={game.id}
          game={game}
          photos={photos}
          distanceMeters={distanceMeters}
          doubleheaderNumber={doubleheaderNumbers.get(game.id)}
          isSaving={suggestions.savingGameIds.includes(game.id)}
          addGames={suggestions.addGames}
          dismissGames={suggestions.dismissGames}
          openPhotoSelection={suggestions.openPhotoSelection}
          onOpenLog={onOpenLog}
        />
      ))}
    </View>
  );
}

interface DisclosureProps {
  title: string;
  subtitle: string;
  isExpanded: boolean;
  onToggle(): void;
  action?: ReactElement;
}

function Disclosure({ title, subtitle, isExpanded, onToggle, action }: DisclosureProps) {
  return (
    <View className="items-start rounded-lg bg-surface px-3">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="w-full flex-row items-center gap-2 px-1 py-3 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="emphasis">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        <Icon as={isExpanded ? ChevronUp : ChevronDown} color="muted" />
      </Pressable>
      {action}
    </View>
  );
}

/** Returns the keyed rows of the result list. Collapsed sections wait for the scan to end, because it would move them. */
export function useResultRows(
  suggestions: Suggestions,
  isScanning: boolean,
  onOpenLog: (logId: string) => void,
): ReactElement[] {
  const { reference } = useCatalogue();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const { atVenueGroups, nearbySuggestions, dismissedGames } = suggestions;
  const getDisclosureProps = (id: string) => ({
    isExpanded: expandedIds.includes(id),
    onToggle: () => setExpandedIds(toggleItem(expandedIds, id)),
  });
  const renderGroup = (group: SuggestionGroup) => (
    <GroupCards key={group[0]?.game.id} group={group} suggestions={suggestions} onOpenLog={onOpenLog} />
  );

  const rows: ReactElement[] = [];
  if (atVenueGroups.length > 0) {
    rows.push(<SectionHeading key=":at-venue" title="At the venue" />, ...atVenueGroups.map(renderGroup));
  }
  if (isScanning) return rows;

  if (nearbySuggestions.length > 0) rows.push(<SectionHeading key=":nearby" title="Nearby" />);
  for (const [venueId, venueSuggestions] of groupBy(nearbySuggestions, ({ game }) => game.venueId)) {
    const closestMeters = Math.min(...venueSuggestions.map(({ distanceMeters }) => distanceMeters));
    rows.push(
      <Disclosure
        key={`:${venueId}`}
        title={reference.venuesById.get(venueId)?.name ?? ''}
        subtitle={joinWithDots(
          formatCount(venueSuggestions.length, 'game'),
          `photos taken ${formatMeters(closestMeters)} away`,
        )}
        action={
          <Button
            variant="link"
            label="Dismiss all at this venue"
            onPress={() => suggestions.dismissGames(venueSuggestions.map(({ game }) => game))}
          />
        }
        {...getDisclosureProps(venueId)}
      />,
    );
    if (expandedIds.includes(venueId)) {
      rows.push(...venueSuggestions.map((suggestion) => renderGroup([suggestion])));
    }
  }

  if (dismissedGames.length > 0) {
    rows.push(
      <Disclosure
        key={DISMISSED_SECTION_ID}
        title="Dismissed"
        subtitle={formatCount(dismissedGames.length, 'game')}
        {...getDisclosureProps(DISMISSED_SECTION_ID)}
      />,
    );
  }
  if (expandedIds.includes(DISMISSED_SECTION_ID)) {
    for (const game of dismissedGames) {
      rows.push(
        <GameCard
          key={game.id}
          game={game}
          footer={
            <Button variant="outline" label="Restore" onPress={() => suggestions.restoreGames([game])} />
          }
        />,
      );
    }
  }
  return rows;
}
