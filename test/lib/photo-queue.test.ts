import { setImmediate } from 'node:timers/promises';

import { beforeEach, expect, jest, test } from '@jest/globals';

import { ServiceError } from '@/api/repositories/interfaces';
import { applyLogEdit, createEmptyLogContent } from '@/entities';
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
const failingImageTools = { encodeImage: () => Promise.reject(new Error('Image not found')) };
const ROLL_SOURCE = { rollPhotoId: 'asset', takenAt: 1 };
let device;

// A stalled encoding would otherwise leave its timeout running after the tests.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

beforeEach(() => {
  jest.clearAllTimers();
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

function connectServer() {
  device.connectivity.isOnline = () => true;
  device.ownLogs.saveLog.mockImplementation(async (_, { edit }) => applyLogEdit(undefined, edit));
}

function countSentPhotos() {
  return device.ownLogs.saveLog.mock.lastCall[1].edit.addedPhotoIds.length;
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
  [ROLL_SOURCE, 'encoded ph://asset'],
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

test('a resumed photo reaches the server with its log', async () => {
  await saveLog(await startApp(stalledImageTools), [{ pickedUri: 'first' }]);
  connectServer();
  await (await startApp()).syncLogs();
  expect(countSentPhotos()).toBe(1);
});

test('a camera-roll photo that cannot be downloaded offline waits for the connection', async () => {
  const images = { ...failingImageTools };
  const store = await startApp(images);
  await saveLog(store, [ROLL_SOURCE]);
  for (let syncCount = 0; syncCount < 5; syncCount++) await store.syncLogs();
  connectServer();
  Object.assign(images, stubImageTools);
  await store.syncLogs();
  expect(countSentPhotos()).toBe(1);
});

test('a camera-roll photo that keeps failing online is dropped, and its log is sent', async () => {
  connectServer();
  const store = await startApp(failingImageTools);
  await saveLog(store, [ROLL_SOURCE]);
  for (let syncCount = 0; syncCount < 3; syncCount++) await store.syncLogs();
  expect([countSentPhotos(), store.lastPhotoFailures.getState()]).toEqual([0, ['unreadable']]);
});

test("a stalled encoding times out, so that the next log's photos are encoded", async () => {
  const encodeImage = (uri) => (uri.startsWith('ph:') ? stalledImageTools : stubImageTools).encodeImage(uri);
  const store = await startApp({ encodeImage });
  const content = createEmptyLogContent('attended');
  await store.saveLogs([
    { game, content, photoSources: [ROLL_SOURCE] },
    { game: buildGame({ id: 'other' }), content, photoSources: [{ pickedUri: 'local' }] },
  ]);
  await setImmediate();
  jest.runOnlyPendingTimers();
  await setImmediate();
  expect(listContents(device.mediaStore)).toEqual(['encoded data:,local']);
});

test('a dropped photo is reported before the next one is encoded', async () => {
  const encodeImage = (uri) => (uri.includes('slow') ? stalledImageTools : stubImageTools).encodeImage(uri);
  const store = await startApp({ encodeImage });
  await saveLog(store, [{ pickedUri: 'corrupt' }, { pickedUri: 'slow' }]);
  expect(store.lastPhotoFailures.getState()).toEqual(['unreadable']);
});

test('a log whose original has filled the disk is sent without it', async () => {
  await saveLog(await startApp(stalledImageTools), [{ pickedUri: 'huge' }]);
  const { multiSet } = device.storage;
  const rejectWrite = () => Promise.reject(new ServiceError('storage-full', 'Disk full'));
  device.storage.multiSet = (rows) => (device.stagedPhotos.files.size > 0 ? rejectWrite() : multiSet(rows));
  device.stagedPhotos.writeFile = rejectWrite;
  connectServer();
  const store = await startApp();
  await store.syncLogs();
  expect([countSentPhotos(), store.lastPhotoFailures.getState()]).toEqual([0, ['storage-full']]);
});

test('an encoding that ends after a pause uploads nothing and leaves the outbox unchanged', async () => {
  let finishEncoding;
  const store = await startApp({ encodeImage: () => new Promise((resolve) => (finishEncoding = resolve)) });
  await saveLog(store, [ROLL_SOURCE]);
  const rowsBeforePause = [...device.storage.rows];
  const pause = store.pauseSync();
  finishEncoding(await stubImageTools.encodeImage('first'));
  await pause;
  await store.syncLogs();
  expect([listContents(device.mediaStore), [...device.storage.rows]]).toEqual([[], rowsBeforePause]);
});
