import { useCatalogue } from '@/context/catalogue-context';
import { useFeedback } from '@/context/feedback-context';
import { useSession } from '@/context/session-context';
import { resolveGame, toLogContent, type Game, type LogContent } from '@/entities';
import { formatMatchup } from '@/lib/format';
import type { OutboxEntry } from '@/lib/logs/outbox-entry';

/** Single-tap changes to the user's logs. Each shows its own error. */
export function useLogActions() {
  const { logStore } = useSession();
  const { reference } = useCatalogue();
  const { showError, requestConfirmation } = useFeedback();

  function deleteLog(game: Game): Promise<void> {
    return logStore.deleteLog(game).catch(showError);
  }

  return {
    deleteLog,

    confirmAttendance: (game: Game, content: LogContent) =>
      logStore
        .saveLogs([{ game, baseContent: content, content: { ...toLogContent(content), status: 'attended' } }])
        .catch(showError),

    async denyAttendance(game: Game): Promise<void> {
      const message = `Your log of ${formatMatchup(resolveGame(game, reference))} will be deleted, with any note, photos and comments.`;
      if (await requestConfirmation({ title: 'Remove this log?', message, confirmLabel: 'Remove log' })) {
        await deleteLog(game);
      }
    },

    async discardEntry(entry: OutboxEntry): Promise<void> {
      const confirmation = {
        title: 'Discard this change?',
        message: "What you entered for this game won't be saved.",
        confirmLabel: 'Discard change',
      };
      if (await requestConfirmation(confirmation)) await logStore.discardEntry(entry).catch(showError);
    },
  };
}
