import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';

import { tallyPassport } from '@/entities';
import { fetchSharedAttendance, tallySharedPassport } from '@/features/passport/passport-source';

import { seedCatalogue } from '../../catalogue/seed/seed-catalogue';
import { createLogs } from '../../dev/tools/admin';
import { closeClients, createIsolatedProject, createSignedInClient } from '../support/backend';
import { buildCatalogue, buildGame, buildLine, buildLog, REFERENCE } from '../support/builders';
import { computeStoredPassport } from '../support/passports';
import { createTestUser } from '../support/users';

const project = createIsolatedProject();
const games = [buildGame({ id: 'plain' }), buildGame({ id: 'special', venueId: 'fenway-park' })];
const playerLines = [buildLine('plain'), buildLine('special', { playerId: 'p2' })];
const getContent = ({ id }) => (id === 'special' ? { isSpecial: true, note: 'Banner 18' } : {});
let viewer;

beforeAll(async () => {
  await seedCatalogue(project.db, buildCatalogue(games, playerLines));
  viewer = await createSignedInClient(project);
});
afterAll(closeClients);

async function createOwner() {
  const { id } = await createTestUser({}, project.db);
  await createLogs(project.db, id, games, getContent);
  await computeStoredPassport(project.db, id, games);
  return id;
}

async function fetchAttendance(ownerId) {
  return fetchSharedAttendance(viewer, ownerId, await viewer.sharedLogs.getPassportCounts(ownerId));
}

test("the counts equal the owner's before any box score is read", async () => {
  const { allTime } = tallySharedPassport(await fetchAttendance(await createOwner()), undefined, REFERENCE);
  const logs = games.map((game) => buildLog(game));
  expect(allTime.counts).toEqual(tallyPassport({ ...REFERENCE, logs, games, playerLines }).counts);
});

test('a special moment has its note', async () => {
  expect((await fetchAttendance(await createOwner())).logs).toMatchObject([
    { gameId: 'plain', isSpecial: false },
    { gameId: 'special', isSpecial: true, note: 'Banner 18' },
  ]);
});

test('no game document is read', async () => {
  const ownerId = await createOwner();
  const getGames = jest.spyOn(viewer.catalogue, 'getGames');
  await fetchAttendance(ownerId);
  expect(getGames).not.toHaveBeenCalled();
});

test('a format 1 passport, which has no game lists, opens with all its games', async () => {
  const ownerId = await createOwner();
  await project.db.recursiveDelete(project.db.collection(`passports/${ownerId}/gameLists`));
  expect((await fetchAttendance(ownerId)).games.map(({ id }) => id).sort()).toEqual(['plain', 'special']);
});
