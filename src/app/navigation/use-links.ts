import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useSession } from '@/context/session-context';
import type { ManualGameDefaults } from '@/features/logs';
import type { PassportLinks, PassportScope } from '@/features/passport';

import type { StackParams, TabParams } from './routes';

/** Returns stable callbacks for the destinations that several screens share. */
export function useLinks() {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const session = useSession();

  return useMemo(() => {
    /** Ignores the second tap of a double tap, which would push the screen twice. */
    const pushScreen: typeof navigation.push = (...args) => {
      if (navigation.isFocused()) navigation.push(...args);
    };
    const openTab = (screen: keyof TabParams) => navigation.navigate('Home', { screen }, { pop: true });
    const openLog = (logId: string) => pushScreen('LogDetail', { logId });

    return {
      pushScreen,
      openTab,
      openLog,
      editLog: (gameId: string) => pushScreen('LogForm', { gameId }),
      openManualEntry: (defaults?: ManualGameDefaults) => pushScreen('ManualEntry', defaults),
      openUser: (userId: string) =>
        userId === session.userId ? openTab('Profile') : pushScreen('User', { userId }),
      getPassportLinks: (scope: PassportScope): PassportLinks => ({
        openList: (countKey) => pushScreen('PassportList', { ...scope, countKey }),
        openSubject: (kind, id) => pushScreen('PassportSubject', { ...scope, kind, id }),
        openLog,
        ...(scope.userId === session.userId && {
          logGame: () => openTab('Log'),
          logAtVenue: (id) => pushScreen('Season', { kind: 'venue', id }),
        }),
      }),
    };
  }, [navigation, session.userId]);
}
