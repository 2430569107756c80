import type { ChangeCursor, Services } from '@/api/repositories/interfaces';
import { indexById, type LoggedGame } from '@/entities';

import type { AccountStorage } from '../account-storage';
import { createAdaptiveBatchRunner } from '../adaptive-batch';
import { createStore } from '../store';
import { decodeLogs, encodeLogs, type EncodedLogs } from './log-codec';

const CACHE_NAME = 'logs';
const MAX_PAGE_SIZE = 200;

export interface ReplicaState {
  logsByGameId: ReadonlyMap<string, LoggedGame>;
  cursor?: ChangeCursor;
  /** True once a pull has reached the end of the user's logs. */
  isComplete: boolean;
}

type CachedReplica = Omit<ReplicaState, 'logsByGameId'> & { logs: EncodedLogs };

export type LogReplica = ReturnType<typeof createLogReplica>;

/** The device's copy of the logs that the server holds, with their games. */
export function createLogReplica(
  userId: string,
  storage: AccountStorage,
  { ownLogs, catalogue }: Pick<Services, 'ownLogs' | 'catalogue'>,
) {
  const store = createStore<ReplicaState>({ logsByGameId: new Map(), isComplete: false });

  const runBatch = createAdaptiveBatchRunner(MAX_PAGE_SIZE);

  async function updateState(update: Partial<ReplicaState>): Promise<void> {
    store.setState({ ...store.getState(), ...update });
    const { logsByGameId, ...metadata } = store.getState();
    const cached: CachedReplica = { ...metadata, logs: encodeLogs([...logsByGameId.values()]) };
    await storage.writeCache(CACHE_NAME, JSON.stringify(cached));
  }

  /** Merges and saves one page of logs after `cursor`. */
  async function pullPage(cursor: ChangeCursor | undefined, pageSize: number) {
    const page = await ownLogs.listChangedLogs(userId, cursor, pageSize);
    const lastLog = page.at(-1);
    if (lastLog) {
      const changedLogs = page.filter(
        (log) => store.getState().logsByGameId.get(log.gameId)?.log.updatedAt !== log.updatedAt,
      );
      const gamesById = indexById(await catalogue.getGames(changedLogs.map((log) => log.gameId)));
      const logsByGameId = new Map(store.getState().logsByGameId);
      for (const log of changedLogs) {
        const game = gamesById.get(log.gameId);
        if (game) logsByGameId.set(log.gameId, { log, game });
      }
      await updateState({ logsByGameId, cursor: { updatedAt: lastLog.updatedAt, id: lastLog.id } });
    }
    return { gameIds: page.map((log) => log.gameId), nextCursor: page[pageSize - 1] };
  }

  /** Merges every log after `startCursor`. Returns the game ids that it listed. */
  async function pullPages(startCursor: ChangeCursor | undefined): Promise<Set<string>> {
    const listedGameIds: string[] = [];
    let cursor = startCursor;
    do {
      const { gameIds, nextCursor } = await runBatch((pageSize) => pullPage(cursor, pageSize));
      listedGameIds.push(...gameIds);
      cursor = nextCursor;
    } while (cursor);
    return new Set(listedGameIds);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async loadCache(): Promise<void> {
      const json = await storage.readCache(CACHE_NAME);
      if (!json) return;
      const { logs, ...metadata } = JSON.parse(json) as CachedReplica;
      store.setState({
        ...metadata,
        logsByGameId: new Map(decodeLogs(userId, logs).map((logged) => [logged.game.id, logged])),
      });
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
