// Opens every screen in every state at three widths. Set SCREENSHOT_DIRECTORY to keep the pictures.
import { expect } from '@playwright/test';

import { admin, createEmail, createTestUser, PASSWORD } from '../support/users';
import { createEmptyAccounts, createFullAccounts, createLongTextAccounts } from './screens/accounts';
import { expectAccessible, expectIntactText } from './screens/inspect';
import { addRollPhotos, listDetailViews, listRoutes } from './screens/screen-list';
import { test } from './support/fixtures';
import { saveRejectedLog, waitForCache } from './support/flows';

const LARGE_FONT_SCALE = 2;

/** Runs in the page. Leaves the device with the user's profile and no other cached data. */
function removeCachedData() {
  for (const [key, value] of Object.entries(localStorage)) {
    if (/:cache:(logs|box-scores):/.test(key)) localStorage.removeItem(key);
    if (!key.endsWith(':cache:queries:0')) continue;
    const jsonIndex = value.indexOf('{');
    const cache = JSON.parse(value.slice(jsonIndex));
    cache.clientState.queries = cache.clientState.queries.filter(
      ({ queryKey }) => queryKey[0] === 'own-profile',
    );
    localStorage.setItem(key, value.slice(0, jsonIndex) + JSON.stringify(cache));
  }
}

async function stallRequests(app) {
  await app.page.addInitScript(removeCachedData);
  app.setNetwork('stalled');
}

/** Firestore denies every read that arrives without its token. */
async function denyRequests({ page }) {
  await page.addInitScript(removeCachedData);
  await page.route(/Listen\/channel/, (route) =>
    route.continue({ postData: route.request().postData()?.replace('Authorization', 'Removed') }),
  );
}

const STATES = [
  { name: 'full', hasDetailViews: true, runsAxe: true },
  { name: 'dark', hasDetailViews: true, runsAxe: true, colorScheme: 'dark' },
  { name: 'long-names', hasDetailViews: true, createAccounts: createLongTextAccounts },
  { name: 'large-text', hasDetailViews: true, fontScale: LARGE_FONT_SCALE },
  { name: 'empty', runsAxe: true, createAccounts: createEmptyAccounts },
  { name: 'loading', isLoading: true, prepareApp: stallRequests },
  { name: 'failed', runsAxe: true, prepareApp: denyRequests },
  { name: 'offline', prepareApp: (app) => app.setNetwork('offline') },
  { name: 'offline-large-text', fontScale: LARGE_FONT_SCALE, prepareApp: (app) => app.setNetwork('offline') },
];

async function inspectScreen({ page }, state, screenName) {
  const name = `${state.name}/${screenName}`;
  if (!state.isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' }), name).toHaveCount(0);
  await page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
  );
  await expectIntactText(page, name, state.fontScale);
  if (state.runsAxe) await expectAccessible(page, name);
}

for (const state of STATES) {
  const { createAccounts = createFullAccounts, colorScheme } = state;
  const contextOptions = { colorScheme, reducedMotion: 'reduce' };

  test(`signed-in screens: ${state.name}`, async ({ openApp }) => {
    test.setTimeout(600_000);
    const accounts = await createAccounts();
    const app = await openApp(accounts.user, contextOptions);
    await addRollPhotos(app);
    await waitForCache(app, 'feed-snapshot', ...(accounts.manualGame ? ['Otis Quill'] : []));
    await state.prepareApp?.(app);

    const screens = [...listRoutes(accounts), ...(state.hasDetailViews ? listDetailViews(accounts) : [])];
    for (const [screenName, path, runSteps] of screens) {
      if (path) await app.page.goto(path);
      await app.page.getByRole('heading').first().waitFor();
      await runSteps?.(app);
      await inspectScreen(app, state, screenName);
    }
  });

  test(`sign-in and onboarding: ${state.name}`, async ({ openApp }) => {
    const app = await openApp(undefined, contextOptions);
    await inspectScreen(app, state, 'sign-in');
    await app.fillField('E-mail address', createEmail());
    await app.pressButton('E-mail me a code');
    await app.fillField('6-digit code', '000000');
    await state.prepareApp?.(app);
    await app.pressButton('Sign in');
    if (!state.isLoading) await app.page.getByRole('alert').waitFor();
    await inspectScreen(app, state, 'sign-in-code');

    const newUserApp = await openApp(await createTestUser(null), contextOptions);
    await inspectScreen(newUserApp, state, 'onboarding');
  });

  if (!state.hasDetailViews) continue;

  test(`error screens: ${state.name}`, async ({ openApp }) => {
    const app = await saveRejectedLog(openApp, await createTestUser(), contextOptions);
    await app.expectButtons('Fix');
    await inspectScreen(app, state, 'refused-log');

    const { email } = await admin.auth.createUser({ email: createEmail(), password: PASSWORD });
    const unverifiedApp = await openApp(undefined, contextOptions);
    await unverifiedApp.submitPassword(email);
    await unverifiedApp.expectText('Confirm your e-mail address first');
    await inspectScreen(unverifiedApp, state, 'unverified');
  });
}
