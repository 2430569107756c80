import type { Sport } from '../catalogue/catalogue';

export type Stats = Record<string, number>;

/** One player's statistics for one team in one game. A player can have a line for each team. */
export interface PlayerLine {
  gameId: string;
  playerId: string;
  playerName: string;
  teamId: string;
  stats: Stats;
}

export interface StatColumn {
  key: string;
  abbreviation: string;
  name: string;
  singularName: string;
}

const GOAL_COLUMNS: StatColumn[] = [
  { key: 'goals', abbreviation: 'G', name: 'goals', singularName: 'goal' },
  { key: 'assists', abbreviation: 'A', name: 'assists', singularName: 'assist' },
];

/** The first column of a sport is its primary statistic, used for leaders and best games. */
export const STAT_COLUMNS: Record<Sport, StatColumn[]> = {
  basketball: [
    { key: 'pts', abbreviation: 'PTS', name: 'points', singularName: 'point' },
    { key: 'reb', abbreviation: 'REB', name: 'rebounds', singularName: 'rebound' },
    { key: 'ast', abbreviation: 'AST', name: 'assists', singularName: 'assist' },
  ],
  baseball: [
    { key: 'hr', abbreviation: 'HR', name: 'home runs', singularName: 'home run' },
    { key: 'h', abbreviation: 'H', name: 'hits', singularName: 'hit' },
    { key: 'rbi', abbreviation: 'RBI', name: 'runs batted in', singularName: 'run batted in' },
  ],
  football: [
    { key: 'td', abbreviation: 'TD', name: 'touchdowns', singularName: 'touchdown' },
    { key: 'yds', abbreviation: 'YDS', name: 'yards', singularName: 'yard' },
  ],
  hockey: GOAL_COLUMNS,
  soccer: GOAL_COLUMNS,
  other: [],
};

/** Compares by each of `columns` in order. A missing statistic counts as 0. */
export function compareStats(left: Stats, right: Stats, columns: readonly StatColumn[]): number {
  const differences = columns.map(({ key }) => (left[key] ?? 0) - (right[key] ?? 0));
  return differences.find((difference) => difference !== 0) ?? 0;
}
