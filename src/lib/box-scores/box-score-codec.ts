import { getOrInsert, type PlayerLine, type Stats } from '@/entities';

export interface BoxScore {
  /** The `updatedAt` of the log when the lines were fetched. The server updates it when they change. */
  revision: number;
  lines: PlayerLine[];
}

export type BoxScoresByGameId = ReadonlyMap<string, BoxScore>;

type PlayerTuple = [playerId: string, playerName: string, teamId: string];

/** Dictionary encoding: each distinct player and each distinct stat line is stored once. */
interface EncodedBoxScores {
  players: PlayerTuple[];
  stats: Stats[];
  games: [gameId: string, revision: number, playerIndexes: number[], statsIndexes: number[]][];
}

function createDictionary<Value>() {
  const values: Value[] = [];
  const indexesByJson = new Map<string, number>();
  const getIndex = (value: Value) =>
    getOrInsert(indexesByJson, JSON.stringify(value), () => values.push(value) - 1);
  return { values, getIndex };
}

export function encodeBoxScores(boxScores: BoxScoresByGameId): string {
  const players = createDictionary<PlayerTuple>();
  const stats = createDictionary<Stats>();
  const games: EncodedBoxScores['games'] = [...boxScores].map(([gameId, { revision, lines }]) => [
    gameId,
    revision,
    lines.map((line) => players.getIndex([line.playerId, line.playerName, line.teamId])),
    lines.map((line) => stats.getIndex(line.stats)),
  ]);
  return JSON.stringify({ players: players.values, stats: stats.values, games } satisfies EncodedBoxScores);
}

export function decodeBoxScores(json: string): BoxScoresByGameId {
  const { players, stats, games } = JSON.parse(json) as EncodedBoxScores;
  return new Map(
    games.map(([gameId, revision, playerIndexes, statsIndexes]) => {
      const lines = playerIndexes.map((playerIndex, lineIndex) => {
        const player = players[playerIndex] as PlayerTuple;
        const lineStats = stats[statsIndexes[lineIndex] as number] as Stats;
        return { gameId, playerId: player[0], playerName: player[1], teamId: player[2], stats: lineStats };
      });
      return [gameId, { revision, lines }];
    }),
  );
}
