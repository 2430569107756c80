import { useCatalogue } from '@/context/catalogue-context';
import { useSession } from '@/context/session-context';
import { subtractPassport, tallyLoggedGames, type GameLog } from '@/entities';
import { formatCount, joinWithAnd } from '@/lib/format';

import { getAccoladeTitle } from '../accolade-text';

/** Returns a function that describes what deleting a log would remove. */
export function useDeletionWarning(): (log: GameLog) => string {
  const { logStore } = useSession();
  const { reference } = useCatalogue();

  return (log) => {
    const { logs } = logStore.state.getState();
    const remainingLogs = logs.filter(({ game }) => game.id !== log.gameId);
    const lost = subtractPassport(
      tallyLoggedGames(logs, reference),
      tallyLoggedGames(remainingLogs, reference),
    );
    const losses = [
      ...lost.venues.map(({ venue }) => `your stamp for ${venue.name}`),
      ...lost.accolades.map((accolade) => `the “${getAccoladeTitle(accolade, reference)}” accolade`),
      ...(log.note ? ['your note'] : []),
      ...(log.photoIds.length > 0 ? [formatCount(log.photoIds.length, 'photo')] : []),
      log.source === 'manual' ? 'the game details you entered' : 'any comments',
    ];
    return `You'll lose ${joinWithAnd(losses)}. This can't be undone.`;
  };
}
