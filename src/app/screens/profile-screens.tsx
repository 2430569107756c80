import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { CardsSkeleton } from '@/components/commons/loading';
import { LogCard } from '@/components/commons/log-card';
import { AsyncContent, EmptyState } from '@/components/commons/states';
import { Button, IconButton } from '@/components/ui/button';
import { LinkRow } from '@/components/ui/rows';
import { ListBody, ScrollBody } from '@/components/ui/scrolling';
import { SectionHeading } from '@/components/ui/section';
import { useCurrentUser, useOwnLogs } from '@/context/session-context';
import type { PassportCounts, User } from '@/entities';
import { usePassport } from '@/features/passport';
import {
  ConnectionRows,
  DeletedUserState,
  FollowButton,
  PrivateUserState,
  UserSummary,
  useVisibleProfile,
} from '@/features/people';
import { UserLogList } from '@/features/timeline';

import type { ScreenProps } from '../navigation/routes';
import { useLinks } from '../navigation/use-links';
import { useRefreshOnFocus } from '../navigation/use-refresh-on-focus';
import { ScreenFrame, StackFrame } from '../screen-frame';

export function ProfileTab() {
  const user = useCurrentUser();
  const { pushScreen, openLog, openTab, getPassportLinks } = useLinks();
  const logs = useDeferredValue(useOwnLogs().logs);
  const passport = usePassport({ userId: user.id });
  useRefreshOnFocus();

  const header = (
    <View className="gap-3">
      <UserSummary
        user={user}
        counts={passport.data?.allTime.counts}
        onOpenList={getPassportLinks({ userId: user.id }).openList}
      >
        <Button
          variant="outline"
          label="Edit profile"
          onPress={() => pushScreen('EditProfile')}
          className="grow"
        />
        <Button
          variant="outline"
          label="Find people"
          onPress={() => pushScreen('FindPeople')}
          className="grow"
        />
      </UserSummary>
      <View className="pb-2">
        <ConnectionRows onOpen={(kind) => pushScreen('Connections', { kind })} />
        <LinkRow title="Tagged games" onPress={() => pushScreen('TaggedLogs')} />
      </View>
      <SectionHeading title="Your logs" />
    </View>
  );
  const renderEmptyState = () => (
    <EmptyState icon={Ticket} title="No games logged yet">
      <Button label="Log a game" onPress={() => openTab('Log')} />
    </EmptyState>
  );

  return (
    <ScreenFrame
      isTab
      title="Profile"
      actions={<IconButton icon={Settings} label="Settings" onPress={() => pushScreen('Settings')} />}
    >
      <ListBody
        isSpaced
        data={logs}
        keyExtractor={({ log }) => log.id}
        initialNumToRender={2}
        renderItem={({ item }) => <LogCard logged={item} onOpenLog={openLog} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <AsyncContent result={passport} placeholder={<CardsSkeleton />}>
            {renderEmptyState}
          </AsyncContent>
        }
      />
    </ScreenFrame>
  );
}

function OtherProfile({ user, counts }: { user: User; counts: PassportCounts | null }) {
  const { pushScreen, openLog, getPassportLinks } = useLinks();
  const isOwn = useCurrentUser().id === user.id;
  const summary = (
    <UserSummary user={user} counts={counts} onOpenList={getPassportLinks({ userId: user.id }).openList}>
      {!isOwn && <FollowButton user={user} />}
      {counts && (
        <Button
          variant="outline"
          label="View passport"
          onPress={() => pushScreen('UserPassport', { userId: user.id })}
          className="grow"
        />
      )}
    </UserSummary>
  );

  if (counts) return <UserLogList userId={user.id} header={summary} onOpenLog={openLog} />;
  return (
    <ScrollBody>
      {summary}
      <PrivateUserState user={user} />
    </ScrollBody>
  );
}

export function UserScreen({ route }: ScreenProps<'User'>) {
  return (
    <StackFrame title="Profile">
      <AsyncContent result={useVisibleProfile(route.params.userId)}>
        {(profile) => (profile ? <OtherProfile {...profile} /> : <DeletedUserState />)}
      </AsyncContent>
    </StackFrame>
  );
}
