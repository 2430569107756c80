import { useSession } from '@/context/session-context';
import type { Game } from '@/entities';
import { useGameCache } from '@/features/logs';

import { useLinks } from './use-links';

/** Returns a function that opens the user's log of a game, or the log form if there is none. */
export function useOpenGame(): (game: Game) => void {
  const { openLog, editLog } = useLinks();
  const { logStore } = useSession();
  const { cacheGame } = useGameCache();

  return (game) => {
    const logged = logStore.state.getState().logsByGameId.get(game.id);
    if (logged) return openLog(logged.log.id);
    cacheGame(game);
    editLog(game.id);
  };
}
