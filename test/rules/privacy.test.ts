import { expect, test } from '@jest/globals';
import { doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import { buildOwnLogsQuery } from '@/api/repositories/implementations/firebase/queries';

import { buildFollowData, buildLogData, buildUpdate } from './fixture';
import { isAllowed, setUpRules } from './harness';

const { getDatabase, tryWrite, writeAsAdmin } = setUpRules();

function tryRead(actor, path) {
  return isAllowed(getDocFromServer(doc(getDatabase(actor), path)));
}

function setOwnerPrivacy(privacy) {
  return writeAsAdmin(buildUpdate('users/owner', { privacy }));
}

const SHARED_PATHS = [
  'gameLogs/owner_past',
  'photos/existing',
  'comments/existing',
  'accolades/existing',
  'passports/owner',
  'passports/owner/gameLists/0',
];

test.each(SHARED_PATHS)('a switch to Followers only hides %s at once', async (path) => {
  await setOwnerPrivacy('public');
  expect(await tryRead('stranger', path)).toBe(true);
  await setOwnerPrivacy('followers');
  expect(await tryRead('stranger', path)).toBe(false);
});

test.each(SHARED_PATHS)('removing a follower hides %s at once', async (path) => {
  await writeAsAdmin({ 'follows/follower_owner': null, 'following/follower': { ids: [] } });
  expect(await tryRead('follower', path)).toBe(false);
});

test.each(['games/manual_owner_1', 'gameLogs/owner_manual_owner_1', 'photos/manual', 'accolades/manual'])(
  "a public owner's %s is hidden from followers",
  async (path) => {
    await setOwnerPrivacy('public');
    expect([await tryRead('owner', path), await tryRead('follower', path)]).toEqual([true, false]);
  },
);

test("a follower's query that could include manual logs is denied", async () => {
  expect(await isAllowed(getDocsFromServer(buildOwnLogsQuery(getDatabase('follower'), 'owner')))).toBe(false);
});

test('a tag opens only the tagged log', async () => {
  await writeAsAdmin({ 'gameLogs/owner_unlogged': buildLogData('unlogged') });
  expect(await tryRead('tagged', 'gameLogs/owner_unlogged')).toBe(false);
});

test.each([
  ['listing a followee without a follow', 'stranger', { 'following/stranger': { ids: ['owner'] } }],
  ['listing a followee with a pending follow', 'pending', { 'following/pending': { ids: ['owner'] } }],
  [
    'accepting their own follow of a private user',
    'stranger',
    {
      'follows/stranger_owner': buildFollowData('stranger', 'owner', 'accepted'),
      'following/stranger': { ids: ['owner'] },
    },
  ],
  [
    'listing a second followee beside a valid one',
    'tagged',
    {
      'follows/tagged_stranger': buildFollowData('tagged', 'stranger', 'accepted'),
      'following/tagged': { ids: ['stranger', 'owner'] },
    },
  ],
  ['unfollowing while staying listed', 'follower', { 'follows/follower_owner': null }],
  ['following themselves', 'owner', { 'follows/owner_owner': buildFollowData('owner', 'owner', 'pending') }],
])('a user cannot gain access by %s', async (_, actor, writes) => {
  expect(await tryWrite(actor, writes)).toBe(false);
});

test("another user's manual game cannot be logged", async () => {
  const log = buildLogData('manual_owner_1', { userId: 'follower', source: 'manual' });
  expect(await tryWrite('follower', { 'gameLogs/follower_manual_owner_1': log })).toBe(false);
});
