import { test as base, expect } from '@playwright/test';

import { createLogs } from '../../../dev/tools/admin';
import { createAppDriver } from '../../support/app-driver';
import { startNetworkProxy } from '../../support/network-proxy';
import { admin, createTestUser } from '../../support/users';

/** What the browser and the Firestore SDK log about a failed or denied request. */
const NETWORK_MESSAGE_PATTERN = /Failed to load resource|@firebase\/firestore/;

export async function createUserWithLogs(games, { content = {}, ...profile } = {}) {
  const user = await createTestUser(profile);
  await createLogs(admin.db, user.id, games, () => content);
  return user;
}

export async function listUserDocuments(collection, userId) {
  return (await admin.db.collection(collection).where('userId', '==', userId).get()).docs.map((document) =>
    document.data(),
  );
}

export const test = base.extend({
  /** Opens the app on a new device, signed in as `user` if given. Console errors and warnings fail the test. */
  async openApp({ browser }, provideFixture) {
    const resources = [];
    const consoleMessages = [];

    await provideFixture(async (user, { path = '/', ...contextOptions } = {}) => {
      const proxy = await startNetworkProxy();
      const context = await browser.newContext({ proxy: proxy.settings, ...contextOptions });
      resources.push(context, proxy);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleMessages.push(error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !NETWORK_MESSAGE_PATTERN.test(message.text())) {
          consoleMessages.push(message.text());
        }
      });

      const app = { ...createAppDriver(page), setNetwork: proxy.setMode };
      await page.goto(path);
      if (user) {
        await app.submitPassword(user.email);
        await app.expectNoText('Sign in or join');
        await page.getByRole('heading').first().waitFor();
      }
      return app;
    });

    for (const resource of resources) await resource.close();
    expect(consoleMessages).toEqual([]);
  },
});
