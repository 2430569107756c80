import { doc, serverTimestamp, type Transaction } from 'firebase/firestore';

import {
  createSearchTokens,
  handleSchema,
  indexById,
  isDefined,
  toSearchToken,
  type ProfileValues,
  type User,
} from '@/entities';

import type { FirebaseClient } from './firebase-client';
import { buildUserSearchQuery } from './queries';
import { retryOnConflict } from './retry-on-conflict';
import { ServiceError, type ProfileRepository } from '../../interfaces';
import { toUser } from '../../mappers/documents';

/** The prefix avoids Firestore's reserved `__name__` id pattern, which is a valid handle. */
function getHandleId(handle: string): string {
  return `@${handle}`;
}

export function createProfileRepository({
  db,
  readDocument,
  runQuery,
  commitTransaction,
}: FirebaseClient): ProfileRepository {
  async function getUser(userId: string): Promise<User | null> {
    const snapshot = await readDocument('users', userId);
    return snapshot.exists() ? toUser(snapshot) : null;
  }

  async function findUserByHandle(text: string): Promise<User | null> {
    const { data: handle } = handleSchema.safeParse(text);
    if (!handle) return null;
    const snapshot = await readDocument('handles', getHandleId(handle));
    return snapshot.exists() ? getUser(snapshot.get('userId') as string) : null;
  }

  async function writeProfile(
    transaction: Transaction,
    userId: string,
    values: ProfileValues,
  ): Promise<User> {
    const [stored, handle] = await Promise.all([
      transaction.get(doc(db, 'users', userId)),
      transaction.get(doc(db, 'handles', getHandleId(values.handle))),
    ]);
    if (handle.exists() && handle.get('userId') !== userId) {
      throw new ServiceError('handle-taken', `Handle "${values.handle}" belongs to another user`);
    }

    const previous = stored.exists() ? toUser(stored) : undefined;
    if (previous?.handle !== values.handle) {
      transaction.set(handle.ref, { userId });
      if (previous) transaction.delete(doc(db, 'handles', getHandleId(previous.handle)));
    }
    if (!previous) transaction.set(doc(db, 'following', userId), { ids: [] });
    transaction.set(stored.ref, {
      ...values,
      searchTokens: createSearchTokens(values),
      createdAt: stored.get('createdAt') ?? serverTimestamp(),
    });
    return { ...values, id: userId, createdAt: previous?.createdAt ?? Date.now() };
  }

  return {
    getUser,
    async searchUsers(text) {
      const token = toSearchToken(text);
      const [exactMatch, prefixMatches] = await Promise.all([
        findUserByHandle(text),
        token ? runQuery(buildUserSearchQuery(db, token), toUser) : [],
      ]);
      return [...indexById([exactMatch, ...prefixMatches].filter(isDefined)).values()];
    },
    saveProfile: (userId, values) =>
      retryOnConflict(() => commitTransaction((transaction) => writeProfile(transaction, userId, values))),
  };
}
