import type { ChangeCursor, Services } from '@/api/repositories/interfaces';
import { indexById, type LoggedGame } from '@/entities';

import type { AccountStorage } from '../account-storage';
import { createStore } from '../store';

const CACHE_NAME = 'logs';
const PAGE_SIZE = 200;

export interface ReplicaState {
  logsByGameId: ReadonlyMap<string, LoggedGame>;
  cursor?: ChangeCursor;
  /** True once a pull has reached the end of the user's logs. */
  isComplete: boolean;
}

type CachedReplica = Omit<ReplicaState, 'logsByGameId'> & { logs: LoggedGame[] };

export type LogReplica = ReturnType<typeof createLogReplica>;

/** The device's copy of the logs that the server holds, with their games. */
export function createLogReplica(
  userId: string,
  storage: AccountStorage,
  { ownLogs, catalogue }: Pick<Services, 'ownLogs' | 'catalogue'>,
) {
  const store = createStore<ReplicaState>({ logsByGameId: new Map(), isComplete: false });

  async function updateState(update: Partial<ReplicaState>): Promise<void> {
    store.setState({ ...store.getState(), ...update });
    const { logsByGameId, ...metadata } = store.getState();
    const cached: CachedReplica = { ...metadata, logs: [...logsByGameId.values()] };
    await storage.writeCache(CACHE_NAME, JSON.stringify(cached));
  }

  /** Merges every log after `startCursor`, saving after each page. Returns the game ids that it listed. */
  async function pullPages(startCursor: ChangeCursor | undefined): Promise<Set<string>> {
    const listedGameIds = new Set<string>();
    for (let cursor = startCursor; ;) {
      const page = await ownLogs.listChangedLogs(userId, cursor, PAGE_SIZE);
      const lastLog = page.at(-1);
      if (!lastLog) return listedGameIds;

      const logsByGameId = new Map(store.getState().logsByGameId);
      const changedLogs = page.filter((log) => logsByGameId.get(log.gameId)?.log.updatedAt !== log.updatedAt);
      const gamesById = indexById(await catalogue.getGames(changedLogs.map((log) => log.gameId)));
      for (const log of page) {
        listedGameIds.add(log.gameId);
        const game = gamesById.get(log.gameId);
        if (game) logsByGameId.set(log.gameId, { log, game });
      }
      cursor = { updatedAt: lastLog.updatedAt, id: lastLog.id };
      await updateState({ logsByGameId, cursor });
      if (page.length < PAGE_SIZE) return listedGameIds;
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async loadCache(): Promise<void> {
      const json = await storage.readCache(CACHE_NAME);
      if (!json) return;
      const { logs, ...metadata } = JSON.parse(json) as CachedReplica;
      store.setState({ ...metadata, logsByGameId: new Map(logs.map((logged) => [logged.game.id, logged])) });
    },

    /** Costs one query and one count if nothing has changed. */
    async pullChanges(): Promise<void> {
      await pullPages(store.getState().cursor);
      // The change query cannot report deletions by another device, but the count reveals them.
      if ((await ownLogs.countLogs(userId)) !== store.getState().logsByGameId.size) {
        const storedGameIds = await pullPages(undefined);
        const remainingLogs = [...store.getState().logsByGameId].filter(([gameId]) =>
          storedGameIds.has(gameId),
        );
        await updateState({ logsByGameId: new Map(remainingLogs) });
      }
      if (!store.getState().isComplete) await updateState({ isComplete: true });
    },

    /** Records writes that the server has acknowledged. Undefined removes a log. */
    async applyWrites(writes: [gameId: string, logged: LoggedGame | undefined][]): Promise<void> {
      if (writes.length === 0) return;
      const logsByGameId = new Map(store.getState().logsByGameId);
      for (const [gameId, logged] of writes) {
        if (logged) logsByGameId.set(gameId, logged);
        else logsByGameId.delete(gameId);
      }
      await updateState({ logsByGameId });
    },
  };
}
