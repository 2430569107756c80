import { useFeedback } from '@/context/feedback-context';
import { useSession } from '@/context/session-context';
import { toLogContent, type Game, type LogContent } from '@/entities';
import type { OutboxEntry } from '@/lib/logs/outbox-entry';

/** Single-tap changes to the user's logs. Each shows its own error. */
export function useLogActions() {
  const { logStore } = useSession();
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

    async denyAttendance(game: Game, { note, seat, photoIds }: LogContent): Promise<void> {
      const hasUserContent = Boolean(note ?? seat ?? photoIds[0]);
      const confirmation = {
        title: 'Remove this log?',
        message: 'Its seat, note and photos go with it.',
        confirmLabel: 'Remove log',
      };
      if (!hasUserContent || (await requestConfirmation(confirmation))) await deleteLog(game);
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
