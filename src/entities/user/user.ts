import * as z from 'zod';

import { removeDuplicates } from '../common/collections';
import { limitLength } from '../common/length-limit';
import { collapseWhitespace, normalizeText } from '../common/text';

export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_FAVORITE_TEAM_COUNT = 10;
const MAX_SEARCH_TOKEN_LENGTH = 20;
const MAX_INDEXED_WORD_COUNT = 5;

function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

export const handleSchema = z
  .string()
  .overwrite(normalizeHandle)
  .regex(/^[a-z0-9_]*$/, 'Use only letters a–z, numbers and underscores')
  .min(3, 'Use 3 to 20 characters')
  .max(20, 'Use 3 to 20 characters');

export const profileSchema = z.object({
  handle: handleSchema,
  displayName: z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, 'Enter your name')
    .check(limitLength(MAX_DISPLAY_NAME_LENGTH)),
  favoriteTeamIds: z
    .array(z.string())
    .max(MAX_FAVORITE_TEAM_COUNT, `Pick up to ${MAX_FAVORITE_TEAM_COUNT} teams`),
  privacy: z.enum(['public', 'followers']),
});

export type ProfileValues = z.infer<typeof profileSchema>;
export type Privacy = ProfileValues['privacy'];

export interface User extends ProfileValues {
  id: string;
  createdAt: number;
}

/** Returns the element of `createSearchTokens` that `query` must equal to match. */
export function toSearchToken(query: string): string {
  return Array.from(normalizeText(query)).slice(0, MAX_SEARCH_TOKEN_LENGTH).join('').trim();
}

/** Returns every prefix of the handle, and of the display name starting at each of its words. */
export function createSearchTokens({ handle, displayName }: Pick<User, 'handle' | 'displayName'>): string[] {
  const words = normalizeText(displayName).split(' ');
  const phrases = words.slice(0, MAX_INDEXED_WORD_COUNT).map((_, index) => words.slice(index).join(' '));
  const prefixes = [handle, ...phrases].flatMap((phrase) => {
    const characters = Array.from(toSearchToken(phrase));
    return characters.map((_, index) =>
      characters
        .slice(0, index + 1)
        .join('')
        .trim(),
    );
  });
  return removeDuplicates(prefixes);
}
