import { useQuery } from '@tanstack/react-query';

import type { AsyncResult } from '@/components/commons/states';
import { useServices } from '@/context/services-context';
import { useOwnLogs, useSession } from '@/context/session-context';
import { parseLogId, type LoggedGame } from '@/entities';
import { useStore } from '@/lib/hooks/use-store';
import type { OwnLog } from '@/lib/logs/own-logs';
import { findCachedFeedItem, FOLLOW_DEPENDENT_KEY } from '@/lib/shared-queries';

/** Reads the user's own log from the device, and any other from the server. `data` is null if it is gone or private. */
export function useLogById(logId: string): AsyncResult<OwnLog | null> {
  const { sharedLogs, catalogue } = useServices();
  const { userId, logStore, queryClient } = useSession();
  const { logsByGameId, isComplete } = useOwnLogs();
  const syncError = useStore(logStore.syncError);
  const { userId: ownerId, gameId } = parseLogId(logId);

  const { data, error, refetch } = useQuery({
    queryKey: [FOLLOW_DEPENDENT_KEY, 'log', logId],
    enabled: ownerId !== userId,
    staleTime: 0,
    initialData: () => findCachedFeedItem(queryClient, logId),
    queryFn: async (): Promise<LoggedGame | null> => {
      const log = await sharedLogs.getLog(logId);
      const [game] = log ? await catalogue.getGames([log.gameId]) : [];
      return log && game ? { log, game } : null;
    },
  });

  if (ownerId !== userId) return { data, error, refetch };
  return {
    data: logsByGameId.get(gameId) ?? (isComplete ? null : undefined),
    error: syncError,
    refetch: logStore.syncLogs,
  };
}
