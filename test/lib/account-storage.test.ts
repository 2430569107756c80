import { expect, test } from '@jest/globals';

import { createAccountStorage } from '@/lib/account-storage';

import { createMemoryStorage } from '../fakes/device';

const LARGE_TEXT = `x${'🏟'.repeat(200_000)}`;

test('a large cache value is read back whole', async () => {
  const storage = createAccountStorage(createMemoryStorage(), 'ann');
  await storage.writeCache('logs', LARGE_TEXT);
  expect(await storage.readCache('logs')).toBe(LARGE_TEXT);
});

test('every row is valid UTF-8 under 500 KB', async () => {
  const device = createMemoryStorage();
  await createAccountStorage(device, 'ann').writeCache('logs', LARGE_TEXT);
  const isValid = (row) => Buffer.byteLength(row) < 500_000 && Buffer.from(row).toString() === row;
  expect([...device.rows.values()].map(isValid)).toEqual([true, true, true, true]);
});

test('an interrupted cache write reads as absent', async () => {
  const device = createMemoryStorage();
  const storage = createAccountStorage(device, 'ann');
  await storage.writeCache('logs', LARGE_TEXT);
  const [[key, outdatedChunk]] = device.rows;
  await storage.writeCache('logs', LARGE_TEXT);
  device.rows.set(key, outdatedChunk);
  expect(await storage.readCache('logs')).toBeNull();
});

test('a full cache is evicted for a durable record', async () => {
  const storage = createAccountStorage(createMemoryStorage(1000), 'ann');
  await storage.writeCache('logs', 'x'.repeat(700));
  const record = { note: 'y'.repeat(500) };
  await storage.writeRecords('outbox', [['game', record]]);
  expect(await storage.listRecords('outbox')).toEqual([record]);
});

test('a record that cannot fit rejects with storage-full', async () => {
  const storage = createAccountStorage(createMemoryStorage(10), 'ann');
  await expect(storage.writeRecords('outbox', [['game', {}]])).rejects.toMatchObject({
    code: 'storage-full',
  });
});

test('a closed cache ignores late writes', async () => {
  const device = createMemoryStorage();
  const storage = createAccountStorage(device, 'ann');
  await storage.writeCache('logs', 'before');
  await storage.closeCache();
  await storage.writeCache('logs', 'after');
  expect(device.rows.size).toBe(0);
});

test("one account cannot read another's records", async () => {
  const device = createMemoryStorage();
  await createAccountStorage(device, 'anna').writeRecords('outbox', [['game', {}]]);
  expect(await createAccountStorage(device, 'ann').listRecords('outbox')).toEqual([]);
});
