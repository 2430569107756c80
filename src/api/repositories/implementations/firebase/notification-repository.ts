import { doc, onSnapshot } from 'firebase/firestore';

import type { Notification } from '@/entities';

import type { FirebaseClient } from './firebase-client';
import { buildNotificationsQuery, buildUnreadNotificationsQuery } from './queries';
import type { NotificationRepository } from '../../interfaces';
import { toEntity } from '../../mappers/documents';
import { toServiceError } from '../../mappers/errors';

/** Each write costs one rule look-up, and a transaction may use 20. */
const UPDATE_BATCH_SIZE = 15;

export function createNotificationRepository({
  db,
  runQuery,
  commitTransaction,
}: FirebaseClient): NotificationRepository {
  return {
    observeNotifications: (userId, listener, handleError) =>
      onSnapshot(
        buildNotificationsQuery(db, userId),
        { includeMetadataChanges: true },
        (snapshot) => {
          // While offline, the SDK emits an empty snapshot from its cache.
          if (!snapshot.metadata.fromCache) listener(snapshot.docs.map(toEntity<Notification>));
        },
        (error) => handleError(toServiceError(error)),
      ),
    observeHasUnread: (userId, listener) =>
      onSnapshot(
        buildUnreadNotificationsQuery(db, userId, 1),
        (snapshot) => listener(!snapshot.empty),
        () => listener(false),
      ),
    async markAllAsRead(userId) {
      for (;;) {
        const unread = await runQuery<Notification>(
          buildUnreadNotificationsQuery(db, userId, UPDATE_BATCH_SIZE),
        );
        await commitTransaction(async (transaction) => {
          for (const { id } of unread) transaction.update(doc(db, 'notifications', id), { read: true });
        });
        if (unread.length < UPDATE_BATCH_SIZE) return;
      }
    },
  };
}
