import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { EmptyState } from '@/components/commons/states';
import { Icon } from '@/components/ui/icon';
import { ListBody } from '@/components/ui/scrolling';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { filterBySearch, joinTeamNames, type Passport, type SeenPlayer, type StatColumn } from '@/entities';
import { formatCount, formatNumber, joinWithDots } from '@/lib/format';

import type { PassportLinks } from '../../links';
import { LeagueFilter } from '../overview/passport-filters';
import { describeStats, StatCell, TABLE_NAME_MAX_SCALE } from '../stat-cells';
import { isTextSortKey, listTableColumns, sortPlayers, type PlayerSort } from './player-sorting';

type SortColumn = Omit<StatColumn, 'singularName'>;

const DEFAULT_SORT: PlayerSort = { key: 'games', isAscending: false };
const GAMES_COLUMN: SortColumn = { key: 'games', abbreviation: 'GP', name: 'games seen' };
const TEXT_COLUMNS: SortColumn[] = [
  { key: 'name', abbreviation: 'Player', name: 'player' },
  { key: 'team', abbreviation: 'Team', name: 'team' },
];

function SortHeader({
  column,
  sort,
  onChange,
}: {
  column: SortColumn;
  sort: PlayerSort;
  onChange(sort: PlayerSort): void;
}) {
  const isActive = sort.key === column.key;
  const isText = isTextSortKey(column.key);
  const direction = sort.isAscending ? 'ascending' : 'descending';
  return (
    <Pressable
      role="button"
      aria-label={isActive ? `Sort by ${column.name}, now ${direction}` : `Sort by ${column.name}`}
      onPress={() => onChange({ key: column.key, isAscending: isActive ? !sort.isAscending : isText })}
      className={`h-11 min-w-11 flex-row items-center active:opacity-60 ${isText ? 'pr-4' : 'justify-end'}`}
    >
      {isActive && <Icon as={sort.isAscending ? ArrowUp : ArrowDown} color="strong" size={12} />}
      <Text variant="overline" tone={isActive ? 'strong' : 'muted'} allowFontScaling={false}>
        {column.abbreviation}
      </Text>
    </Pressable>
  );
}

function PlayerRow({
  player,
  columns,
  sortKey,
  onPress,
}: {
  player: SeenPlayer;
  columns: StatColumn[];
  sortKey: string;
  onPress(): void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={joinWithDots(
        player.name,
        joinTeamNames(player),
        formatCount(player.games, 'game'),
        describeStats(player.stats, columns),
      )}
      onPress={onPress}
      className="min-h-14 flex-row items-center border-b border-line py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="label" tone="strong" maxFontSizeMultiplier={TABLE_NAME_MAX_SCALE}>
          {player.name}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={TABLE_NAME_MAX_SCALE}>
          {joinTeamNames(player)}
        </Text>
      </View>
      <StatCell value={player.games} isEmphasized={sortKey === 'games'} />
      {columns.map(({ key }) => (
        <StatCell key={key} value={player.stats[key]} isEmphasized={sortKey === key} />
      ))}
    </Pressable>
  );
}

function summarizeLeague(passport: Passport, leagueId: string | undefined) {
  const isInLeague = ({ league }: Pick<SeenPlayer, 'league'>) =>
    leagueId === undefined || league.id === leagueId;
  const players = passport.players.filter(isInLeague);
  const boxScoreGameIds = new Set<string>();
  for (const { lines } of players) {
    for (const line of lines) boxScoreGameIds.add(line.gameId);
  }
  const coverage = `Box scores for ${formatNumber(boxScoreGameIds.size)} of ${formatCount(passport.games.filter(isInLeague).length, 'game')}`;
  return { players, columns: listTableColumns(players), coverage };
}

export function PlayersTable({ passport, links }: { passport: Passport; links: PassportLinks }) {
  const [leagueId, setLeagueId] = useState<string>();
  const [selectedSort, setSort] = useState(DEFAULT_SORT);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const { players, columns, coverage } = useMemo(
    () => summarizeLeague(passport, leagueId),
    [passport, leagueId],
  );
  const sort = [...TEXT_COLUMNS, GAMES_COLUMN, ...columns].some(({ key }) => key === selectedSort.key)
    ? selectedSort
    : DEFAULT_SORT;
  const rows = useMemo(
    () =>
      sortPlayers(
        filterBySearch(players, deferredQuery, (player) => `${player.name} ${joinTeamNames(player)}`),
        sort,
      ),
    [players, deferredQuery, sort],
  );
  const renderHeader = (column: SortColumn) => (
    <SortHeader key={column.key} column={column} sort={sort} onChange={setSort} />
  );

  return (
    <>
      <View className="gap-1 px-4 pt-2">
        <SearchField
          label="Search players or teams"
          placeholder="Player or team"
          value={query}
          onChangeText={setQuery}
        />
        <LeagueFilter items={passport.teams} leagueId={leagueId} onChange={setLeagueId} />
        <Text variant="caption">
          {joinWithDots(
            rows.length < passport.players.length && formatCount(rows.length, 'player'),
            coverage,
          )}
        </Text>
        <View className="flex-row border-b border-line">
          <View className="flex-1 flex-row">{TEXT_COLUMNS.map(renderHeader)}</View>
          {[GAMES_COLUMN, ...columns].map(renderHeader)}
        </View>
      </View>
      <ListBody
        // Remounting scrolls to the top and renders one screenful, instead of every mounted row.
        key={`${leagueId} ${sort.key} ${sort.isAscending}`}
        data={rows}
        initialNumToRender={10}
        windowSize={3}
        keyExtractor={(player) => player.playerId}
        renderItem={({ item }) => (
          <PlayerRow
            player={item}
            columns={columns}
            sortKey={sort.key}
            onPress={() => links.openSubject('player', item.playerId)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={Search} title="No players match" hint="Try another name or league." />
        }
      />
    </>
  );
}
