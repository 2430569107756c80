import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, beforeEach } from '@jest/globals';
import { doc, serverTimestamp, setLogLevel, Timestamp, writeBatch } from 'firebase/firestore';

import { createRandomId, DAY_MS } from '@/entities';

export const RULES = readFileSync('firestore.rules', 'utf8');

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
    ...{
      source: 'manual',
      ownerId: 'owner',
      sport: 'soccer',
      leagueId: 'custom:soccer',
      status: 'scheduled',
    },
    ...{ homeTeamId: 'a', homeTeamName: 'A', awayTeamId: 'b', awayTeamName: 'B' },
    ...{ venueId: 'v', venueName: 'V', venueCity: 'C', venueCountry: 'GB' },
    ...{ timeZone: 'UTC', localDate: '2024-06-18', startAt: PAST, hasStartTime: false },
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

/** Commits `dataByPath` atomically. Null deletes a document. */
function commitWrites(db, dataByPath) {
  const batch = writeBatch(db);
  for (const [path, data] of Object.entries(dataByPath)) {
    if (data) batch.set(doc(db, path), data);
    else batch.delete(doc(db, path));
  }
  return batch.commit();
}

export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Registers hooks that load `rules` and restore `DOCUMENTS` before each test. */
export function setUpRules(rules = RULES) {
  const databasesByActor = new Map();
  let environment;
  let isModified = true;

  function getDatabase(actor) {
    if (!databasesByActor.has(actor)) {
      const claims =
        actor === 'unverified' ? { email_verified: true } : { verifiedEmail: `${actor}@example.test` };
      const context =
        actor === 'visitor'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor, claims);
      databasesByActor.set(actor, context.firestore());
    }
    return databasesByActor.get(actor);
  }

  async function writeAsAdmin(dataByPath) {
    isModified = true;
    await environment.withSecurityRulesDisabled((context) => commitWrites(context.firestore(), dataByPath));
  }

  async function restoreDocuments() {
    if (!isModified) return;
    await environment.clearFirestore();
    await writeAsAdmin(DOCUMENTS);
    isModified = false;
  }

  async function tryWrite(actor, dataByPath) {
    const wasAllowed = await isAllowed(commitWrites(getDatabase(actor), dataByPath));
    isModified ||= wasAllowed;
    return wasAllowed;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${createRandomId()}`,
      firestore: { rules },
    });
  });
  beforeEach(restoreDocuments);
  afterAll(() => environment.cleanup());
  return { getDatabase, writeAsAdmin, restoreDocuments, tryWrite };
}
