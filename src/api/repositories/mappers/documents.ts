import { Timestamp, type DocumentSnapshot } from 'firebase/firestore';

import type { PlayerLine, User } from '@/entities';

const MICROSECONDS_PER_SECOND = 1_000_000;

/** Adds the document id and converts timestamps to epoch milliseconds. The rules enforce the shape. */
export function toEntity<Entity>(snapshot: DocumentSnapshot): Entity {
  const entity: Record<string, unknown> = { ...snapshot.data(), id: snapshot.id };
  for (const [key, value] of Object.entries(entity)) {
    if (value instanceof Timestamp) entity[key] = value.toMillis();
  }
  return entity as Entity;
}

/** Exact inverse of `Timestamp.toMillis` at Firestore's microsecond precision, as query cursors require. */
export function toFirestoreTimestamp(milliseconds: number): Timestamp {
  const microseconds = Math.round(milliseconds * 1000);
  return new Timestamp(
    Math.floor(microseconds / MICROSECONDS_PER_SECOND),
    (microseconds % MICROSECONDS_PER_SECOND) * 1000,
  );
}

export function toUser(snapshot: DocumentSnapshot): User {
  const { id, handle, displayName, favoriteTeamIds, privacy, createdAt } = toEntity<User>(snapshot);
  return { id, handle, displayName, favoriteTeamIds, privacy, createdAt };
}

export function toPlayerLines(snapshot: DocumentSnapshot): PlayerLine[] {
  const lines = snapshot.get('lines') as Omit<PlayerLine, 'gameId'>[];
  return lines.map((line) => ({ gameId: snapshot.id, ...line }));
}
