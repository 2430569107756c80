import type { CountKey } from '@/entities';

export type SubjectKind = 'venue' | 'city' | 'team' | 'player';

/** Navigation callbacks that a screen supplies to passport components. */
export interface PassportLinks {
  openList(key: CountKey): void;
  openSubject(kind: SubjectKind, id: string): void;
  openLog(logId: string): void;
  /** Both are absent on another user's passport, which is read-only. */
  logGame?(): void;
  logAtVenue?(venueId: string): void;
}
