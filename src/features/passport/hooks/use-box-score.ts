import { useQuery } from '@tanstack/react-query';

import type { AsyncResult } from '@/components/commons/states';
import { useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import type { PlayerLine } from '@/entities';
import { useStore } from '@/lib/hooks/use-store';

/** Uses the device's copy if the user attended the game. */
export function useBoxScore(gameId: string): AsyncResult<PlayerLine[]> {
  const { catalogue } = useServices();
  const cachedLines = useStore(useSession().boxScoreStore.state).get(gameId)?.lines;
  const { data, error, refetch } = useQuery({
    queryKey: ['box-score', gameId],
    queryFn: () => catalogue.getPlayerLines([gameId]),
    enabled: !cachedLines,
  });
  return { data: cachedLines ?? data, error, refetch };
}
