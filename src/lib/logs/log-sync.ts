import { coalesceRuns } from '../concurrency';
import { createStore, type ReadonlyStore } from '../store';
import { encodeEntryPhotos, type EncodingContext } from './encode-entry-photos';
import { flushOutbox, type FlushContext } from './flush-outbox';

interface SyncContext extends FlushContext, EncodingContext {
  pruneStagedFiles(): Promise<void>;
}

/** Runs the outbox's background work. Encoding and network requests do not wait for each other. */
export function createLogSync(context: SyncContext) {
  const { outbox, replica, connectivity, pruneStagedFiles } = context;
  const syncError = createStore<unknown>(undefined);
  let encodingError: unknown;
  const listEntriesToEncode = () =>
    outbox.listActiveEntries().filter((entry) => entry.unencodedPhotos.length > 0);

  const syncWithServer = coalesceRuns(async () => {
    if (outbox.isPaused()) return;
    try {
      const flushError = await flushOutbox(context);
      await pruneStagedFiles();
      if (!flushError || connectivity.isOnline()) await replica.pullChanges();
      syncError.setState(flushError ?? encodingError);
    } catch (error) {
      syncError.setState(error);
    }
  });

  const encodePhotos = coalesceRuns(async () => {
    encodingError = undefined;
    for (const [index, { game }] of listEntriesToEncode().entries()) {
      // Sends the previous entry.
      if (index > 0) void syncWithServer();
      try {
        await encodeEntryPhotos(context, game.id);
      } catch (error) {
        encodingError = error;
      }
    }
  });

  /** Encodes and sends queued changes, then pulls the server's. Never rejects; see `syncError`. */
  async function syncLogs(): Promise<void> {
    if (listEntriesToEncode().length > 0) {
      void syncWithServer();
      await encodePhotos();
    } else encodingError = undefined;
    await syncWithServer();
  }

  return {
    /** The error of the last sync, or undefined if it succeeded. */
    syncError: syncError as ReadonlyStore<unknown>,
    syncLogs,

    /** Starts no more work and makes the outbox read-only. Resolves once the running steps have ended. */
    async pauseSync(): Promise<void> {
      outbox.setIsPaused(true);
      await Promise.all([encodePhotos(), syncWithServer()]);
    },

    resumeSync(): void {
      outbox.setIsPaused(false);
      void syncLogs();
    },
  };
}
