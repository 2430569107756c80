import { useFeedback } from '@/context/feedback-context';
import { useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import { formatCount } from '@/lib/format';

/** Returns a function that signs out, after a confirmation if changes are still queued. */
export function useConfirmedSignOut(): () => Promise<void> {
  const { accounts } = useServices();
  const { logStore } = useSession();
  const { requestConfirmation, showError } = useFeedback();

  return async () => {
    const { unsyncedCount } = logStore.state.getState();
    const isConfirmed =
      unsyncedCount === 0 ||
      (await requestConfirmation({
        title: `${formatCount(unsyncedCount, 'log')} not synced yet`,
        message: 'Unsynced logs stay on this phone, and sync the next time you sign in here.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
      }));
    if (isConfirmed) await accounts.signOut().catch(showError);
  };
}
