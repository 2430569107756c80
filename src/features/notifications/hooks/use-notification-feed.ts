import { useEffect, useReducer, useState } from 'react';

import { ServiceError } from '@/api/repositories/interfaces';
import type { AsyncResult } from '@/components/commons/states';
import { useIsOnline, useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import { SECOND_MS, type Notification } from '@/entities';

const FIRST_SNAPSHOT_TIMEOUT_MS = 4.5 * SECOND_MS;
const NO_SNAPSHOT_ERROR = new ServiceError('offline', 'No notification snapshot was received');

export function useHasUnreadNotifications(): boolean {
  const { notifications } = useServices();
  const { userId } = useSession();
  const [hasUnread, setHasUnread] = useState(false);
  useEffect(() => notifications.observeHasUnread(userId, setHasUnread), [notifications, userId]);
  return hasUnread;
}

/** Lists notifications live and marks them as read. They stay unread in the result until the caller unmounts. */
export function useNotificationFeed(): AsyncResult<Notification[]> {
  const { notifications } = useServices();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const [attemptNumber, refetch] = useReducer((number: number) => number + 1, 0);
  const [data, setData] = useState<Notification[]>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    const unreadIds = new Set<string>();
    function handleSnapshot(items: Notification[]): void {
      const newItems = items.filter(({ id, read }) => !read && !unreadIds.has(id));
      for (const { id } of newItems) unreadIds.add(id);
      setData(items.map((item) => ({ ...item, read: !unreadIds.has(item.id) })));
      // After a failure they stay unread on the server, and the next visit marks them.
      if (newItems.length > 0) void Promise.allSettled([notifications.markAllAsRead(userId)]);
    }

    const unsubscribe = notifications.observeNotifications(userId, handleSnapshot, setError);
    const timer = setTimeout(
      () => setError((current: unknown) => current ?? NO_SNAPSHOT_ERROR),
      FIRST_SNAPSHOT_TIMEOUT_MS,
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [notifications, userId, attemptNumber]);

  return { data, error: isOnline ? error : NO_SNAPSHOT_ERROR, refetch };
}
