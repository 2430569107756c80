import { useMutation, useQuery } from '@tanstack/react-query';

import { useFeedback } from '@/context/feedback-context';
import { useSession } from '@/context/session-context';
import type { Game } from '@/entities';
import { formatCount } from '@/lib/format';

const TABLE = 'dismissed-suggestions';

interface DismissedSuggestion {
  gameId: string;
  dismissedAt: number;
}

/** Dismissed suggestions are stored on the device only. */
export function useDismissals() {
  const { storage } = useSession();
  const { showToast, showError } = useFeedback();
  const { data: dismissedGameIds, refetch } = useQuery({
    queryKey: [TABLE],
    queryFn: async () =>
      new Set((await storage.listRecords<DismissedSuggestion>(TABLE)).map(({ gameId }) => gameId)),
  });
  const callbacks = { onError: showError, onSettled: () => refetch() };

  const { mutate: restoreGames } = useMutation({
    ...callbacks,
    mutationFn: (games: Game[]) =>
      storage.removeRecords(
        TABLE,
        games.map((game) => game.id),
      ),
  });
  const { mutate: dismissGames } = useMutation({
    ...callbacks,
    mutationFn: (games: Game[]) =>
      storage.writeRecords(
        TABLE,
        games.map(({ id }) => [id, { gameId: id, dismissedAt: Date.now() } satisfies DismissedSuggestion]),
      ),
    onSuccess: (_, games) =>
      showToast({
        message: `${formatCount(games.length, 'game')} dismissed`,
        action: { label: 'Undo', onPress: () => restoreGames(games) },
      }),
  });

  return { dismissedGameIds, dismissGames, restoreGames };
}
