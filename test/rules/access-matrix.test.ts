// Each case runs one operation as every actor, and lists the actors for whom it is allowed.
import { describe, expect, test } from '@jest/globals';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  where,
} from 'firebase/firestore';

import {
  ACTORS,
  buildCommentData,
  buildFollowData,
  buildLogData,
  buildManualGameData,
  buildPhotoData,
  buildUpdate,
  buildUserData,
  CATALOGUE_COLLECTIONS,
  DOCUMENTS,
  GET_ONLY_COLLECTIONS,
  MEMBERS,
  SERVER_ONLY_COLLECTIONS,
  SIGNED_IN,
} from './fixture';
import { isAllowed, setUpRules } from './harness';

const { getDatabase, tryWrite, restoreDocuments, writeAsAdmin } = setUpRules();

const OWNER = ['owner'];
const VIEWERS = ['owner', 'follower'];
const LOG_VIEWERS = ['owner', 'follower', 'tagged'];
const OWNER_WRITES = { create: OWNER, update: OWNER, delete: OWNER };
const HANDLE_CHANGE = {
  ...buildUpdate('users/owner', { handle: 'renamed' }),
  'handles/@renamed': { userId: 'owner' },
  'handles/@owner': null,
};

/** `allowed` omits operations that nobody may perform. `writes` overrides the default single-document write. */
const CASES = [
  ...CATALOGUE_COLLECTIONS.map((name) => ({
    path: `${name}/existing`,
    allowed: { get: SIGNED_IN, list: SIGNED_IN },
  })),
  ...GET_ONLY_COLLECTIONS.map((name) => ({ path: `${name}/existing`, allowed: { get: SIGNED_IN } })),
  ...SERVER_ONLY_COLLECTIONS.map((name) => ({ path: `${name}/existing`, allowed: {} })),
  {
    path: 'users/owner',
    allowed: { get: MEMBERS, list: MEMBERS, create: OWNER, update: OWNER },
    beforeCreate: { 'users/owner': null },
    writes: { create: { 'users/owner': buildUserData('owner') } },
  },
  {
    path: 'handles/@owner',
    allowed: { get: MEMBERS, create: OWNER, delete: OWNER },
    writes: { create: HANDLE_CHANGE, delete: HANDLE_CHANGE },
  },
  {
    path: 'prefs/owner',
    allowed: { get: OWNER, create: OWNER, update: OWNER },
    beforeCreate: { 'prefs/owner': null },
    writes: { create: buildUpdate('prefs/owner', {}) },
  },
  {
    path: 'follows/pending_owner',
    filters: { followeeId: 'owner' },
    allowed: { get: ['owner', 'pending'], list: OWNER, create: ['stranger'], delete: ['pending'] },
    writes: {
      create: { 'follows/stranger_owner': buildFollowData('stranger', 'owner', 'pending') },
      update: buildUpdate('follows/pending_owner', { status: 'accepted' }),
    },
  },
  {
    path: 'following/owner',
    allowed: { get: OWNER, create: OWNER, update: OWNER },
    beforeCreate: { 'following/owner': null },
    writes: {
      create: { 'following/owner': { ids: [] } },
      update: {
        'following/owner': { ids: ['stranger'] },
        'follows/owner_stranger': buildFollowData('owner', 'stranger', 'accepted'),
      },
    },
  },
  {
    path: 'gameLogs/owner_past',
    filters: { userId: 'owner', source: 'provider' },
    allowed: { get: LOG_VIEWERS, list: VIEWERS, ...OWNER_WRITES },
    writes: { create: { 'gameLogs/owner_unlogged': buildLogData('unlogged') } },
  },
  {
    path: 'games/manual_owner_1',
    filters: { ownerId: 'owner' },
    allowed: { get: OWNER, ...OWNER_WRITES },
    writes: {
      create: {
        'games/manual_owner_2': buildManualGameData(),
        'gameLogs/owner_manual_owner_2': buildLogData('manual_owner_2', { source: 'manual' }),
      },
      update: {
        ...buildUpdate('games/manual_owner_1', { venueName: 'W' }),
        ...buildUpdate('gameLogs/owner_manual_owner_1', {}),
      },
      delete: { 'games/manual_owner_1': null, 'gameLogs/owner_manual_owner_1': null },
    },
  },
  {
    path: 'photos/existing',
    filters: { logId: 'owner_past' },
    allowed: { get: LOG_VIEWERS, list: LOG_VIEWERS, create: OWNER, delete: OWNER },
    writes: { create: { 'photos/new': buildPhotoData('new') } },
  },
  {
    path: 'comments/existing',
    filters: { logId: 'owner_past' },
    allowed: { get: LOG_VIEWERS, list: LOG_VIEWERS, create: ['follower'], delete: ['follower'] },
  },
  {
    path: 'accolades/existing',
    filters: { userId: 'owner', source: 'provider' },
    allowed: { get: VIEWERS, list: VIEWERS },
  },
  {
    path: 'passports/owner',
    allowed: { get: VIEWERS },
    writes: { create: { 'passports/stranger': { games: 100 } } },
  },
  { path: 'passports/owner/gameLists/0', allowed: { get: VIEWERS, list: VIEWERS } },
  {
    path: 'notifications/existing',
    filters: { userId: 'owner' },
    allowed: { get: OWNER, list: OWNER, update: OWNER },
    writes: { update: buildUpdate('notifications/existing', { read: true }) },
  },
];

async function listAllowedActors(tryOperation) {
  const allowedActors = [];
  for (const actor of ACTORS) {
    await restoreDocuments();
    if (await tryOperation(actor)) allowedActors.push(actor);
  }
  return allowedActors;
}

describe.each(CASES)('$path', ({ path, allowed, filters = {}, writes = {}, beforeCreate }) => {
  const collectionPath = path.slice(0, path.lastIndexOf('/'));
  const constraints = [
    ...Object.entries(filters).map(([field, value]) => where(field, '==', value)),
    limit(20),
  ];
  const operations = {
    get: (actor) => isAllowed(getDocFromServer(doc(getDatabase(actor), path))),
    list: (actor) =>
      isAllowed(getDocsFromServer(query(collection(getDatabase(actor), collectionPath), ...constraints))),
    async create(actor) {
      if (beforeCreate) await writeAsAdmin(beforeCreate);
      return tryWrite(actor, writes.create ?? { [`${collectionPath}/new`]: DOCUMENTS[path] });
    },
    update: (actor) => tryWrite(actor, writes.update ?? buildUpdate(path, {})),
    delete: (actor) => tryWrite(actor, writes.delete ?? { [path]: null }),
  };

  test.each(Object.keys(operations))('%s', async (operation) => {
    expect(await listAllowedActors(operations[operation])).toEqual(allowed[operation] ?? []);
  });
});

test('exactly those who can view a log can comment on it', async () => {
  expect(
    await listAllowedActors((actor) => tryWrite(actor, { 'comments/new': buildCommentData(actor) })),
  ).toEqual(LOG_VIEWERS);
});
