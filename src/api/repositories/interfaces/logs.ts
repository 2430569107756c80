import type { Accolade, Game, GameLog, LogContent, LogEdit, PassportCounts, Photo } from '@/entities';

/** Firestore's limit for the values of an `in` filter. */
export const MAX_AUTHORS_PER_QUERY = 30;

export type ChangeCursor = Pick<GameLog, 'updatedAt' | 'id'>;
export type TimelineCursor = Pick<GameLog, 'startAt' | 'id'>;

export interface LogWrite {
  game: Game;
  edit: LogEdit;
  /** The metadata of `edit.addedPhotoIds`. */
  newPhotos: readonly Photo[];
}

/** The signed-in user's logs. Both writes are idempotent. */
export interface OwnLogRepository {
  /** Applies the edit to the stored log, if any, and resolves to the resulting content. */
  saveLog(userId: string, write: LogWrite): Promise<LogContent>;
  /** Resolves to the photo ids of the deleted log. */
  deleteLog(userId: string, gameId: string): Promise<string[]>;
  /** Returns logs in ascending `updatedAt` order, starting after `cursor`. */
  listChangedLogs(userId: string, cursor: ChangeCursor | undefined, pageSize: number): Promise<GameLog[]>;
  countLogs(userId: string): Promise<number>;
}

export interface SharedCounts {
  /** Excludes manual games, which only their creator can read. */
  counts: PassportCounts;
  privateGameCount: number;
}

/** Other users' logs and passports. A read rejects with `denied` if privacy forbids it. */
export interface SharedLogRepository {
  /** Returns null if the log is missing or private. */
  getLog(logId: string): Promise<GameLog | null>;
  /** Returns logs in descending `startAt` order. Accepts up to `MAX_AUTHORS_PER_QUERY` authors. */
  listTimeline(
    authorIds: readonly string[],
    cursor: TimelineCursor | undefined,
    pageSize: number,
  ): Promise<GameLog[]>;
  listLogsOfGame(gameId: string, authorIds: readonly string[]): Promise<GameLog[]>;
  listTaggedLogs(userId: string, cursor: TimelineCursor | undefined, pageSize: number): Promise<GameLog[]>;
  getHiddenTagLogIds(userId: string): Promise<string[]>;
  hideTag(userId: string, logId: string): Promise<void>;
  getPassportCounts(userId: string): Promise<SharedCounts>;
  /** Returns the games behind `getPassportCounts`. */
  listAttendedGames(userId: string): Promise<Game[]>;
  listSpecialLogs(userId: string): Promise<GameLog[]>;
  listAccolades(userId: string): Promise<Accolade[]>;
}
