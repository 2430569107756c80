import type { Services } from '@/api/repositories/interfaces';

import { createAccountStorage } from './account-storage';
import { openBoxScoreStore } from './box-scores/box-score-store';
import { openLogStore } from './logs/log-store';
import { openQueryCache } from './query-cache';

export type AccountSession = Awaited<ReturnType<typeof openAccountSession>>;

/** Loads everything that the device holds for `userId`. Makes no network request. */
export async function openAccountSession(userId: string, services: Services) {
  const storage = createAccountStorage(services.storage, userId);
  const [queryClient, logStore] = await Promise.all([
    openQueryCache(storage),
    openLogStore(userId, storage, services),
  ]);
  const boxScoreStore = await openBoxScoreStore(storage, services.catalogue, logStore.state);
  logStore.state.subscribe(boxScoreStore.syncBoxScores);

  /** The scan cache is a location history, so it must not outlast the permission that produced it. */
  async function removeScanCacheIfDenied(): Promise<void> {
    if (!(await services.scanCache.listFiles()).includes(userId)) return;
    const access = await services.cameraRoll.getAccess();
    if (access !== 'granted' && access !== 'limited') await services.scanCache.removeFile(userId);
  }

  return {
    userId,
    storage,
    queryClient,
    logStore,
    boxScoreStore,

    async syncData(): Promise<void> {
      await Promise.allSettled([logStore.syncLogs(), removeScanCacheIfDenied()]);
      await boxScoreStore.syncBoxScores();
    },

    /** Stops syncing and removes all cached data. Queued logs and dismissed suggestions stay for the next sign-in. */
    async closeSession(): Promise<void> {
      void logStore.pauseSync();
      await Promise.all([storage.closeCache(), services.scanCache.removeFile(userId)]);
    },
  };
}
