import * as z from 'zod';

import { limitLength } from '../common/length-limit';
import { collapseWhitespace } from '../common/text';
import { PRE_GAME_WINDOW_MS, type Game, type GameSource } from '../game/game';

export const MAX_SEAT_LENGTH = 60;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_RATING = 5;
export const MAX_PHOTO_COUNT = 10;
export const MAX_TAG_COUNT = 20;

const logContentSchema = z.object({
  status: z.enum(['attended', 'going']),
  seat: z
    .string()
    .overwrite(collapseWhitespace)
    .check(limitLength(MAX_SEAT_LENGTH))
    .transform((seat) => seat || undefined)
    .optional(),
  rating: z.int().min(1).max(MAX_RATING).optional(),
  note: z
    .string()
    .trim()
    .check(limitLength(MAX_NOTE_LENGTH))
    .transform((note) => note || undefined)
    .optional(),
  isSpecial: z.boolean(),
  taggedUserIds: z.array(z.string()).max(MAX_TAG_COUNT, `Tag up to ${MAX_TAG_COUNT} people`),
  photoIds: z.array(z.string()).max(MAX_PHOTO_COUNT, `A log holds up to ${MAX_PHOTO_COUNT} photos`),
});

/** The fields of a log that its owner edits. */
export type LogContent = z.infer<typeof logContentSchema>;
export type LogStatus = LogContent['status'];

export interface GameLog extends LogContent {
  id: string;
  userId: string;
  gameId: string;
  /** Copied from the game for ordering. */
  startAt: number;
  /** Copied from the game for access control. */
  source: GameSource;
  createdAt: number;
  updatedAt: number;
}

export interface LoggedGame {
  log: GameLog;
  game: Game;
}

/** The deterministic id enforces at most one log per user and game. */
export function getLogId(userId: string, gameId: string): string {
  return `${userId}_${gameId}`;
}

export function toGameLog(
  userId: string,
  game: Game,
  content: LogContent,
  timestamps: Pick<GameLog, 'createdAt' | 'updatedAt'>,
): GameLog {
  const { id: gameId, startAt, source } = game;
  return { id: getLogId(userId, gameId), userId, gameId, startAt, source, ...timestamps, ...content };
}

/** Inverse of `getLogId`. User ids contain no underscore. */
export function parseLogId(logId: string): { userId: string; gameId: string } {
  const [userId = '', ...gameIdParts] = logId.split('_');
  return { userId, gameId: gameIdParts.join('_') };
}

/** Returns the user-facing reason why `status` is not allowed at `now`, or undefined if it is allowed. */
export function getStatusError(
  status: LogStatus,
  game: Pick<Game, 'startAt'>,
  now: number,
): string | undefined {
  if (status === 'going' && game.startAt <= now) return 'Going is only for upcoming games';
  if (status === 'attended' && now < game.startAt - PRE_GAME_WINDOW_MS) {
    return 'Attended opens 2 hours before the game starts';
  }
  return undefined;
}

export function createEmptyLogContent(status: LogStatus): LogContent {
  return { status, isSpecial: false, taggedUserIds: [], photoIds: [] };
}

export function createDefaultLogContent(game: Game, now: number): LogContent {
  return createEmptyLogContent(getStatusError('attended', game, now) ? 'going' : 'attended');
}

export function createLogContentSchema(game: Game, now: number) {
  return logContentSchema.superRefine(({ status }, refinement) => {
    const message = getStatusError(status, game, now);
    if (message) refinement.addIssue({ code: 'custom', path: ['status'], message });
  });
}

export function toLogContent({
  status,
  seat,
  rating,
  note,
  isSpecial,
  taggedUserIds,
  photoIds,
}: LogContent): LogContent {
  return { status, seat, rating, note, isSpecial, taggedUserIds, photoIds };
}
