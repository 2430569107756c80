// Every Firestore query of the app. Tests check each one against firestore.indexes.json and the
// production limit on rule look-ups, neither of which applies during local development.
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import type { GameLog } from '@/entities';

import type { ChangeCursor, CommentCursor, TimelineCursor } from '../../interfaces';
import { toFirestoreTimestamp } from '../../mappers/documents';

const SEARCH_RESULT_LIMIT = 25;
const NOTIFICATION_LIMIT = 100;

/** The rules accept a query on other users' logs only if it excludes manual games. */
function buildSharedLogsQuery(db: Firestore, ...constraints: QueryConstraint[]) {
  return query(collection(db, 'gameLogs'), where('source', '==', 'provider'), ...constraints);
}

function buildTimelinePage(cursor: TimelineCursor | undefined, pageSize: number): QueryConstraint[] {
  return [
    orderBy('startAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(cursor.startAt, cursor.id)] : []),
    limit(pageSize),
  ];
}

export function buildOwnLogsQuery(db: Firestore, userId: string) {
  return query(collection(db, 'gameLogs'), where('userId', '==', userId));
}

export function buildChangedLogsQuery(
  db: Firestore,
  userId: string,
  cursor: ChangeCursor | undefined,
  pageSize: number,
) {
  return query(
    buildOwnLogsQuery(db, userId),
    orderBy('updatedAt'),
    orderBy(documentId()),
    ...(cursor ? [startAfter(toFirestoreTimestamp(cursor.updatedAt), cursor.id)] : []),
    limit(pageSize),
  );
}

export function buildTimelineQuery(
  db: Firestore,
  authorIds: readonly string[],
  cursor: TimelineCursor | undefined,
  pageSize: number,
) {
  return buildSharedLogsQuery(db, where('userId', 'in', authorIds), ...buildTimelinePage(cursor, pageSize));
}

export function buildTaggedLogsQuery(
  db: Firestore,
  userId: string,
  cursor: TimelineCursor | undefined,
  pageSize: number,
) {
  return buildSharedLogsQuery(
    db,
    where('taggedUserIds', 'array-contains', userId),
    ...buildTimelinePage(cursor, pageSize),
  );
}

export function buildGameLogsQuery(db: Firestore, gameId: string, authorIds: readonly string[]) {
  return buildSharedLogsQuery(db, where('gameId', '==', gameId), where('userId', 'in', authorIds));
}

export function buildSpecialLogsQuery(db: Firestore, userId: string) {
  return buildSharedLogsQuery(db, where('userId', '==', userId), where('isSpecial', '==', true));
}

export function buildGameListsQuery(db: Firestore, userId: string) {
  return query(collection(db, `passports/${userId}/gameLists`));
}

export function buildAccoladesQuery(db: Firestore, userId: string) {
  return query(collection(db, 'accolades'), where('userId', '==', userId), where('source', '==', 'provider'));
}

export function buildUserSearchQuery(db: Firestore, searchToken: string) {
  return query(
    collection(db, 'users'),
    where('searchTokens', 'array-contains', searchToken),
    limit(SEARCH_RESULT_LIMIT),
  );
}

export function buildFollowersQuery(db: Firestore, userId: string) {
  return query(collection(db, 'follows'), where('followeeId', '==', userId));
}

/** Log ids are reused, so comments older than `log` belong to a deleted predecessor. */
export function buildCommentsQuery(
  db: Firestore,
  log: Pick<GameLog, 'id' | 'createdAt'>,
  cursor: CommentCursor | undefined,
  pageSize: number,
) {
  return query(
    collection(db, 'comments'),
    where('logId', '==', log.id),
    where('createdAt', '>=', toFirestoreTimestamp(log.createdAt)),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(toFirestoreTimestamp(cursor.createdAt), cursor.id)] : []),
    limit(pageSize),
  );
}

export function buildNotificationsQuery(db: Firestore, userId: string) {
  return query(
    collection(db, 'notifications'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(NOTIFICATION_LIMIT),
  );
}

export function buildUnreadNotificationsQuery(db: Firestore, userId: string, pageSize: number) {
  return query(
    collection(db, 'notifications'),
    where('userId', '==', userId),
    where('read', '==', false),
    limit(pageSize),
  );
}
