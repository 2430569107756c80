import Lock from 'lucide-react-native/icons/lock';

import { getErrorCode } from '@/api/repositories/interfaces';
import { Spinner } from '@/components/commons/loading';
import { EmptyState, ErrorState } from '@/components/commons/states';
import { Button } from '@/components/ui/button';
import { CatalogueProvider } from '@/context/catalogue-context';
import { CurrentUserContext, SessionProvider } from '@/context/session-context';
import { useConfirmedSignOut, useOwnProfile, Welcome } from '@/features/account';
import { useStore } from '@/lib/hooks/use-store';
import type { SessionState } from '@/lib/session-manager';
import type { ReadonlyStore } from '@/lib/store';

import { RootNavigator } from './navigation/root-navigator';
import { OnboardingScreen } from './screens/account-screens';

function ProfileRouter() {
  const { data: user, error, refetch } = useOwnProfile();
  const signOut = useConfirmedSignOut();

  if (user) {
    return (
      <CurrentUserContext value={user}>
        <RootNavigator />
      </CurrentUserContext>
    );
  }
  if (user === null) return <OnboardingScreen />;
  if (!error) return <Spinner />;

  const signOutButton = <Button variant="link" label="Back to sign-in" onPress={signOut} />;
  if (getErrorCode(error) === 'denied') {
    return (
      <EmptyState
        icon={Lock}
        title="Confirm your e-mail address first"
        hint="Sign in once with an e-mailed code. You can set a password afterwards."
      >
        {signOutButton}
      </EmptyState>
    );
  }
  return (
    <ErrorState error={error} onRetry={refetch}>
      {signOutButton}
    </ErrorState>
  );
}

/** Shows sign-in, onboarding or the app, according to the session and its profile. */
export function SessionRouter({ sessionManager }: { sessionManager: ReadonlyStore<SessionState> }) {
  const state = useStore(sessionManager);
  switch (state.status) {
    case 'loading':
      return <Spinner />;
    case 'failed':
      throw state.error;
    case 'signed-out':
      return <Welcome />;
    case 'signed-in':
      return (
        <SessionProvider key={state.session.userId} session={state.session}>
          <CatalogueProvider>
            <ProfileRouter />
          </CatalogueProvider>
        </SessionProvider>
      );
  }
}
