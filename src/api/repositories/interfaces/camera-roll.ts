import type { Coordinates, TimeRange } from '@/entities';

export type PhotoAccess = 'undetermined' | 'granted' | 'limited' | 'denied' | 'unavailable';

export interface RollPhoto {
  id: string;
  takenAt: number;
  modifiedAt: number;
}

export interface CameraRoll {
  getAccess(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Opens the system picker for limited access. It may resolve before the user has chosen. */
  selectMorePhotos(): Promise<void>;
  openSettings(): Promise<void>;
  /** Calls `listener` when the set of accessible photos changes. Returns an unsubscribe function. */
  observeChanges(listener: () => void): () => void;
  listPhotos(range: TimeRange): Promise<RollPhoto[]>;
  /** Reads metadata only. Resolves to null without GPS data; rejects with `denied` without permission. */
  readLocation(photoId: string): Promise<Coordinates | null>;
  getUri(photoId: string): string;
}
