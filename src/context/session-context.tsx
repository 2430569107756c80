import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { SECOND_MS, type User } from '@/entities';
import type { AccountSession } from '@/lib/account-session';
import { useForegroundEffect } from '@/lib/hooks/use-foreground-effect';
import { useStore } from '@/lib/hooks/use-store';
import type { OwnLogsState } from '@/lib/logs/own-logs';

import { createRequiredContext } from './required-context';
import { useIsOnline } from './services-context';

const SYNC_RETRY_DELAY_MS = 10 * SECOND_MS;

const [SessionContext, useSession] = createRequiredContext<AccountSession>('SessionContext');
export { useSession };

/** The profile of the signed-in user. It is available once onboarding is complete. */
export const [CurrentUserContext, useCurrentUser] = createRequiredContext<User>('CurrentUserContext');

export function useOwnLogs(): OwnLogsState {
  return useStore(useSession().logStore.state);
}

/** Syncs at start, on reconnect, on return to the foreground, and after a failed sync. */
function useBackgroundSync({ syncData, logStore, boxScoreStore }: AccountSession): void {
  const isOnline = useIsOnline();
  const logSyncError = useStore(logStore.syncError);
  const boxScoreSyncError = useStore(boxScoreStore.syncError);

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    if (isOnline) void syncData();
  }, [isOnline, syncData]);

  useForegroundEffect(() => {
    focusManager.onFocus();
    void syncData();
  });

  useEffect(() => {
    if (!isOnline || !(logSyncError ?? boxScoreSyncError)) return;
    const timer = setTimeout(syncData, SYNC_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOnline, logSyncError, boxScoreSyncError, syncData]);
}

export function SessionProvider({ session, children }: { session: AccountSession; children: ReactNode }) {
  useBackgroundSync(session);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
