import { expect } from '@playwright/test';

import { offsetPosition } from '../../dev/samples/sample-roll';
import { getVenue } from '../support/builders';
import { createTestUser } from '../support/users';
import { HOME_GAME } from './support/catalogue';
import { createUserWithLogs, listUserDocuments, test } from './support/fixtures';
import { createBallparkPhoto, createGamePhoto, openPhotoFinder, scanAllTime, signOut } from './support/flows';

test('the Finder explains that nothing is uploaded before it asks', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await openPhotoFinder(app, { access: 'undetermined' });
  await app.expectText(/Nothing is uploaded/);
  await app.pressButton('Scan my photos');
  await expect(app.getByRole('radio', 'Last 12 months')).toBeChecked();
});

test('denied access shows the explanation and a settings link, and is rechecked on return', async ({
  openApp,
}) => {
  const app = await openApp(await createTestUser());
  await openPhotoFinder(app, { access: 'denied' });
  await app.expectText(/needs to read their dates and locations/);
  await app.pressButton('Open settings');
  await app.getByRole('combobox', 'Photo access').selectOption('granted');
  await app.pressButton('Back to the app');
  await app.expectText('No new games');
});

test('an unavailable media library leaves manual entry', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await openPhotoFinder(app, { access: 'unavailable' });
  await app.expectText('The Photo Finder is unavailable');
  await app.expectButtons('Enter a game manually');
});

test('limited access scans only the selected photos', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await openPhotoFinder(app, {
    access: 'limited',
    files: [await createGamePhoto('arena.jpg'), await createBallparkPhoto('2023-05-01T14:00')],
  });
  await app.pressButton('Look further back');
  await app.pressButton('Choose more photos');
  await app.toggleCheckbox(/arena.jpg/);
  await app.pressButton('Back to the app');
  await app.expectText('Boston Celtics');
  await app.expectText('1 photo scanned');
});

test('a scan and an Add send nothing from any photo', async ({ openApp }) => {
  const user = await createTestUser();
  const app = await openApp(user);
  const requests = [];
  app.page.on(
    'request',
    (request) =>
      request.url().startsWith('http') &&
      requests.push(decodeURIComponent(`${request.url()} ${request.postData() ?? ''}`)),
  );
  await scanAllTime(app, [createGamePhoto('private-name.jpg')]);
  await app.expectText('1 game found');
  expect(requests.join()).toContain('venueSchedules/td-garden_2024');
  expect(requests.join()).not.toContain('games/home');

  await app.pressButton('Add');
  await expect.poll(() => listUserDocuments('gameLogs', user.id)).toMatchObject([{ photoIds: [] }]);
  const latitude = String(offsetPosition(getVenue(), 300).lat).slice(0, 7);
  const takenAtSeconds = String(Date.parse('2024-06-18T01:30:07Z') / 1000);
  for (const text of [latitude, takenAtSeconds, '2024-06-18T01:30', 'private-name', 'added-', '/9j/']) {
    expect(requests.join()).not.toContain(text);
  }
  expect([await app.readStoredFiles('media'), await app.readStoredFiles('staged-photos')]).toEqual([[], []]);
});

test('"Add with photos" attaches only the selected ones', async ({ openApp }) => {
  const user = await createTestUser();
  const app = await openApp(user);
  await scanAllTime(
    app,
    Array.from({ length: 24 }, (_, index) => createGamePhoto(`${index}.jpg`)),
  );
  await app.pressButton('Add with photos');
  await expect(app.page.getByRole('checkbox', { checked: false })).toHaveCount(24);
  await app.toggleCheckbox('Photo 24');
  await app.pressButton('Add with 1 photo');
  await expect.poll(() => listUserDocuments('photos', user.id)).toHaveLength(1);
});

test('a dismissal can be undone', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await scanAllTime(app, [createGamePhoto('game.jpg')]);
  await app.pressButton('Dismiss');
  await app.expectText('No new games');
  await app.pressButton('Undo');
  await app.expectText('1 game found');
});

test('a dismissal outlasts a restart until it is restored', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await scanAllTime(app, [createGamePhoto('game.jpg')]);
  await app.pressButton('Dismiss');
  await app.expectButtons('Undo');
  await app.page.reload();
  await app.selectOption('All time');
  await app.pressButton('Dismissed 1 game');
  await app.pressButton('Restore');
  await app.expectText('1 game found');
});

test('"Add all" leaves out alternatives and nearby games', async ({ openApp }) => {
  const user = await createTestUser();
  const app = await openApp(user);
  const photos = [
    createGamePhoto('clear.jpg'),
    createBallparkPhoto('2023-05-01T14:00'),
    createBallparkPhoto('2024-07-04T17:30'),
    createBallparkPhoto('2023-05-02T14:00', 800),
  ];
  await scanAllTime(app, photos);
  await app.expectText(/These photos fit 2 games/);
  await app.pressButton('Add all clear matches (2)');
  await app.expectText('2 games added · 2 new venues');
  await expect
    .poll(() => listUserDocuments('gameLogs', user.id))
    .toMatchObject([{ gameId: 'fenway-0' }, { gameId: 'home' }]);
});

test('nearby games are collapsed and can be dismissed together', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await scanAllTime(app, [
    createBallparkPhoto('2023-05-01T14:00', 800),
    createBallparkPhoto('2023-05-02T14:00', 800),
  ]);
  await app.expectButtons('Fenway Park 2 games · photos taken 800 m away');
  await app.expectNoText('Boston Red Sox');
  await app.pressButton('Dismiss all at this venue');
  await app.expectButtons('Dismissed 2 games');
});

test('a game marked Going is skipped', async ({ openApp }) => {
  const app = await openApp(await createUserWithLogs([HOME_GAME], { content: { status: 'going' } }));
  await scanAllTime(app, [createGamePhoto('game.jpg')]);
  await app.expectText(/^Skipped 1 game/);
  await app.expectText('No new games');
});

test('an unreachable schedule gives a partial result with a retry', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await openPhotoFinder(app, { files: [await createGamePhoto('game.jpg')] });
  await app.expectText('No new games');
  app.setNetwork('offline');
  await app.selectOption('All time');
  await app.expectText(/this result is partial/);

  app.setNetwork('online');
  await app.expectNoText(/^No connection/);
  await app.pressButton('Try again');
  await app.expectText('1 game found');
});

test('signing out removes the location cache', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await scanAllTime(app, [createGamePhoto('game.jpg')]);
  await expect.poll(() => app.readStoredFiles('scan-cache')).toHaveLength(1);
  await app.pressButton('Back');
  await signOut(app);
  await expect.poll(() => app.readStoredFiles('scan-cache')).toHaveLength(0);
});

test('revoking the permission removes the location cache', async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await openPhotoFinder(app, { sampleCount: 600 });
  await expect.poll(() => app.readStoredFiles('scan-cache')).toHaveLength(1);
  await app.configureCameraRoll({ access: 'denied' });
  await expect.poll(() => app.readStoredFiles('scan-cache')).toHaveLength(0);
});
