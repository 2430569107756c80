import { serverTimestamp, Timestamp } from 'firebase/firestore';

import { DAY_MS } from '@/entities';

/** `deleted` was a follower. `unverified` has a password account but has not passed a code check. */
export const MEMBERS = ['owner', 'follower', 'pending', 'tagged', 'stranger'];
export const SIGNED_IN = [...MEMBERS, 'deleted', 'unverified'];
export const ACTORS = [...SIGNED_IN, 'visitor'];

export const PAST = Date.UTC(2024, 5, 18);
export const FUTURE = Date.now() + 30 * DAY_MS;
const CREATED = { createdAt: Timestamp.fromMillis(PAST) };

export function buildUserData(handle, overrides = {}) {
  return {
    handle,
    displayName: 'Ann',
    searchTokens: ['a'],
    favoriteTeamIds: [],
    privacy: 'followers',
    createdAt: serverTimestamp(),
    ...overrides,
  };
}

export function buildLogData(gameId, overrides = {}) {
  const timestamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  return {
    userId: 'owner',
    gameId,
    status: 'attended',
    isSpecial: false,
    taggedUserIds: [],
    photoIds: [],
    startAt: PAST,
    source: 'provider',
    ...timestamps,
    ...overrides,
  };
}

export function buildManualGameData(overrides = {}) {
  return {
    source: 'manual',
    ownerId: 'owner',
    sport: 'soccer',
    leagueId: 'custom:soccer',
    status: 'scheduled',
    homeTeamId: 'a',
    homeTeamName: 'A',
    awayTeamId: 'b',
    awayTeamName: 'B',
    venueId: 'v',
    venueName: 'V',
    venueCity: 'C',
    venueCountry: 'GB',
    timeZone: 'UTC',
    localDate: '2024-06-18',
    startAt: PAST,
    hasStartTime: false,
    ...overrides,
  };
}

export function buildPhotoData(photoId, overrides = {}) {
  return {
    logId: 'owner_past',
    userId: 'owner',
    storageKey: `owner_${photoId}.jpg`,
    width: 640,
    height: 480,
    ...overrides,
  };
}

export function buildCommentData(userId, overrides = {}) {
  return {
    logId: 'owner_past',
    logOwnerId: 'owner',
    userId,
    body: 'Great game',
    createdAt: serverTimestamp(),
    ...overrides,
  };
}

export function buildFollowData(followerId, followeeId, status) {
  return { followerId, followeeId, status, createdAt: serverTimestamp() };
}

export const CATALOGUE_COLLECTIONS = ['leagues', 'teams', 'venues'];
export const GET_ONLY_COLLECTIONS = [
  'catalogue',
  'leagueSchedules',
  'venueSchedules',
  'playerLines',
  'games',
];
export const SERVER_ONLY_COLLECTIONS = [
  'emailCodes',
  'rateLimits',
  'tallies',
  'tallies/owner/parts',
  'tallies/owner/changes',
  'deletions',
  'seedChecksums',
  'catalogueChanges',
  'unlisted',
];

export const DOCUMENTS = {
  ...Object.fromEntries(
    [...CATALOGUE_COLLECTIONS, ...GET_ONLY_COLLECTIONS, ...SERVER_ONLY_COLLECTIONS].map((name) => [
      `${name}/existing`,
      { userId: 'owner' },
    ]),
  ),
  ...Object.fromEntries(
    MEMBERS.flatMap((id) => [
      [`users/${id}`, buildUserData(id, { ...CREATED, privacy: id === 'stranger' ? 'public' : 'followers' })],
      [`handles/@${id}`, { userId: id }],
      [`following/${id}`, { ids: id === 'follower' ? ['owner'] : [] }],
    ]),
  ),
  'deletions/deleted': {},
  'following/deleted': { ids: ['owner'] },
  'follows/follower_owner': buildFollowData('follower', 'owner', 'accepted'),
  'follows/pending_owner': buildFollowData('pending', 'owner', 'pending'),
  'games/past': { source: 'provider', startAt: PAST },
  'games/unlogged': { source: 'provider', startAt: PAST },
  'games/future': { source: 'provider', startAt: FUTURE },
  'games/manual_owner_1': buildManualGameData(),
  'gameLogs/owner_past': buildLogData('past', {
    ...CREATED,
    taggedUserIds: ['tagged'],
    photoIds: ['existing', 'new'],
  }),
  'gameLogs/owner_manual_owner_1': buildLogData('manual_owner_1', {
    ...CREATED,
    source: 'manual',
    photoIds: ['manual'],
  }),
  'photos/existing': buildPhotoData('existing'),
  'photos/manual': buildPhotoData('manual', { logId: 'owner_manual_owner_1' }),
  'comments/existing': buildCommentData('follower'),
  'accolades/existing': { userId: 'owner', source: 'provider' },
  'accolades/manual': { userId: 'owner', source: 'manual' },
  'passports/owner': { games: 2 },
  'passports/owner/gameLists/0': { json: '[]' },
  'notifications/existing': { userId: 'owner', actorId: 'follower', kind: 'follow', read: false, ...CREATED },
  'prefs/owner': { hiddenTagLogIds: [], hiddenTagOwnerIds: [] },
};

/** Returns a write that changes `fields` of a fixture document. */
export function buildUpdate(path, fields) {
  return { [path]: { ...DOCUMENTS[path], ...fields } };
}
