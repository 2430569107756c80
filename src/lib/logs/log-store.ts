import type { Services } from '@/api/repositories/interfaces';
import {
  compareGames,
  createDefaultLogContent,
  removeDuplicates,
  type Game,
  type LogContent,
  type LoggedGame,
  type Photo,
} from '@/entities';

import type { AccountStorage } from '../account-storage';
import { coalesceRuns, createMutex } from '../concurrency';
import { createStore, type ReadonlyStore } from '../store';
import { flushOutbox, toLocalLog } from './flush-outbox';
import { createLogReplica, type ReplicaState } from './log-replica';
import { createOutbox, type OutboxEntries, type OutboxEntry } from './outbox';
import { createPhotoFiles, type PhotoFailure, type PhotoSource } from './photo-files';

export interface OwnLog extends LoggedGame {
  isPending?: boolean;
}

export interface OwnLogsState {
  /** The server's logs with queued changes applied, newest game first. */
  logs: OwnLog[];
  logsByGameId: ReadonlyMap<string, OwnLog>;
  /** Changes that the server refused. They are not applied to `logs`. */
  rejectedByGameId: OutboxEntries;
  unsyncedCount: number;
  /** False until all of the server's logs have been on this device once. */
  isComplete: boolean;
}

export interface LogDraft {
  game: Game;
  content: LogContent;
  photoSources?: readonly PhotoSource[];
}

export interface SaveEvent {
  previousLogs: OwnLog[];
  currentLogs: OwnLog[];
}

type LogServices = Pick<Services, 'ownLogs' | 'catalogue' | 'images' | 'stagedPhotos' | 'mediaStore'>;
type LogChange = Pick<OutboxEntry, 'game' | 'content' | 'newPhotos'>;

function mergeState(userId: string, replica: ReplicaState, entries: OutboxEntries): OwnLogsState {
  const logsByGameId = new Map<string, OwnLog>(replica.logsByGameId);
  for (const [gameId, { game, content, deletesStoredLog, rejection }] of entries) {
    if (rejection) continue;
    if (deletesStoredLog) logsByGameId.delete(gameId);
    if (content)
      logsByGameId.set(gameId, {
        ...toLocalLog(userId, game, content, logsByGameId.get(gameId)),
        isPending: true,
      });
  }
  return {
    logs: [...logsByGameId.values()].sort((left, right) => compareGames(right.game, left.game)),
    logsByGameId,
    rejectedByGameId: new Map([...entries].filter(([, entry]) => entry.rejection)),
    unsyncedCount: entries.size,
    isComplete: replica.isComplete,
  };
}

/** Returns the id of every photo of one log that may be in the MediaStore. */
function listKnownPhotoIds(stored: LoggedGame | undefined, queued: OutboxEntry | undefined): string[] {
  return removeDuplicates(
    [stored?.log.photoIds, queued?.content?.photoIds, queued?.removedPhotoIds].flatMap((ids) => ids ?? []),
  );
}

function mergeChange(
  { game, content, newPhotos }: LogChange,
  replica: ReplicaState,
  queued: OutboxEntry | undefined,
): OutboxEntry {
  const stored = replica.logsByGameId.get(game.id);
  const keptIds = content?.photoIds ?? [];
  return {
    game,
    content,
    deletesStoredLog: !content || (queued?.deletesStoredLog ?? false),
    newPhotos: [...(queued?.newPhotos ?? []), ...newPhotos].filter((photo) => keptIds.includes(photo.id)),
    removedPhotoIds: listKnownPhotoIds(stored, queued).filter((id) => !keptIds.includes(id)),
    isCreation: !stored && (!queued || !replica.isComplete),
  };
}

export type LogStore = Awaited<ReturnType<typeof openLogStore>>;

