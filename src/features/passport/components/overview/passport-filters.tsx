import { useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { ChipGroup } from '@/components/ui/chips';
import { Text } from '@/components/ui/text';
import { useCatalogue } from '@/context/catalogue-context';
import { countGamesByYear, indexById, type AttendedGame, type League, type PassportFilter } from '@/entities';
import { formatCount } from '@/lib/format';

const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 2;

interface LeagueFilterProps {
  items: readonly { league: League }[];
  leagueId: string | undefined;
  onChange(leagueId: string | undefined): void;
}

/** Offers the leagues that occur in `items`. Renders nothing if there is no choice to make or to undo. */
export function LeagueFilter({ items, leagueId, onChange }: LeagueFilterProps) {
  const seenById = indexById(items.map(({ league }) => league));
  const catalogueLeagues = useCatalogue().reference.leagues.filter(({ id }) => seenById.has(id));
  const leagues = [...indexById([...catalogueLeagues, ...seenById.values()]).values()];
  if (leagues.length < 2 && leagueId === undefined) return null;
  const options = [
    { value: undefined, label: 'All leagues' },
    ...leagues.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <ChipGroup label="League" options={options} value={leagueId} onChange={onChange} />;
}

interface PassportFiltersProps {
  games: readonly AttendedGame[];
  filter: PassportFilter;
  onChange(filter: PassportFilter): void;
}

/** League chips, and a chart of games per year whose bars toggle the year filter. */
export function PassportFilters({ games, filter, onChange }: PassportFiltersProps) {
  const chartRef = useRef<ScrollView>(null);
  const isInLeague = ({ league }: AttendedGame) =>
    filter.leagueId === undefined || league.id === filter.leagueId;
  const bars = countGamesByYear(games.filter(isInLeague));
  const maxCount = Math.max(1, ...bars.map(({ gameCount }) => gameCount));
  if (filter.year !== undefined && !bars.some(({ year }) => year === filter.year)) {
    bars.push({ year: filter.year, gameCount: 0 });
  }
  bars.sort((left, right) => left.year - right.year);

  return (
    <View className="gap-1">
      <LeagueFilter
        items={games}
        leagueId={filter.leagueId}
        onChange={(leagueId) => onChange({ ...filter, leagueId })}
      />
      <View className="gap-1 rounded-lg border border-line p-3">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label">Games per year</Text>
          <Text variant="caption">
            {filter.year === undefined ? 'Tap a year to filter' : 'Tap again to clear'}
          </Text>
        </View>
        <ScrollView
          ref={chartRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="grow"
          onContentSizeChange={() => chartRef.current?.scrollToEnd({ animated: false })}
        >
          {bars.map(({ year, gameCount }) => {
            const isSelected = year === filter.year;
            return (
              <Pressable
                key={year}
                role="checkbox"
                aria-checked={isSelected}
                aria-label={`${year}: ${formatCount(gameCount, 'game')}`}
                onPress={() => onChange({ ...filter, year: isSelected ? undefined : year })}
                className="min-w-11 grow items-center justify-end gap-0.5 px-1 active:opacity-60"
              >
                <Text variant="label">{gameCount}</Text>
                <View
                  className={`w-7 rounded-t ${isSelected || filter.year === undefined ? 'bg-ink-green' : 'bg-line'}`}
                  style={{ height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * gameCount) / maxCount) }}
                />
                <Text variant={isSelected ? 'label' : 'caption'}>{year}</Text>
              </Pressable>
            );
          })}
        </ScrollView>
      </View>
    </View>
  );
}
