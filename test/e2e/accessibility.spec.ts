import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { createFollow } from '../../dev/tools/admin';
import { admin, createTestUser } from '../support/users';
import { AWAY_GAME, BASEBALL_GAMES, HOME_GAME } from './support/catalogue';
import { createUserWithLogs, test } from './support/fixtures';
import { createGamePhoto, scanAllTime } from './support/flows';

async function expectAccessible({ page }) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('#camera-roll-toggle')
    .analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      page.url(),
    )
    .toEqual([]);
}

/** Each entry is a path, optionally followed by a button that opens a sheet. */
function listScreens(userId, friendId) {
  const passportPaths = [
    'games',
    'venues',
    'cities',
    'teams',
    'players',
    'venue/td-garden',
    'city/US:boston',
    'team/nba-bos',
    'player/p1',
  ];
  return [
    ...[
      '/feed',
      '/passport',
      '/profile',
      '/manual-entry',
      '/seasons',
      '/seasons/team/mlb-bos',
      '/photo-finder',
      '/find-people',
    ].map((path) => [path]),
    ...[
      '/connections/followers',
      '/tagged',
      '/notifications',
      '/settings',
      '/settings/password',
      '/settings/delete-account',
      '/about',
    ].map((path) => [path]),
    ...passportPaths.map((path) => [`/fans/${userId}/passport/${path}`]),
    [`/fans/${friendId}`],
    [`/fans/${friendId}/passport`],
    ['/log', /^Game date/],
    ['/games/future/log', 'Tag people'],
    [`/logs/${userId}_home`, 'Delete log'],
    ['/settings/profile', 'Choose teams'],
  ];
}

for (const colorScheme of ['light', 'dark']) {
  test(`signed-in screens have no serious axe violations in ${colorScheme} mode`, async ({ openApp }) => {
    test.slow();
    const content = { note: 'A night to remember', isSpecial: true, rating: 5, seat: 'Loge 12' };
    const user = await createUserWithLogs([HOME_GAME, BASEBALL_GAMES[0]], {
      favoriteTeamIds: ['nba-bos'],
      content,
    });
    const friend = await createUserWithLogs([AWAY_GAME], { content: { taggedUserIds: [user.id] } });
    await Promise.all([
      createFollow(admin.db, user.id, friend.id),
      createFollow(admin.db, friend.id, user.id),
    ]);
    const app = await openApp(user, { colorScheme });

    for (const [path, sheetButton] of listScreens(user.id, friend.id)) {
      await app.page.goto(path);
      await expectAccessible(app);
      if (!sheetButton) continue;
      await app.pressButton(sheetButton);
      await expectAccessible(app);
    }
  });
}

test('sign-in and onboarding have no serious axe violations', async ({ openApp }) => {
  const app = await openApp();
  await expectAccessible(app);
  await app.submitPassword((await createTestUser(null)).email);
  await app.expectText('Welcome');
  await expectAccessible(app);
});

test('Photo Finder results have no serious axe violations', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await scanAllTime(app, [createGamePhoto('game.jpg')]);
  await app.expectText('1 game found');
  await expectAccessible(app);
  await app.pressButton('Add with photos');
  await expectAccessible(app);
});
