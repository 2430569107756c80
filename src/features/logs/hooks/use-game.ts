import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { AsyncResult } from '@/components/commons/states';
import { useServices } from '@/context/services-context';
import { useOwnLogs } from '@/context/session-context';
import type { Game } from '@/entities';

function getGameKey(gameId: string) {
  return ['game', gameId];
}

/** Lets a screen pass only a game id to the next screen, which then needs no request. */
export function useGameCache() {
  const queryClient = useQueryClient();
  return { cacheGame: (game: Game) => void queryClient.setQueryData(getGameKey(game.id), game) };
}

/** `data` is null if the game does not exist. */
export function useGameById(gameId: string): AsyncResult<Game | null> {
  const { catalogue } = useServices();
  const { logsByGameId, rejectedByGameId } = useOwnLogs();
  const localGame = (rejectedByGameId.get(gameId) ?? logsByGameId.get(gameId))?.game;
  const { data, error, refetch } = useQuery({
    queryKey: getGameKey(gameId),
    queryFn: async () => (await catalogue.getGames([gameId]))[0] ?? null,
    enabled: !localGame,
  });
  return { data: localGame ?? data, error, refetch };
}
