import { setImmediate } from 'node:timers/promises';

import { afterAll, expect, test } from '@jest/globals';

import { ServiceError } from '@/api/repositories/interfaces';
import { createEmptyLogContent, getPhotoStorageKey } from '@/entities';
import { createAccountStorage } from '@/lib/account-storage';
import { openLogStore } from '@/lib/logs/log-store';

import { seedCatalogue } from '../../catalogue/seed/seed-catalogue';
import { createRandom } from '../../dev/samples/random';
import {
  createMemoryFileStore,
  createMemoryMediaStore,
  createMemoryStorage,
  stubImageTools,
} from '../fakes/device';
import { closeClients, createIsolatedProject, createSignedInClient } from '../support/backend';
import { buildCatalogue, buildGame } from '../support/builders';

const OPERATION_COUNT = 500;
const MAX_FAULT_STEP = 9;
const games = Array.from({ length: 12 }, (_, index) => buildGame({ id: `g${index}` }));

afterAll(closeClients);

/**
 * Opens a log store whose every storage and network call has two steps: before and after it takes effect.
 * After `remainingStepCount` steps, either the network calls fail (`disconnect`) or all calls do (`crash`).
 */
async function startApp(client, device) {
  let fault;
  const pendingCalls = [];

  function throwIfFaultActive(isNetwork) {
    if (!fault || fault.remainingStepCount-- > 0) return;
    if (fault.kind === 'crash' || isNetwork) throw new ServiceError('offline', `Injected ${fault.kind}`);
  }

  async function callWithFaults(method, args, isNetwork) {
    await setImmediate();
    throwIfFaultActive(isNetwork);
    const result = await method(...args);
    throwIfFaultActive(isNetwork);
    return result;
  }

  function injectFaults(service, isNetwork) {
    return new Proxy(service, {
      get:
        (target, name) =>
        (...args) => {
          pendingCalls.push(callWithFaults(target[name], args, isNetwork));
          return pendingCalls.at(-1);
        },
    });
  }

  const store = await openLogStore(
    client.userId,
    createAccountStorage(injectFaults(device.storage, false), client.userId),
    {
      images: stubImageTools,
      connectivity: client.connectivity,
      stagedPhotos: injectFaults(device.stagedPhotos, false),
      mediaStore: injectFaults(device.mediaStore, true),
      ownLogs: injectFaults(client.ownLogs, true),
      catalogue: injectFaults(client.catalogue, true),
    },
  );

  async function syncWithFault(kind, step) {
    fault = { kind, remainingStepCount: step };
    await store.syncLogs();
    await Promise.allSettled(pendingCalls.splice(0));
    fault = undefined;
  }
  return { store, syncWithFault };
}

function summarizeLogs(logs) {
  return Object.fromEntries(
    logs.map(({ gameId, note, photoIds }) => [gameId, { note, photoCount: photoIds.length }]),
  );
}

/** Applies a random save, edit or delete to both `store` and the `expected` model. */
async function applyRandomOperation(random, store, expected, note) {
  const game = random.pickItem(games);
  const existing = store.state.getState().logsByGameId.get(game.id)?.log;
  if (existing && random.nextBoolean(0.35)) {
    delete expected[game.id];
    return store.deleteLog(game);
  }
  const photoIds = existing?.photoIds.slice(random.nextInteger(0, 1), 3) ?? [];
  const photoSources = random.nextBoolean(0.4) ? [{ pickedUri: note }] : [];
  expected[game.id] = { note, photoCount: photoIds.length + photoSources.length };
  return store.saveLogs([
    {
      game,
      baseContent: existing,
      content: { ...createEmptyLogContent('attended'), note, photoIds },
      photoSources,
    },
  ]);
}

test(`${OPERATION_COUNT} operations with a disconnect or crash in each sync lose and duplicate nothing`, async () => {
  const project = createIsolatedProject();
  await seedCatalogue(project.db, buildCatalogue(games));
  const client = await createSignedInClient(project);
  const device = {
    storage: createMemoryStorage(),
    stagedPhotos: createMemoryFileStore(),
    mediaStore: createMemoryMediaStore(),
  };
  const random = createRandom('sync-faults');
  const expected = {};

  let app = await startApp(client, device);
  for (let index = 0; index < OPERATION_COUNT; index++) {
    await applyRandomOperation(random, app.store, expected, `Note ${index}`);
    const kind = random.pickItem(['disconnect', 'crash']);
    await app.syncWithFault(
      kind,
      random.nextBoolean(0.8)
        ? random.nextInteger(0, MAX_FAULT_STEP)
        : random.nextInteger(MAX_FAULT_STEP, 60),
    );
    if (kind === 'crash') {
      app = await startApp(client, device);
      // The app restarts offline, which completes the photo encoding and sends nothing.
      await app.syncWithFault('disconnect', 0);
    }
    expect(summarizeLogs(app.store.state.getState().logs.map(({ log }) => log))).toEqual(expected);
  }
  await app.store.syncLogs();

  const storedLogs = (await project.db.collection('gameLogs').get()).docs.map((document) => document.data());
  const photoIds = storedLogs.flatMap((log) => log.photoIds).sort();
  expect(summarizeLogs(storedLogs)).toEqual(expected);
  expect((await project.db.collection('photos').get()).docs.map(({ id }) => id)).toEqual(photoIds);
  expect([...device.mediaStore.files.keys()].sort()).toEqual(
    photoIds.map((id) => getPhotoStorageKey(client.userId, id)),
  );
  expect([app.store.state.getState().unsyncedCount, device.stagedPhotos.files.size]).toEqual([0, 0]);
}, 300_000);
