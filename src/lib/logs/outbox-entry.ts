import type { ServiceErrorCode } from '@/api/repositories/interfaces';
import {
  combineLogEdits,
  removeDuplicates,
  type Game,
  type LogEdit,
  type LoggedGame,
  type Photo,
} from '@/entities';

/** The outstanding work for one game's log, in order: a deletion, an edit, then file removals. */
export interface OutboxEntry {
  game: Game;
  deletesStoredLog: boolean;
  edit?: LogEdit;
  /** Staged photos that `edit` adds. */
  newPhotos: Photo[];
  /** Photos to remove from the MediaStore. */
  unusedPhotoIds: string[];
  /** Set when the server refused the entry. It is not sent again until the user acts on it. */
  rejection?: ServiceErrorCode;
}

export function hasUnsentWrite(entry: OutboxEntry): boolean {
  return entry.deletesStoredLog || entry.edit !== undefined;
}

/** Returns the id of every photo of one log that may be in the MediaStore. */
export function listKnownPhotoIds(stored: LoggedGame | undefined, queued: OutboxEntry | undefined): string[] {
  const idLists = [
    stored?.log.photoIds,
    queued?.edit?.addedPhotoIds,
    queued?.edit?.removedPhotoIds,
    queued?.unusedPhotoIds,
  ];
  return removeDuplicates(idLists.flatMap((ids) => ids ?? []));
}

export function appendEdit(
  queued: OutboxEntry | undefined,
  game: Game,
  edit: LogEdit,
  photos: Photo[],
): OutboxEntry {
  return {
    game,
    deletesStoredLog: queued?.deletesStoredLog === true && !queued.rejection,
    edit: combineLogEdits(queued?.edit, edit),
    newPhotos: [...(queued?.newPhotos ?? []), ...photos].filter(
      ({ id }) => !edit.removedPhotoIds.includes(id),
    ),
    unusedPhotoIds: queued?.unusedPhotoIds ?? [],
  };
}

export function appendDeletion(
  queued: OutboxEntry | undefined,
  game: Game,
  stored: LoggedGame | undefined,
): OutboxEntry {
  return { game, deletesStoredLog: true, newPhotos: [], unusedPhotoIds: listKnownPhotoIds(stored, queued) };
}
