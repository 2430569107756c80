import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AsyncContent, EmptyState, InlineAsyncContent } from '@/components/commons/states';
import { UserRow } from '@/components/commons/user-row';
import { Button, IconButton } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chips';
import { LinkRow } from '@/components/ui/rows';
import { ListBody } from '@/components/ui/scrolling';
import { useFeedback } from '@/context/feedback-context';
import { useFolloweeIds, useUserById } from '@/context/user-queries';
import type { User } from '@/entities';

import { useFollowerDecision, useFollowerIds } from '../hooks/use-follows';

const CONNECTION_KINDS = [
  { value: 'followers', label: 'Followers', emptyTitle: 'No followers yet' },
  { value: 'following', label: 'Following', emptyTitle: "You aren't following anyone yet" },
  { value: 'requests', label: 'Requests', emptyTitle: 'No follow requests' },
] as const;

export type ConnectionKind = (typeof CONNECTION_KINDS)[number]['value'];

function useConnections() {
  const followers = useFollowerIds();
  const { error, refetch } = followers;
  return {
    following: useFolloweeIds(),
    followers: { data: followers.data?.acceptedIds, error, refetch },
    requests: { data: followers.data?.pendingIds, error, refetch },
  };
}

function FollowerActions({ user, isRequest }: { user: User; isRequest: boolean }) {
  const decision = useFollowerDecision(user.id);
  const { requestConfirmation } = useFeedback();

  async function confirmRemoval(): Promise<void> {
    const message = `${user.displayName} will stop following you. They won't be notified.`;
    if (
      await requestConfirmation({ title: 'Remove this follower?', message, confirmLabel: 'Remove follower' })
    ) {
      decision.mutate('remove');
    }
  }

  if (decision.isPending) return <ActivityIndicator accessibilityLabel="Saving" className="w-11" />;
  if (!isRequest) {
    return (
      <Button
        variant="link"
        label="Remove"
        accessibilityLabel={`Remove ${user.displayName}`}
        onPress={confirmRemoval}
      />
    );
  }
  return (
    <>
      <IconButton
        icon={Check}
        color="success"
        label={`Approve ${user.displayName}`}
        onPress={() => decision.mutate('approve')}
      />
      <IconButton
        icon={X}
        color="muted"
        label={`Decline ${user.displayName}`}
        onPress={() => decision.mutate('remove')}
      />
    </>
  );
}

function ConnectionRow({
  userId,
  renderActions,
  onOpenUser,
}: {
  userId: string;
  renderActions(user: User): ReactNode;
  onOpenUser(userId: string): void;
}) {
  return (
    <View className="min-h-14 justify-center">
      <InlineAsyncContent result={useUserById(userId)} subject="This fan">
        {(user) => user && <UserRow user={user} actions={renderActions(user)} onOpenUser={onOpenUser} />}
      </InlineAsyncContent>
    </View>
  );
}

interface ConnectionListsProps {
  kind: ConnectionKind;
  onChangeKind(kind: ConnectionKind): void;
  onOpenUser(userId: string): void;
  onFindPeople(): void;
}

export function ConnectionLists({ kind, onChangeKind, onOpenUser, onFindPeople }: ConnectionListsProps) {
  const result = useConnections()[kind];
  const renderActions = (user: User) =>
    kind !== 'following' && <FollowerActions user={user} isRequest={kind === 'requests'} />;
  return (
    <>
      <View className="px-4 pt-2">
        <ChipGroup<ConnectionKind>
          label="List"
          options={CONNECTION_KINDS}
          value={kind}
          onChange={onChangeKind}
        />
      </View>
      <AsyncContent result={result}>
        {(userIds) => (
          <ListBody
            data={userIds}
            keyExtractor={(userId) => userId}
            renderItem={({ item }) => (
              <ConnectionRow userId={item} renderActions={renderActions} onOpenUser={onOpenUser} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={Users}
                title={CONNECTION_KINDS.find(({ value }) => value === kind)?.emptyTitle ?? ''}
              >
                <Button variant="outline" label="Find people" onPress={onFindPeople} />
              </EmptyState>
            }
          />
        )}
      </AsyncContent>
    </>
  );
}

/** Links to the user's connections, with their counts. Requests are listed only if there are any. */
export function ConnectionRows({ onOpen }: { onOpen(kind: ConnectionKind): void }) {
  const connections = useConnections();
  return CONNECTION_KINDS.map(({ value, label }) => {
    const count = connections[value].data?.length;
    if (value === 'requests' && !count) return null;
    return <LinkRow key={value} title={label} value={count?.toString()} onPress={() => onOpen(value)} />;
  });
}
