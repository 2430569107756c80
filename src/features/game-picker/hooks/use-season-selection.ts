import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { useFeedback } from '@/context/feedback-context';
import { useSession } from '@/context/session-context';
import type { Game } from '@/entities';

export type SeasonSelection = ReturnType<typeof useSeasonSelection>;

/** The games ticked so far. The selection outlasts a change of year. */
export function useSeasonSelection() {
  const { logStore } = useSession();
  const { showError } = useFeedback();
  const [gamesById, setGamesById] = useState<ReadonlyMap<string, Game>>(new Map());

  const toggleGame = useCallback((game: Game) => {
    setGamesById((current) => {
      const next = new Map(current);
      if (!next.delete(game.id)) next.set(game.id, game);
      return next;
    });
  }, []);

  const save = useMutation({
    mutationFn: () => logStore.addGames([...gamesById.values()].map((game) => ({ game }))),
    onError: showError,
  });
  const saveGames = (onSaved: () => void) => save.mutate(undefined, { onSuccess: onSaved });
  return { gamesById, toggleGame, saveGames, isSaving: save.isPending };
}
