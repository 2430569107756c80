import type { Services } from '@/api/repositories/interfaces';
import {
  createDefaultLogContent,
  createEmptyLogContent,
  createLogEdit,
  removeDuplicates,
  type Game,
  type LogContent,
} from '@/entities';

import type { AccountStorage } from '../account-storage';
import { createMutex } from '../concurrency';
import { createStore, type ReadonlyStore } from '../store';
import { createLogReplica } from './log-replica';
import { createLogSync } from './log-sync';
import { createOutbox } from './outbox';
import {
  appendDeletion,
  appendEdit,
  createEmptyEntry,
  listKnownPhotoIds,
  type OutboxEntry,
} from './outbox-entry';
import { mergeOwnLogs, type OwnLog, type OwnLogsState } from './own-logs';
import { createPhotoStaging, type PhotoFailure, type PhotoSource } from './photo-staging';
import { createPhotoUploads } from './photo-uploads';

interface LogDraft {
  game: Game;
  content: LogContent;
  /** The content that the user started from. Only differences from it are saved. Absent for a new log. */
  baseContent?: LogContent;
  photoSources?: readonly PhotoSource[];
}

export interface SaveEvent {
  gameIds: string[];
  previousLogs: OwnLog[];
  currentLogs: OwnLog[];
}

type LogServices = Pick<
  Services,
  'connectivity' | 'ownLogs' | 'catalogue' | 'images' | 'cameraRoll' | 'stagedPhotos' | 'mediaStore'
>;

/** Loads the signed-in user's logs from the device. Every change goes through the outbox, online or not. */
export async function openLogStore(userId: string, storage: AccountStorage, services: LogServices) {
  const outbox = createOutbox(storage);
  const replica = createLogReplica(userId, storage, services);
  const staging = createPhotoStaging(userId, services);
  const uploads = createPhotoUploads(userId, services);
  await Promise.all([outbox.loadEntries(), replica.loadCache()]);

  const computeState = () => mergeOwnLogs(userId, replica.getState(), outbox.getEntries());
  const state = createStore(computeState());
  for (const source of [outbox, replica]) source.subscribe(() => state.setState(computeState()));
  const lastSave = createStore<SaveEvent | undefined>(undefined);
  const lastPhotoFailures = createStore<PhotoFailure[]>([]);
  // Keeps pruning from removing a file that is staged but not yet queued.
  const runWithStagingLock = createMutex();
  const getStoredLog = (gameId: string) => replica.getState().logsByGameId.get(gameId);

  function reportPhotoFailures(failures: PhotoFailure[]): void {
    if (failures.length > 0) lastPhotoFailures.setState(failures);
  }

  function pruneStagedFiles(): Promise<void> {
    return runWithStagingLock(async () => {
      // After a sign-out, a newer session of the same user may own the staged files.
      if (!outbox.isPaused()) await staging.pruneFiles(outbox.listActiveEntries());
    });
  }

  const sync = createLogSync({
    ...services,
    userId,
    outbox,
    replica,
    staging,
    uploads,
    reportPhotoFailures,
    pruneStagedFiles,
  });

  state.subscribe(() => {
    const isRejected = (gameId: string) => state.getState().rejectedByGameId.has(gameId);
    if (lastSave.getState()?.gameIds.some(isRejected)) lastSave.setState(undefined);
  });

  async function stageDraft({ game, content, baseContent, photoSources = [] }: LogDraft) {
    const { photos, failures } = await staging.stageSources(photoSources);
    const photoIds = [...content.photoIds, ...photos.map((photo) => photo.id)];
    const edit = createLogEdit(baseContent ?? createEmptyLogContent(content.status), {
      ...content,
      photoIds,
    });
    return { game, edit, photos, failures };
  }

  /** Resolves once the drafts are stored on the device. A photo that cannot be staged is left out. */
  function saveLogs(drafts: readonly LogDraft[]): Promise<void> {
    return runWithStagingLock(async () => {
      const stagedDrafts = await Promise.all(drafts.map(stageDraft));
      const { logs: previousLogs, isComplete } = state.getState();
      await outbox.updateEntries((entries) =>
        stagedDrafts.map(({ game, edit, photos }) => [
          game.id,
          appendEdit(entries.get(game.id), game, edit, photos),
        ]),
      );
      reportPhotoFailures(stagedDrafts.flatMap(({ failures }) => failures));
      const gameIds = drafts.map(({ game }) => game.id);
      if (isComplete) lastSave.setState({ gameIds, previousLogs, currentLogs: state.getState().logs });
      void sync.syncLogs();
    });
  }

  return {
    ...sync,
    state: state as ReadonlyStore<OwnLogsState>,
    /** Reset by a deletion, and when the server refuses the save. */
    lastSave: lastSave as ReadonlyStore<SaveEvent | undefined>,
    lastPhotoFailures: lastPhotoFailures as ReadonlyStore<PhotoFailure[]>,
    saveLogs,
    getQueuedPhotoUri: staging.getPhotoUri,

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
      void sync.syncLogs();
    },

    /** Drops a rejected entry, which leaves the server's version of the log, if any. */
    async discardEntry(entry: OutboxEntry): Promise<void> {
      const { game } = entry;
      const stored = getStoredLog(game.id);
      const unusedPhotoIds = listKnownPhotoIds(stored, entry).filter(
        (id) => !stored?.log.photoIds.includes(id),
      );
      await outbox.updateEntry(game.id, () => ({ ...createEmptyEntry(game), unusedPhotoIds }));
      void sync.syncLogs();
    },

    /** Removes all of the user's files from the MediaStore and from staging. Requires a connection and a paused sync. */
    async removeAllPhotoFiles(): Promise<void> {
      await replica.pullChanges();
      const entries = outbox.getEntries();
      const gameIds = removeDuplicates([...replica.getState().logsByGameId.keys(), ...entries.keys()]);
      await uploads.removePhotos(
        gameIds.flatMap((id) => listKnownPhotoIds(getStoredLog(id), entries.get(id))),
      );
      await staging.pruneFiles([]);
    },
  };
}
