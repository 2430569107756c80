import {
  compareStrings,
  groupBy,
  isDefined,
  joinTeamNames,
  normalizeText,
  removeDuplicates,
  STAT_COLUMNS,
  type SeenPlayer,
  type StatColumn,
} from '@/entities';

/** As many as fit beside the name on a 320-point screen. */
const MAX_STAT_COLUMN_COUNT = 3;

export interface PlayerSort {
  /** `name`, `team`, `games` or a stat key. */
  key: string;
  isAscending: boolean;
}

export function isTextSortKey(key: string): boolean {
  return key === 'name' || key === 'team';
}

/** Returns one sport's columns, or the primary column of each of several sports. */
export function listTableColumns(players: readonly SeenPlayer[]): StatColumn[] {
  const seenColumnSets = new Set(players.map(({ league }) => STAT_COLUMNS[league.sport]));
  const columnSets = removeDuplicates(Object.values(STAT_COLUMNS)).filter((columns) =>
    seenColumnSets.has(columns),
  );
  if (columnSets.length === 1) return columnSets.flat();
  return columnSets.flatMap((columns) => columns.slice(0, 1)).slice(0, MAX_STAT_COLUMN_COUNT);
}

/** Players without the sorted statistic come last in either direction. */
export function sortPlayers(players: readonly SeenPlayer[], { key, isAscending }: PlayerSort): SeenPlayer[] {
  const direction = isAscending ? 1 : -1;
  if (isTextSortKey(key)) {
    return [...groupBy(players, (player) => (key === 'name' ? player.name : joinTeamNames(player)))]
      .map(([text, group]) => ({ text: normalizeText(text), group }))
      .sort((left, right) => direction * compareStrings(left.text, right.text))
      .flatMap(({ group }) => group);
  }

  const groups = groupBy(players, (player) => (key === 'games' ? player.games : player.stats[key]));
  const values = [...groups.keys()].filter(isDefined).sort((left, right) => direction * (left - right));
  return [...values, undefined].flatMap((value) => groups.get(value) ?? []);
}
