import { afterAll, beforeAll, beforeEach, describe, expect, jest, test } from '@jest/globals';

import { createEmptyLogContent, createRandomId, HOUR_MS } from '@/entities';
import { createAccountStorage } from '@/lib/account-storage';
import { openLogStore } from '@/lib/logs/log-store';

import { seedCatalogue } from '../../catalogue/seed/seed-catalogue';
import {
  createMemoryFileStore,
  createMemoryMediaStore,
  createMemoryStorage,
  stubImageTools,
} from '../fakes/device';
import { closeClients, createIsolatedProject, createSignedInClient } from '../support/backend';
import { buildCatalogue, buildGame } from '../support/builders';

const project = createIsolatedProject();
const game = buildGame();
let client;

beforeAll(() => seedCatalogue(project.db, buildCatalogue([game])));
beforeEach(async () => {
  client = await createSignedInClient(project);
});
afterAll(closeClients);

async function openDevice(mediaStore = createMemoryMediaStore()) {
  const services = { ...client, mediaStore, images: stubImageTools, stagedPhotos: createMemoryFileStore() };
  const store = await openLogStore(
    client.userId,
    createAccountStorage(createMemoryStorage(), client.userId),
    services,
  );

  async function saveAndSync(content = {}, photoUris = [], cachedGame = game) {
    await store.saveLogs([
      {
        game: cachedGame,
        content: { ...createEmptyLogContent('attended'), ...content },
        photoSources: photoUris.map((pickedUri) => ({ pickedUri })),
      },
    ]);
    await store.syncLogs();
  }
  return { store, saveAndSync, mediaStore };
}

async function readStoredLog() {
  return (await project.db.doc(`gameLogs/${client.userId}_game`).get()).data();
}

describe('two devices', () => {
  test('an edit reaches the other device', async () => {
    const [phone, tablet] = [await openDevice(), await openDevice()];
    await phone.saveAndSync({ note: 'First' });
    await tablet.store.syncLogs();
    await phone.saveAndSync({ note: 'Second' });
    await tablet.store.syncLogs();
    expect(tablet.store.state.getState().logs).toMatchObject([{ log: { note: 'Second' } }]);
  });

  test('a deletion reaches the other device', async () => {
    const [phone, tablet] = [await openDevice(), await openDevice()];
    await tablet.saveAndSync();
    await phone.store.deleteLog(game);
    await phone.store.syncLogs();
    await tablet.store.syncLogs();
    expect(tablet.store.state.getState().logs).toEqual([]);
  });

  test('logging a game that another device has logged keeps its note', async () => {
    await (await openDevice()).saveAndSync({ note: 'Keep me' });
    await (await openDevice()).saveAndSync({ rating: 4 });
    expect(await readStoredLog()).toMatchObject({ note: 'Keep me', rating: 4 });
  });
});

test('an unchanged log is not read again', async () => {
  const { store, saveAndSync } = await openDevice();
  await saveAndSync();
  const listChangedLogs = jest.spyOn(client.ownLogs, 'listChangedLogs');
  await store.syncLogs();
  expect(await Promise.all(listChangedLogs.mock.results.map(({ value }) => value))).toEqual([[]]);
});

test('a game cached before it was rescheduled still saves', async () => {
  await (await openDevice()).saveAndSync({}, [], { ...game, startAt: game.startAt - HOUR_MS });
  expect(await readStoredLog()).toMatchObject({ startAt: game.startAt });
});

test('20 followers can be tagged in one save', async () => {
  const followerIds = Array.from({ length: 20 }, createRandomId);
  await Promise.all(
    followerIds.map((id) => project.db.doc(`follows/${id}_${client.userId}`).set({ status: 'accepted' })),
  );
  await (await openDevice()).saveAndSync({ taggedUserIds: followerIds });
  expect((await readStoredLog()).taggedUserIds).toEqual(followerIds);
});

test.each([
  [{ status: 'going', note: 'Kept' }, 'game-started'],
  [{ taggedUserIds: ['stranger'], note: 'Kept' }, 'tag-denied'],
])('a refused log %j is kept with the reason %s', async (content, rejection) => {
  const { store, saveAndSync } = await openDevice();
  await saveAndSync(content);
  expect(store.state.getState().rejectedByGameId.get(game.id)).toMatchObject({
    rejection,
    edit: { content: { note: 'Kept' } },
  });
});

test('a refused log earns no stamp', async () => {
  const { store, saveAndSync } = await openDevice();
  await store.syncLogs();
  await saveAndSync({ taggedUserIds: ['stranger'] });
  expect(store.lastSave.getState()).toBeUndefined();
});

test('adding a game whose Going log was refused keeps its note', async () => {
  const { store, saveAndSync } = await openDevice();
  await saveAndSync({ status: 'going', note: 'Kept' });
  await store.addGames([{ game }]);
  await store.syncLogs();
  expect(await readStoredLog()).toMatchObject({ status: 'attended', note: 'Kept' });
});

describe('photos', () => {
  test('a failing file removal does not keep a deletion pending', async () => {
    const { store, saveAndSync, mediaStore } = await openDevice();
    await saveAndSync({}, ['first']);
    jest.spyOn(mediaStore, 'remove').mockRejectedValue(new Error('Unavailable'));
    await store.deleteLog(game);
    await store.syncLogs();
    expect([await readStoredLog(), store.state.getState().unsyncedCount]).toEqual([undefined, 0]);
  });

  test('ten photos are saved with one log', async () => {
    await (await openDevice()).saveAndSync({}, [...'0123456789']);
    expect((await readStoredLog()).photoIds).toHaveLength(10);
  });

  test.each([
    ['storage-full', 1, 'second'],
    ['unreadable', Infinity, 'corrupt'],
  ])('a photo that fails as %s is left out and reported', async (failure, maxFileCount, secondUri) => {
    const { store, saveAndSync } = await openDevice(createMemoryMediaStore(maxFileCount));
    await saveAndSync({}, ['first', secondUri]);
    expect((await readStoredLog()).photoIds).toHaveLength(1);
    expect(store.lastPhotoFailures.getState()).toEqual([failure]);
  });

  test('removeAllPhotoFiles also removes photos attached on another device', async () => {
    const { mediaStore, saveAndSync } = await openDevice();
    await saveAndSync({}, ['first']);
    await (await openDevice(mediaStore)).store.removeAllPhotoFiles();
    expect(mediaStore.files.size).toBe(0);
  });
});
