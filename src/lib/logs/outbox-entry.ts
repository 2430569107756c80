import type { ServiceErrorCode } from '@/api/repositories/interfaces';
import {
  combineLogEdits,
  removeDuplicates,
  type Game,
  type LogEdit,
  type LoggedGame,
  type Photo,
} from '@/entities';

/** An attached photo that still has its full size and its metadata. It is never uploaded. */
export interface UnencodedPhoto {
  id: string;
  /** Absent for a picked file, whose original is staged. */
  rollPhotoId?: string;
  takenAt?: number;
  /** How many encodings have started, except those that failed while offline. */
  attemptCount: number;
}

export type QueuedPhoto = UnencodedPhoto | Photo;

/** The outstanding work for one game's log, in order: photo encoding, a deletion, an edit, then file removals. */
export interface OutboxEntry {
  game: Game;
  deletesStoredLog: boolean;
  edit?: LogEdit;
  /** Photos that `edit` adds. Each moves to `newPhotos` once its encoded file is staged. */
  unencodedPhotos: UnencodedPhoto[];
  newPhotos: Photo[];
  /** Photos to remove from the MediaStore. */
  unusedPhotoIds: string[];
  /** Set when the server refused the entry. It is not sent again until the user acts on it. */
  rejection?: ServiceErrorCode;
}

export function createEmptyEntry(game: Game): OutboxEntry {
  return { game, deletesStoredLog: false, unencodedPhotos: [], newPhotos: [], unusedPhotoIds: [] };
}

export function hasUnsentWrite(entry: OutboxEntry): boolean {
  return entry.deletesStoredLog || entry.edit !== undefined;
}

export function isReadyToSend(entry: OutboxEntry): boolean {
  return !entry.rejection && entry.unencodedPhotos.length === 0;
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
  photos: UnencodedPhoto[],
): OutboxEntry {
  const previous = queued ?? createEmptyEntry(game);
  const isKept = ({ id }: QueuedPhoto) => !edit.removedPhotoIds.includes(id);
  return {
    game,
    deletesStoredLog: previous.deletesStoredLog && !previous.rejection,
    edit: combineLogEdits(previous.edit, edit),
    unencodedPhotos: [...previous.unencodedPhotos.filter(isKept), ...photos],
    newPhotos: previous.newPhotos.filter(isKept),
    unusedPhotoIds: previous.unusedPhotoIds,
  };
}

export function appendDeletion(
  queued: OutboxEntry | undefined,
  game: Game,
  stored: LoggedGame | undefined,
): OutboxEntry {
  return {
    ...createEmptyEntry(game),
    deletesStoredLog: true,
    unusedPhotoIds: listKnownPhotoIds(stored, queued),
  };
}

export function setAttemptCount(entry: OutboxEntry, photoId: string, attemptCount: number): OutboxEntry {
  const unencodedPhotos = entry.unencodedPhotos.map((photo) =>
    photo.id === photoId ? { ...photo, attemptCount } : photo,
  );
  return { ...entry, unencodedPhotos };
}

/** Replaces an unencoded photo with `encoded`, or drops it from the edit if `encoded` is undefined. */
export function resolveUnencodedPhoto(
  entry: OutboxEntry,
  photoId: string,
  encoded: Photo | undefined,
): OutboxEntry {
  const { edit } = entry;
  if (!edit || !entry.unencodedPhotos.some(({ id }) => id === photoId)) return entry;
  const unencodedPhotos = entry.unencodedPhotos.filter(({ id }) => id !== photoId);
  if (encoded) return { ...entry, unencodedPhotos, newPhotos: [...entry.newPhotos, encoded] };
  const addedPhotoIds = edit.addedPhotoIds.filter((id) => id !== photoId);
  return { ...entry, unencodedPhotos, edit: { ...edit, addedPhotoIds } };
}
