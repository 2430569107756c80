import Bell from 'lucide-react-native/icons/bell';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/commons/badges';
import { AsyncContent, EmptyState } from '@/components/commons/states';
import { Badge } from '@/components/ui/notice';
import { ListBody } from '@/components/ui/scrolling';
import { Text } from '@/components/ui/text';
import { useUserById } from '@/context/user-queries';
import type { Notification } from '@/entities';
import { formatElapsedTime } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';

import { useNotificationFeed } from '../hooks/use-notification-feed';

const MESSAGES: Record<Notification['kind'], string> = {
  follow: 'started following you',
  followRequest: 'asked to follow you',
  comment: 'commented on your log',
  tag: 'tagged you at a game',
};

function NotificationRow({
  notification,
  now,
  onPress,
}: {
  notification: Notification;
  now: number;
  onPress(): void;
}) {
  const { data: actor } = useUserById(notification.actorId);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-line py-3 active:opacity-60"
    >
      {actor ? <Avatar user={actor} /> : <View className="h-10 w-10 rounded-full bg-line" />}
      <View className="flex-1">
        <Text>
          <Text variant="emphasis">{actor?.displayName ?? 'A fan'}</Text> {MESSAGES[notification.kind]}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption">{formatElapsedTime(notification.createdAt, now)}</Text>
          {!notification.read && <Badge tone="success" label="New" />}
        </View>
      </View>
    </Pressable>
  );
}

export function NotificationList({ onOpen }: { onOpen(notification: Notification): void }) {
  const now = useNow();
  return (
    <AsyncContent result={useNotificationFeed()}>
      {(notifications) => (
        <ListBody
          data={notifications}
          renderItem={({ item }) => (
            <NotificationRow notification={item} now={now} onPress={() => onOpen(item)} />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={Bell}
              title="Nothing yet"
              hint="New followers, comments and tags show up here."
            />
          }
        />
      )}
    </AsyncContent>
  );
}
