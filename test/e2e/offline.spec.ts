import { expect } from '@playwright/test';

import { HOUR_MS } from '@/entities';

import { createFollow } from '../../dev/tools/admin';
import { createJpegFile } from '../support/jpeg';
import { admin, createTestUser } from '../support/users';
import { AWAY_GAME, FUTURE_GAME, HOME_GAME } from './support/catalogue';
import { createUserWithLogs, listUserDocuments, test } from './support/fixtures';
import {
  deleteOpenLog,
  fillManualGame,
  openHomeGameDay,
  readDeviceStorage,
  saveLog,
  saveRejectedLog,
  signOut,
  waitForCache,
} from './support/flows';

async function openFormThenDisconnect(openApp, { mode = 'offline', gameId = 'home' } = {}) {
  const user = await createTestUser();
  const app = await openApp(user, { path: `/games/${gameId}/log` });
  await app.expectButtons('Save');
  await waitForCache(app);
  app.setNetwork(mode);
  return { app, user };
}

for (const mode of ['offline', 'stalled']) {
  test(`a log saved while ${mode} is pending, then syncs`, async ({ openApp }) => {
    const { app, user } = await openFormThenDisconnect(openApp, { mode });
    await saveLog(app);
    await app.expectText(/^No connection/);
    await app.expectText('Pending');

    app.setNetwork('online');
    await app.expectNoText('Pending');
    expect(await listUserDocuments('gameLogs', user.id)).toHaveLength(1);
  });

  test(`a cold start while ${mode} shows the feed, the passport, own logs and today's games`, async ({
    openApp,
  }) => {
    const [user, friend] = [await createUserWithLogs([HOME_GAME]), await createUserWithLogs([AWAY_GAME])];
    await createFollow(admin.db, user.id, friend.id);
    const app = await openApp(user);
    await waitForCache(app, friend.displayName, 'Otis Quill');
    app.setNetwork(mode);
    await app.page.reload();

    await app.expectText(friend.displayName);
    await app.openTab('Passport');
    await app.expectButtons('1 game', '2 players');
    await app.openTab('Log');
    await app.expectButtons(/Miami Heat New York Knicks/, /17 Jun 2024/);
  });
}

test('a pending log and its photo survive a reload', async ({ openApp }) => {
  const { app, user } = await openFormThenDisconnect(openApp);
  await app.attachPhotos([await createJpegFile('photo.jpg', { width: 4096, height: 3072 })]);
  await app.expectButtons('Remove photo 1');
  await saveLog(app);
  await app.page.reload();
  await app.expectText('Pending');
  await expect(app.getByRole('img', 'Photo')).toBeVisible();

  app.setNetwork('online');
  await expect
    .poll(() => listUserDocuments('photos', user.id))
    .toMatchObject([{ width: 2048, height: 1536 }]);
});

test('an offline deletion shows as waiting, then syncs', async ({ openApp }) => {
  const user = await createUserWithLogs([HOME_GAME]);
  const app = await openApp(user, { path: `/logs/${user.id}_home` });
  await waitForCache(app);
  app.setNetwork('offline');
  await deleteOpenLog(app);
  await app.expectText('No connection. 1 change pending.');

  app.setNetwork('online');
  await expect.poll(() => listUserDocuments('gameLogs', user.id)).toEqual([]);
});

test('a Going log that syncs after the start becomes "Did you go?"', async ({ openApp }) => {
  const { app } = await openFormThenDisconnect(openApp, { gameId: FUTURE_GAME.id });
  await saveLog(app);
  await app.pressButton('Back');
  await app.openTab('Log');
  await app.page.clock.setSystemTime(FUTURE_GAME.startAt + HOUR_MS);
  app.setNetwork('online');
  await app.expectButtons('I was there', "I didn't go");
});

test('a catalogue outage offers manual entry', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await waitForCache(app);
  app.setNetwork('offline');
  await openHomeGameDay(app);
  await app.expectText("We can't reach the game catalogue");
  await app.pressButton('Enter a game manually');
  await fillManualGame(app);
  await saveLog(app);
  await app.expectText('Pending');
});

async function signOutWithPendingLog(openApp) {
  const { app, user } = await openFormThenDisconnect(openApp);
  await saveLog(app);
  await app.pressButton('Back');
  await signOut(app);
  await app.pressButton('Sign out anyway');
  await app.expectText('Sign in or join');
  app.setNetwork('online');
  return { app, user };
}

test('signing out clears the cache', async ({ openApp }) => {
  const { app } = await signOutWithPendingLog(openApp);
  expect(await readDeviceStorage(app)).not.toContain(':cache:');
});

test("a second account on the device neither sees nor sends the first one's pending log", async ({
  openApp,
}) => {
  const { app, user } = await signOutWithPendingLog(openApp);
  await app.submitPassword((await createTestUser()).email);
  await app.openTab('Passport');
  await app.expectButtons('0 games');
  expect(await listUserDocuments('gameLogs', user.id)).toEqual([]);
});

test('a pending log syncs when its owner signs in again', async ({ openApp }) => {
  const { app, user } = await signOutWithPendingLog(openApp);
  await app.submitPassword(user.email);
  await expect.poll(() => listUserDocuments('gameLogs', user.id)).toHaveLength(1);
});

for (const path of ['/seasons/team/mlb-bos', '/games/home/log']) {
  test(`${path} offers manual entry while offline`, async ({ openApp }) => {
    const app = await openApp(await createTestUser());
    await waitForCache(app);
    app.setNetwork('offline');
    await app.page.goto(path);
    await app.pressButton('Enter a game manually');
    await app.expectText('Enter a game');
  });
}

test('a refused log keeps its note and can be fixed', async ({ openApp }) => {
  const user = await createTestUser();
  const app = await saveRejectedLog(openApp, user);
  await app.expectText('You can only tag people you follow or who follow you.');
  await app.pressButton('Fix');
  await app.toggleCheckbox('Former follower');
  await saveLog(app);
  await expect
    .poll(() => listUserDocuments('gameLogs', user.id))
    .toMatchObject([{ note: 'Do not lose this' }]);
});

test('a comment that timed out keeps its text and is not sent later', async ({ openApp }) => {
  const user = await createUserWithLogs([HOME_GAME]);
  const app = await openApp(user, { path: `/logs/${user.id}_home` });
  await app.fillField('Add a comment', 'What a night');
  app.setNetwork('stalled');
  await app.pressButton('Post');
  await app.expectText("You're offline");

  app.setNetwork('online');
  await app.expectNoText(/^No connection/);
  await expect(app.getByRole('textbox', 'Add a comment')).toHaveValue('What a night');
  expect(await listUserDocuments('comments', user.id)).toEqual([]);
});

test('an offline follow is rolled back with a message', async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: `/fans/${(await createTestUser()).id}` });
  await expect(app.getByRole('button', 'Follow')).toBeEnabled();
  app.setNetwork('offline');
  await app.pressButton('Follow');
  await expect(app.page.getByRole('alert')).toContainText("You're offline");
  await app.expectButtons('Follow');
});
