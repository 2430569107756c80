import { expect } from '@playwright/test';

import { createJpegFile } from '../support/jpeg';
import { createEmail, createTestUser } from '../support/users';
import { HOME_GAME } from './support/catalogue';
import { createUserWithLogs, listUserDocuments, test } from './support/fixtures';
import {
  createGamePhoto,
  deleteOpenLog,
  openHomeGameDay,
  openHomeGameForm,
  saveLog,
  scanAllTime,
} from './support/flows';

const ZERO_COUNTS = ['0 games', '0 venues', '0 cities', '0 teams', '0 players'];

test('a new account signs up with an e-mailed code and starts with an empty passport', async ({
  openApp,
}) => {
  const email = createEmail();
  const app = await openApp();
  await app.fillField('E-mail address', ` ${email.toUpperCase()} `);
  await app.enterEmailedCode(email);
  await app.pressButton('Sign in');
  await app.fillField('Handle', `@${email.slice(0, 12)}`);
  await app.fillField('Display name', 'Riley Park');
  await app.pressButton('Choose teams');
  await app.fillField('Search teams or leagues', 'celtics');
  await app.toggleCheckbox(/Boston Celtics/);
  await app.pressButton(/^Done/);
  await expect(app.getByRole('radio', /^Followers only/)).toBeChecked();
  await app.pressButton('Create my passport');

  await app.expectText('Follow fans to see their games');
  await app.openTab('Passport');
  await app.expectButtons(...ZERO_COUNTS, 'Log your first game');
  await app.expectText('Still to see: Boston Celtics');
});

test('logging a past game fills the passport and earns the first-game accolade', async ({ openApp }) => {
  const user = await createTestUser();
  const app = await openApp(user);
  await openHomeGameForm(app);
  await saveLog(app);
  await app.expectText('Otis Quill');
  await app.pressButton(/Open passport/);

  await app.expectButtons('1 game', '1 venue', '1 city', 'First game 17 Jun 2024');
  await expect
    .poll(() => listUserDocuments('accolades', user.id))
    .toMatchObject([{ type: 'milestone' }, { type: 'venue' }]);
});

for (const timezoneId of ['Asia/Tokyo', 'America/Los_Angeles']) {
  test(`a game is listed at its venue's date and time on a device in ${timezoneId}`, async ({ openApp }) => {
    const app = await openApp(await createTestUser(), { timezoneId });
    await openHomeGameDay(app);
    await app.expectButtons(
      /Mon 17 Jun 2024 Dallas Mavericks 88 Boston Celtics 106 TD Garden, Boston · 8:30\spm/,
    );
  });
}

test('Going is blocked for a past game', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await openHomeGameForm(app);
  await app.selectOption('Going');
  await app.pressButton('Save');
  await app.expectText('Going is only for upcoming games');
});

test('a photo one hour into a game and 300 m away suggests it', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await scanAllTime(app, [createGamePhoto('game.jpg')]);
  await app.expectText('Dallas Mavericks');
  await app.expectText('1 photo · 300 m from the venue');
  await expect(app.getByRole('img', 'Photo')).toBeVisible();
});

test('a photo without GPS is reported and suggests nothing', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await scanAllTime(app, [createJpegFile('no-gps.jpg', { takenAt: '2024-06-17T21:30:00-04:00' })]);
  await app.expectText('1 photo without location');
  await app.expectText('No new games');
});

test('deleting the only log returns the counts to 0 and removes the accolades', async ({ openApp }) => {
  const user = await createUserWithLogs([HOME_GAME]);
  await expect.poll(() => listUserDocuments('accolades', user.id)).toHaveLength(2);
  const app = await openApp(user, { path: '/passport' });
  await app.pressButton(/^First game/);
  await deleteOpenLog(app);

  await app.expectButtons(...ZERO_COUNTS);
  await expect.poll(() => listUserDocuments('accolades', user.id)).toEqual([]);
});
