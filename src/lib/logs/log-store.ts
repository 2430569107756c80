import type { Services } from '@/api/repositories/interfaces';
import {
  applyLogEdit,
  compareGames,
  createDefaultLogContent,
  createEmptyLogContent,
  createLogEdit,
  removeDuplicates,
  type Game,
  type LogContent,
  type LoggedGame,
} from '@/entities';

import type { AccountStorage } from '../account-storage';
import { coalesceRuns, createMutex } from '../concurrency';
import { createStore, type ReadonlyStore } from '../store';
import { flushOutbox, toLocalLog } from './flush-outbox';
import { createLogReplica, type ReplicaState } from './log-replica';
import { createOutbox, type OutboxEntries } from './outbox';
import {
  appendDeletion,
  appendEdit,
  hasUnsentWrite,
  listKnownPhotoIds,
  type OutboxEntry,
} from './outbox-entry';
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
  /** The content that the user started from. Only differences from it are saved. Absent for a new log. */
  baseContent?: LogContent;
  photoSources?: readonly PhotoSource[];
}

export interface SaveEvent {
  previousLogs: OwnLog[];
  currentLogs: OwnLog[];
}

type LogServices = Pick<
  Services,
  'connectivity' | 'ownLogs' | 'catalogue' | 'images' | 'stagedPhotos' | 'mediaStore'
>;

function mergeState(userId: string, replica: ReplicaState, entries: OutboxEntries): OwnLogsState {
  const logsByGameId = new Map<string, OwnLog>(replica.logsByGameId);
  for (const [gameId, { game, edit, deletesStoredLog, rejection }] of entries) {
    if (rejection) continue;
    if (deletesStoredLog) logsByGameId.delete(gameId);
    const stored = logsByGameId.get(gameId);
    if (edit) {
      logsByGameId.set(gameId, {
        ...toLocalLog(userId, game, applyLogEdit(stored?.log, edit), stored),
        isPending: true,
      });
    }
  }
  return {
    logs: [...logsByGameId.values()].sort((left, right) => compareGames(right.game, left.game)),
    logsByGameId,
    rejectedByGameId: new Map([...entries].filter(([, entry]) => entry.rejection)),
    unsyncedCount: [...entries.values()].filter(hasUnsentWrite).length,
    isComplete: replica.isComplete,
  };
}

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
  const getStoredLog = (gameId: string) => replica.getState().logsByGameId.get(gameId);

  function reportPhotoFailures(failures: PhotoFailure[]): void {
    if (failures.length > 0) lastPhotoFailures.setState(failures);
  }

  const syncLogs = coalesceRuns(async () => {
    try {
      const flushError = await flushOutbox({
        ...services,
        userId,
        outbox,
        replica,
        photoFiles,
        reportPhotoFailures,
      });
      if (!flushError || services.connectivity.isOnline()) await replica.pullChanges();
      await runWithStagingLock(() =>
        photoFiles.pruneStagedPhotos([...outbox.getEntries().values()].flatMap((entry) => entry.newPhotos)),
      );
      syncError.setState(flushError);
    } catch (error) {
      syncError.setState(error);
    }
  });

  async function stageDraft({ game, content, baseContent, photoSources = [] }: LogDraft) {
    const { photos, failures } = await photoFiles.stagePhotos(game.id, photoSources);
    reportPhotoFailures(failures);
    const photoIds = [...content.photoIds, ...photos.map((photo) => photo.id)];
    return {
      game,
      photos,
      edit: createLogEdit(baseContent ?? createEmptyLogContent(content.status), { ...content, photoIds }),
    };
  }

  /** Resolves once the drafts are stored on the device. A photo that cannot be staged is left out. */
  function saveLogs(drafts: readonly LogDraft[]): Promise<void> {
    return runWithStagingLock(async () => {
      const stagedDrafts: Awaited<ReturnType<typeof stageDraft>>[] = [];
      for (const draft of drafts) stagedDrafts.push(await stageDraft(draft));

      const { logs: previousLogs, isComplete } = state.getState();
      await outbox.updateEntries((entries) =>
        stagedDrafts.map(({ game, edit, photos }) => [
          game.id,
          appendEdit(entries.get(game.id), game, edit, photos),
        ]),
      );
      if (isComplete) lastSave.setState({ previousLogs, currentLogs: state.getState().logs });
      void syncLogs();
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

    /** Logs each game with its default status. Games that already have a log are skipped. */
    addGames(drafts: readonly Pick<LogDraft, 'game' | 'photoSources'>[]): Promise<void> {
      const newDrafts = drafts.filter(({ game }) => !state.getState().logsByGameId.has(game.id));
      return saveLogs(
        newDrafts.map((draft) => ({ ...draft, content: createDefaultLogContent(draft.game, Date.now()) })),
      );
    },

    async deleteLog(game: Game): Promise<void> {
      await outbox.updateEntries((entries) => [
        [game.id, appendDeletion(entries.get(game.id), game, getStoredLog(game.id))],
      ]);
      lastSave.setState(undefined);
      void syncLogs();
    },

    /** Drops a rejected entry, which leaves the server's version of the log, if any. */
    async discardEntry(entry: OutboxEntry): Promise<void> {
      const { game } = entry;
      const stored = getStoredLog(game.id);
      const unusedPhotoIds = listKnownPhotoIds(stored, entry).filter(
        (id) => !stored?.log.photoIds.includes(id),
      );
      await outbox.updateEntries(() => [
        [game.id, { game, deletesStoredLog: false, newPhotos: [], unusedPhotoIds }],
      ]);
      void syncLogs();
    },

    /** Removes all of the user's files from the MediaStore and from staging. Requires a connection. */
    async removeAllPhotoFiles(): Promise<void> {
      await replica.pullChanges();
      const entries = outbox.getEntries();
      const gameIds = removeDuplicates([...replica.getState().logsByGameId.keys(), ...entries.keys()]);
      await photoFiles.removeUploadedPhotos(
        gameIds.flatMap((id) => listKnownPhotoIds(getStoredLog(id), entries.get(id))),
      );
      await photoFiles.pruneStagedPhotos([]);
    },
  };
}