/** Loads the signed-in user's logs from the device. Every change goes through the outbox, online or not. */
export async function openLogStore(userId: string, storage: AccountStorage, services: LogServices) {
  const outbox = createOutbox(storage);
  const replica = createLogReplica(userId, storage, services);
  const photoFiles = createPhotoFiles(userId, services);
  await Promise.all([outbox.loadEntries(), replica.loadCache()]);

  const computeState = () => mergeState(userId, replica.getState(), outbox.getEntries());
  const state = createStore(computeState());
  for (const source of [outbox, replica]) source.subscribe(() => state.setState(computeState()));

  const syncError = createStore<unknown>(undefined);
  const lastSave = createStore<SaveEvent | undefined>(undefined);
  const lastPhotoFailures = createStore<PhotoFailure[]>([]);
  // Keeps pruning from removing a file that is staged but not yet queued.
  const runWithStagingLock = createMutex();

  function reportPhotoFailures(failures: PhotoFailure[]): void {
    if (failures.length > 0) lastPhotoFailures.setState(failures);
  }

  function listQueuedPhotos(): Photo[] {
    return [...outbox.getEntries().values()].flatMap((entry) => entry.newPhotos);
  }

  const syncLogs = coalesceRuns(async () => {
    try {
      // The pull also runs after a failed flush, so that one failing entry cannot block reads.
      await flushOutbox({
        userId,
        outbox,
        replica,
        photoFiles,
        ownLogs: services.ownLogs,
        reportPhotoFailures,
      }).finally(replica.pullChanges);
      await runWithStagingLock(() => photoFiles.pruneStagedPhotos(listQueuedPhotos()));
      syncError.setState(undefined);
    } catch (error) {
      syncError.setState(error);
    }
  });

  async function enqueueChanges(changes: LogChange[]): Promise<void> {
    await outbox.updateEntries((entries) =>
      changes.map((change) => {
        const gameId = change.game.id;
        return [gameId, mergeChange(change, replica.getState(), entries.get(gameId))];
      }),
    );
    void syncLogs();
  }

  /** Resolves once the drafts are stored on the device. A photo that cannot be staged is left out. */
  function saveLogs(drafts: readonly LogDraft[]): Promise<void> {
    return runWithStagingLock(async () => {
      const changes: LogChange[] = [];
      for (const { game, content, photoSources = [] } of drafts) {
        const { photos, failures } = await photoFiles.stagePhotos(game.id, photoSources);
        const photoIds = [...content.photoIds, ...photos.map((photo) => photo.id)];
        changes.push({ game, content: { ...content, photoIds }, newPhotos: photos });
        reportPhotoFailures(failures);
      }
      const { logs: previousLogs, isComplete } = state.getState();
      await enqueueChanges(changes);
      if (isComplete) lastSave.setState({ previousLogs, currentLogs: state.getState().logs });
    });
  }

  return {
    state: state as ReadonlyStore<OwnLogsState>,
    /** The error of the last sync, or undefined if it succeeded. */
    syncError: syncError as ReadonlyStore<unknown>,
    lastSave: lastSave as ReadonlyStore<SaveEvent | undefined>,
    lastPhotoFailures: lastPhotoFailures as ReadonlyStore<PhotoFailure[]>,

    /** Sends queued changes, then pulls the server's. Never rejects; see `syncError`. */
    syncLogs,

    saveLogs,

    /** Logs each game with default content. Games that already have a log are skipped. */
    addGames(drafts: readonly Omit<LogDraft, 'content'>[]): Promise<void> {
      const newDrafts = drafts.filter(({ game }) => !state.getState().logsByGameId.has(game.id));
      return saveLogs(
        newDrafts.map((draft) => ({ ...draft, content: createDefaultLogContent(draft.game, Date.now()) })),
      );
    },

    async deleteLog(game: Game): Promise<void> {
      await enqueueChanges([{ game, newPhotos: [] }]);
      lastSave.setState(undefined);
    },

    /** Drops a rejected entry, which leaves the server's version of the log, if any. */
    async discardEntry({ game, newPhotos }: OutboxEntry): Promise<void> {
      const storedIds = replica.getState().logsByGameId.get(game.id)?.log.photoIds ?? [];
      await photoFiles.removeUploadedPhotos(
        newPhotos.map((photo) => photo.id).filter((id) => !storedIds.includes(id)),
      );
      await outbox.updateEntries(() => [[game.id, undefined]]);
      void syncLogs();
    },

    /** Removes all of the user's files from the MediaStore and from staging. Requires a connection. */
    async removeAllPhotoFiles(): Promise<void> {
      await replica.pullChanges();
      const { logsByGameId } = replica.getState();
      const entries = outbox.getEntries();
      const gameIds = removeDuplicates([...logsByGameId.keys(), ...entries.keys()]);
      await photoFiles.removeUploadedPhotos(
        gameIds.flatMap((id) => listKnownPhotoIds(logsByGameId.get(id), entries.get(id))),
      );
      await photoFiles.pruneStagedPhotos([]);
    },
  };
}
