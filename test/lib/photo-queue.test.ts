import { setImmediate } from 'node:timers/promises';

import { beforeEach, expect, jest, test } from '@jest/globals';

import { ServiceError } from '@/api/repositories/interfaces';
import { createEmptyLogContent } from '@/entities';
import { createAccountStorage } from '@/lib/account-storage';
import { openLogStore } from '@/lib/logs/log-store';

import {
  createMemoryFileStore,
  createMemoryMediaStore,
  createMemoryStorage,
  stubImageTools,
} from '../fakes/device';
import { buildGame } from '../support/builders';

const game = buildGame();
const stalledImageTools = { encodeImage: () => new Promise(() => {}) };
let device;

beforeEach(() => {
  device = {
    storage: createMemoryStorage(),
    stagedPhotos: createMemoryFileStore(),
    mediaStore: createMemoryMediaStore(),
    cameraRoll: { getUri: (photoId) => `ph://${photoId}` },
    connectivity: { isOnline: () => false },
    ownLogs: { saveLog: jest.fn().mockRejectedValue(new ServiceError('offline', 'No connection')) },
  };
});

function startApp(images = stubImageTools) {
  return openLogStore('ann', createAccountStorage(device.storage, 'ann'), { ...device, images });
}

async function saveLog(store, photoSources, savedGame = game) {
  await store.saveLogs([{ game: savedGame, content: createEmptyLogContent('attended'), photoSources }]);
  await setImmediate();
}

function getLog(store) {
  return store.state.getState().logsByGameId.get(game.id).log;
}

function listContents({ files }) {
  return [...files.values()].map((bytes) => new TextDecoder().decode(bytes));
}

test('a save does not wait for encoding', async () => {
  const store = await startApp(stalledImageTools);
  await saveLog(store, [{ pickedUri: 'first' }, { pickedUri: 'second' }]);
  expect(getLog(store).photoIds).toHaveLength(2);
});

test('an unencoded photo is shown from its original', async () => {
  const store = await startApp(stalledImageTools);
  await saveLog(store, [{ pickedUri: 'first' }]);
  const [photo] = store.state.getState().queuedPhotosById.values();
  expect(await store.getQueuedPhotoUri(photo)).toBe('data:,first');
});

test('a log is held back while its photos are encoded, and other logs are not', async () => {
  const store = await startApp(stalledImageTools);
  await saveLog(store, [{ pickedUri: 'first' }]);
  await saveLog(store, [], buildGame({ id: 'other' }));
  expect(device.ownLogs.saveLog.mock.calls.map(([, write]) => write.game.id)).toEqual(['other']);
});

test.each([
  [{ pickedUri: 'first' }, 'encoded data:,first'],
  [{ rollPhotoId: 'asset', takenAt: 1 }, 'encoded ph://asset'],
])('the encoding of %j resumes after a restart', async (source, expectedContent) => {
  await saveLog(await startApp(stalledImageTools), [source]);
  await (await startApp()).syncLogs();
  expect(listContents(device.mediaStore)).toEqual([expectedContent]);
});

test('an original is removed once it is encoded, even offline', async () => {
  const store = await startApp();
  await saveLog(store, [{ pickedUri: 'first' }]);
  expect(listContents(device.stagedPhotos)).toEqual(['encoded data:,first']);
});

test('a photo whose encoding was interrupted three times is dropped and reported', async () => {
  await saveLog(await startApp(stalledImageTools), [{ pickedUri: 'huge' }, { pickedUri: 'small' }]);
  for (let restartCount = 0; restartCount < 2; restartCount++) {
    void (await startApp(stalledImageTools)).syncLogs();
    await setImmediate();
  }
  const store = await startApp();
  await store.syncLogs();
  expect(listContents(device.mediaStore)).toEqual(['encoded data:,small']);
  expect(store.lastPhotoFailures.getState()).toEqual(['unreadable']);
});

test('a photo that is removed during its encoding is not uploaded', async () => {
  let finishEncoding;
  const store = await startApp({ encodeImage: () => new Promise((resolve) => (finishEncoding = resolve)) });
  await saveLog(store, [{ pickedUri: 'first' }]);
  await store.saveLogs([{ game, baseContent: getLog(store), content: createEmptyLogContent('attended') }]);
  finishEncoding(await stubImageTools.encodeImage('first'));
  await store.syncLogs();
  expect([getLog(store).photoIds, listContents(device.mediaStore)]).toEqual([[], []]);
});

test('a photo that does not fit on the device is left out and reported', async () => {
  jest
    .spyOn(device.stagedPhotos, 'copyFile')
    .mockRejectedValue(new ServiceError('storage-full', 'Disk full'));
  const store = await startApp();
  await saveLog(store, [{ pickedUri: 'first' }]);
  expect([getLog(store).photoIds, store.lastPhotoFailures.getState()]).toEqual([[], ['storage-full']]);
});
