import { createEmptyEntry, type OutboxEntry } from './outbox-entry';
import type { AccountStorage } from '../account-storage';
import { createMutex } from '../concurrency';
import { createStore } from '../store';

const TABLE = 'outbox';

export type OutboxEntries = ReadonlyMap<string, OutboxEntry>;
export type Outbox = ReturnType<typeof createOutbox>;

/** A durable queue with one entry per game id. A change is visible only after it has been stored. */
export function createOutbox(storage: AccountStorage) {
  const store = createStore<OutboxEntries>(new Map());
  const runExclusive = createMutex();
  let isPaused = false;

  /** Applies the changes that `getChanges` derives from the current entries. Undefined removes an entry. */
  function updateEntries(
    getChanges: (entries: OutboxEntries) => [gameId: string, entry: OutboxEntry | undefined][],
  ): Promise<void> {
    return runExclusive(async () => {
      if (isPaused) throw new Error('The outbox is paused');
      const changes = getChanges(store.getState());
      if (changes.length === 0) return;
      const writes = changes.flatMap(([gameId, entry]) => (entry ? [[gameId, entry] as const] : []));
      const removedIds = changes.flatMap(([gameId, entry]) => (entry ? [] : gameId));
      await storage.writeRecords(TABLE, writes);
      await storage.removeRecords(TABLE, removedIds);
      const entries = new Map([...store.getState(), ...writes]);
      for (const gameId of removedIds) entries.delete(gameId);
      store.setState(entries);
    });
  }

  return {
    getEntries: store.getState,
    subscribe: store.subscribe,
    updateEntries,
    isPaused: () => isPaused,

    setIsPaused(value: boolean): void {
      isPaused = value;
    },

    /** Returns the entries that background work may act on, which is none while paused. */
    listActiveEntries: (): OutboxEntry[] => (isPaused ? [] : [...store.getState().values()]),

    /** Has no effect if `gameId` has no entry. */
    updateEntry: (gameId: string, getNextEntry: (entry: OutboxEntry) => OutboxEntry): Promise<void> =>
      updateEntries((entries) => {
        const entry = entries.get(gameId);
        return entry ? [[gameId, getNextEntry(entry)]] : [];
      }),

    /** A field that is missing from a stored entry gets its empty value. */
    loadEntries: (): Promise<void> =>
      runExclusive(async () => {
        const records = await storage.listRecords<OutboxEntry>(TABLE);
        const entries = records.map((record) => ({ ...createEmptyEntry(record.game), ...record }));
        store.setState(new Map(entries.map((entry) => [entry.game.id, entry])));
      }),
  };
}
