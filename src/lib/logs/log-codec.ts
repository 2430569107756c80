import {
  decodeSchedule,
  encodeSchedule,
  indexById,
  toGameLog,
  toLogContent,
  type Game,
  type LogContent,
  type LoggedGame,
} from '@/entities';

/** Omits every field that can be derived, which halves the stored size. */
export interface EncodedLogs {
  logs: [gameId: string, createdAt: number, updatedAt: number, content: LogContent][];
  providerGames: string;
  manualGames: Game[];
}

export function encodeLogs(loggedGames: readonly LoggedGame[]): EncodedLogs {
  const games = loggedGames.map(({ game }) => game);
  return {
    logs: loggedGames.map(({ log }) => [log.gameId, log.createdAt, log.updatedAt, toLogContent(log)]),
    providerGames: encodeSchedule(games.filter((game) => game.source === 'provider')),
    manualGames: games.filter((game) => game.source === 'manual'),
  };
}

export function decodeLogs(userId: string, { logs, providerGames, manualGames }: EncodedLogs): LoggedGame[] {
  const gamesById = indexById([...decodeSchedule(providerGames), ...manualGames]);
  return logs.flatMap(([gameId, createdAt, updatedAt, content]) => {
    const game = gamesById.get(gameId);
    return game ? { game, log: toGameLog(userId, game, content, { createdAt, updatedAt }) } : [];
  });
}
