import { useOwnLogs } from '@/context/session-context';
import { hasGameEnded, removeDuplicates } from '@/entities';
import { useNow } from '@/lib/hooks/use-now';

/** Returns the games whose log needs a decision: rejected changes first, then ended Going logs. */
export function usePromptedGameIds(): string[] {
  const { logs, rejectedByGameId } = useOwnLogs();
  const now = useNow();
  const endedLogs = logs.filter(({ log, game }) => log.status === 'going' && hasGameEnded(game, now));
  return removeDuplicates([...rejectedByGameId.keys(), ...endedLogs.map(({ game }) => game.id)]);
}
