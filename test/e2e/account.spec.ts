import { expect } from '@playwright/test';

import { createEmail, createTestUser, readEmailedCode } from '../support/users';
import { test } from './support/fixtures';

test('a wrong password shows an inline message', async ({ openApp }) => {
  const app = await openApp();
  await app.submitPassword((await createTestUser()).email, 'incorrect');
  await app.expectText(/don't match/);
});

test('a wrong code shows an inline message', async ({ openApp }) => {
  const email = createEmail();
  const app = await openApp();
  await app.fillField('E-mail address', email);
  await app.enterEmailedCode(email);
  await app.fillField('6-digit code', readEmailedCode(email) === '000000' ? '000001' : '000000');
  await app.pressButton('Sign in');
  await app.expectText(/That code isn't right/);
});

test('an unreachable service shows a retry message on the sign-in screen', async ({ openApp }) => {
  const app = await openApp();
  app.setNetwork('offline');
  await app.fillField('E-mail address', createEmail());
  await app.pressButton('E-mail me a code');
  await app.expectText(/Check your connection and try again/);
});

test('onboarding rejects a taken handle', async ({ openApp }) => {
  const { handle } = await createTestUser();
  const app = await openApp(await createTestUser(null));
  await app.fillField('Handle', handle.toUpperCase());
  await app.fillField('Display name', 'Second');
  await app.pressButton('Create my passport');
  await app.expectText('That handle is taken. Try another.');
});

test('profile and privacy changes outlast a restart', async ({ openApp }) => {
  const user = await createTestUser();
  const app = await openApp(user, { path: '/profile' });
  await app.pressButton('Edit profile');
  await app.fillField('Display name', '  Renamed   Fan ');
  await app.selectOption(/^Followers only/);
  await app.pressButton('Save');
  await app.expectText('Renamed Fan');
  await app.page.reload();
  await app.expectText(`@${user.handle} · Followers only`);
});

test('a new password signs in', async ({ openApp }) => {
  const user = await createTestUser();
  const app = await openApp(user, { path: '/settings' });
  await app.pressButton('Set a password');
  await app.fillField('New password', 'a longer passphrase');
  await app.pressButton('Save password');
  await app.pressButton('Sign out');
  await app.submitPassword(user.email, 'a longer passphrase');
  await expect(app.getByRole('tab', 'Feed')).toBeVisible();
});

test("About shows the independence statement and the catalogue's credit", async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: '/about' });
  await app.expectText(/not affiliated with or endorsed by any team, league or venue/);
  await app.expectText('Fixture data by the Grandstamp tests.');
});
