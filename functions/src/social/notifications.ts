import type { Comment, Follow, GameLog, Notification } from '@/entities';
import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import { getTombstoneRef } from '../account/tombstone';

type NotificationContent = Pick<Notification, 'userId' | 'actorId' | 'kind' | 'refId'>;

/** `eventKey` identifies the cause, so that a repeated event maps to the same document. */
export function getNotificationRef(
  db: Firestore,
  kind: Notification['kind'],
  eventKey: string,
): DocumentReference {
  return db.collection('notifications').doc(`${kind}_${eventKey}`);
}

async function createNotificationOnce(
  db: Firestore,
  eventKey: string,
  content: NotificationContent,
): Promise<void> {
  if (content.userId === content.actorId) return;
  const notificationRef = getNotificationRef(db, content.kind, eventKey);
  await db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      notificationRef,
      getTombstoneRef(db, content.userId),
      getTombstoneRef(db, content.actorId),
    );
    if (snapshots.some((snapshot) => snapshot.exists)) return;
    transaction.create(notificationRef, { ...content, read: false, createdAt: FieldValue.serverTimestamp() });
  });
}

export async function notifyFollowee(db: Firestore, followId: string): Promise<void> {
  const follow = (await db.collection('follows').doc(followId).get()).data() as Follow | undefined;
  if (!follow) return;
  await createNotificationOnce(db, followId, {
    kind: follow.status === 'pending' ? 'followRequest' : 'follow',
    userId: follow.followeeId,
    actorId: follow.followerId,
    refId: follow.followerId,
  });
}

export async function notifyLogOwner(db: Firestore, commentId: string): Promise<void> {
  const comment = (await db.collection('comments').doc(commentId).get()).data() as Comment | undefined;
  if (!comment) return;
  await createNotificationOnce(db, commentId, {
    kind: 'comment',
    userId: comment.logOwnerId,
    actorId: comment.userId,
    refId: comment.logId,
  });
}

/** Notifies those of `addedUserIds` who are still tagged on the log. */
export async function notifyTaggedUsers(db: Firestore, logId: string, addedUserIds: string[]): Promise<void> {
  if (addedUserIds.length === 0) return;
  const log = (await db.collection('gameLogs').doc(logId).get()).data() as GameLog | undefined;
  if (!log) return;
  await Promise.all(
    addedUserIds
      .filter((userId) => log.taggedUserIds.includes(userId))
      .map((userId) =>
        createNotificationOnce(db, `${logId}_${userId}`, {
          kind: 'tag',
          userId,
          actorId: log.userId,
          refId: logId,
        }),
      ),
  );
}
