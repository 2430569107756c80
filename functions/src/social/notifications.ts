import type { Comment, Follow, GameLog, Notification } from '@/entities';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Timestamp,
} from 'firebase-admin/firestore';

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

function getCreatedAt(snapshot: DocumentSnapshot): number {
  return (snapshot.get('createdAt') as Timestamp).toMillis();
}

/** Writes one notification per `source` document. Ids are reused, so one that predates `source` is replaced. */
async function createNotificationOnce(
  source: DocumentSnapshot,
  eventKey: string,
  content: NotificationContent,
): Promise<void> {
  if (content.userId === content.actorId) return;
  const db = source.ref.firestore;
  const notificationRef = getNotificationRef(db, content.kind, eventKey);
  await db.runTransaction(async (transaction) => {
    const [existing, ...tombstones] = await transaction.getAll(
      notificationRef,
      getTombstoneRef(db, content.userId),
      getTombstoneRef(db, content.actorId),
    );
    const isAlreadySent = existing?.exists && getCreatedAt(existing) >= getCreatedAt(source);
    if (isAlreadySent || tombstones.some((tombstone) => tombstone.exists)) return;
    transaction.set(notificationRef, { ...content, read: false, createdAt: FieldValue.serverTimestamp() });
  });
}

export async function notifyFollowee(db: Firestore, followId: string): Promise<void> {
  const follow = await db.collection('follows').doc(followId).get();
  if (!follow.exists) return;
  const { status, followerId, followeeId } = follow.data() as Follow;
  const kind = status === 'pending' ? 'followRequest' : 'follow';
  await createNotificationOnce(follow, followId, {
    kind,
    userId: followeeId,
    actorId: followerId,
    refId: followerId,
  });
}

export async function notifyLogOwner(db: Firestore, commentId: string): Promise<void> {
  const comment = await db.collection('comments').doc(commentId).get();
  if (!comment.exists) return;
  const { logOwnerId, userId: actorId, logId } = comment.data() as Comment;
  await createNotificationOnce(comment, commentId, {
    kind: 'comment',
    userId: logOwnerId,
    actorId,
    refId: logId,
  });
}

/** Notifies those of `addedUserIds` who are still tagged on the log. */
export async function notifyTaggedUsers(db: Firestore, logId: string, addedUserIds: string[]): Promise<void> {
  if (addedUserIds.length === 0) return;
  const log = await db.collection('gameLogs').doc(logId).get();
  if (!log.exists) return;
  const { userId: actorId, taggedUserIds } = log.data() as GameLog;
  await Promise.all(
    addedUserIds
      .filter((userId) => taggedUserIds.includes(userId))
      .map((userId) =>
        createNotificationOnce(log, `${logId}_${userId}`, { kind: 'tag', userId, actorId, refId: logId }),
      ),
  );
}
