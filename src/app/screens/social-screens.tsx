import Bell from 'lucide-react-native/icons/bell';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';

import { IconButton } from '@/components/ui/button';
import type { Notification } from '@/entities';
import { NotificationList, useHasUnreadNotifications } from '@/features/notifications';
import { ConnectionLists, PeopleSearch } from '@/features/people';
import { FeedList, TaggedLogList } from '@/features/timeline';

import type { ScreenProps } from '../navigation/routes';
import { useLinks } from '../navigation/use-links';
import { useRefreshOnFocus } from '../navigation/use-refresh-on-focus';
import { ScreenFrame, StackFrame } from '../screen-frame';

export function FeedTab() {
  const { pushScreen, openLog, openUser, openTab } = useLinks();
  const hasUnread = useHasUnreadNotifications();
  useRefreshOnFocus();

  const actions = (
    <>
      <IconButton icon={UserRoundSearch} label="Search for people" onPress={() => pushScreen('FindPeople')} />
      <IconButton
        icon={Bell}
        label={hasUnread ? 'Notifications, unread' : 'Notifications'}
        hasBadge={hasUnread}
        onPress={() => pushScreen('Notifications')}
      />
    </>
  );
  return (
    <ScreenFrame isTab title="Feed" actions={actions}>
      <FeedList
        onOpenLog={openLog}
        onOpenUser={openUser}
        onFindPeople={() => pushScreen('FindPeople')}
        onLogGame={() => openTab('Log')}
      />
    </ScreenFrame>
  );
}

export function FindPeopleScreen() {
  return (
    <StackFrame title="Find people">
      <PeopleSearch onOpenUser={useLinks().openUser} />
    </StackFrame>
  );
}

export function ConnectionsScreen({ route, navigation }: ScreenProps<'Connections'>) {
  const { pushScreen, openUser } = useLinks();
  return (
    <StackFrame title="Friends">
      <ConnectionLists
        kind={route.params.kind}
        onChangeKind={(kind) => navigation.setParams({ kind })}
        onOpenUser={openUser}
        onFindPeople={() => pushScreen('FindPeople')}
      />
    </StackFrame>
  );
}

export function TaggedLogsScreen() {
  const { openLog, openUser } = useLinks();
  return (
    <StackFrame title="Tagged games">
      <TaggedLogList onOpenLog={openLog} onOpenUser={openUser} />
    </StackFrame>
  );
}

export function NotificationListScreen() {
  const { pushScreen, openLog, openUser } = useLinks();

  function openTarget({ kind, refId }: Notification): void {
    if (kind === 'followRequest') pushScreen('Connections', { kind: 'requests' });
    else if (kind === 'follow') openUser(refId);
    else openLog(refId);
  }

  return (
    <StackFrame title="Notifications">
      <NotificationList onOpen={openTarget} />
    </StackFrame>
  );
}
