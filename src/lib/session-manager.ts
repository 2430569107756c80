import type { Services } from '@/api/repositories/interfaces';

import { openAccountSession, type AccountSession } from './account-session';
import { STORAGE_PREFIX } from './account-storage';
import { createMutex } from './concurrency';
import { createStore, type ReadonlyStore } from './store';

const LAST_USER_KEY = `${STORAGE_PREFIX}last-user-id`;

export type SessionState =
  | { status: 'loading' }
  | { status: 'signed-out' }
  | { status: 'signed-in'; session: AccountSession }
  | { status: 'failed'; error: unknown };

/** Follows the auth state: opens a session on sign-in, and closes it on sign-out. */
export function startSessionManager(services: Services): ReadonlyStore<SessionState> {
  const { storage, accounts } = services;
  const store = createStore<SessionState>({ status: 'loading' });
  const runExclusive = createMutex();
  let session: AccountSession | undefined;

  async function switchUser(userId: string | null): Promise<void> {
    if (session?.userId === userId) return;
    await session?.closeSession();
    session = userId ? await openAccountSession(userId, services) : undefined;
    // This key only speeds up the next start, so a full disk must not block the sign-in.
    await Promise.allSettled([
      userId ? storage.multiSet([[LAST_USER_KEY, userId]]) : storage.multiRemove([LAST_USER_KEY]),
    ]);
    store.setState(session ? { status: 'signed-in', session } : { status: 'signed-out' });
  }

  function enqueueTask(task: () => Promise<void>): void {
    runExclusive(task).catch((error: unknown) => store.setState({ status: 'failed', error }));
  }

  // Auth reports its state only after a network request, which takes up to a minute on a stalled connection.
  enqueueTask(async () => {
    const lastUserId = (await storage.multiGet([LAST_USER_KEY]))[0]?.[1];
    if (lastUserId) await switchUser(lastUserId);
  });
  accounts.observeUserId((userId) => enqueueTask(() => switchUser(userId)));
  return store;
}
