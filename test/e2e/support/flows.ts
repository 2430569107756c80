import { expect } from '@playwright/test';

import { offsetPosition } from '../../../dev/samples/sample-roll';
import { createFollow } from '../../../dev/tools/admin';
import { getVenue } from '../../support/builders';
import { createJpegFile } from '../../support/jpeg';
import { admin, createTestUser } from '../../support/users';

export async function openHomeGameDay(app) {
  await app.openTab('Log');
  await app.selectOption('NBA');
  await app.pickDate('Game date', '17 June 2024');
}

export async function openHomeGameForm(app) {
  await openHomeGameDay(app);
  await app.pressButton(/17 Jun 2024.*Boston Celtics/);
}

export async function saveLog(app) {
  await app.pressButton('Save');
  await app.expectText('Game log');
}

export async function deleteOpenLog(app) {
  await app.pressButton('Delete log');
  await app.pressButton('Delete');
}

export async function fillManualGame(app, overrides = {}) {
  const values = {
    'Home team': 'Dulwich Hamlet',
    'Away team': 'Lewes',
    Venue: 'Champion Hill',
    City: 'London',
    Country: 'england',
    ...overrides,
  };
  for (const [label, text] of Object.entries(values)) await app.fillField(label, text);
}

export async function signOut(app) {
  await app.openTab('Profile');
  await app.pressButton('Settings');
  await app.pressButton('Sign out');
}

/** Defaults to one hour into the home game, 300 m from the venue. */
export function createGamePhoto(
  name,
  { takenAt = '2024-06-17T21:30:07-04:00', venueId = 'td-garden', distanceMeters = 300 } = {},
) {
  return createJpegFile(name, { takenAt, location: offsetPosition(getVenue(venueId), distanceMeters) });
}

export function createBallparkPhoto(localTime, distanceMeters = 40) {
  return createGamePhoto(`${localTime.slice(0, 10)}.jpg`, {
    takenAt: `${localTime}:00-04:00`,
    venueId: 'fenway-park',
    distanceMeters,
  });
}

export async function openPhotoFinder(app, rollOptions) {
  await app.openTab('Log');
  await app.configureCameraRoll(rollOptions);
  await app.pressButton(/^Photo Finder/);
}

export async function scanAllTime(app, files) {
  await openPhotoFinder(app, { files: await Promise.all(files) });
  await app.selectOption('All time');
}

export function readDeviceStorage(app) {
  return app.page.evaluate(() => JSON.stringify(localStorage));
}

export async function waitForCache(app, ...expectedTexts) {
  for (const text of ['current-games', 'isComplete', ...expectedTexts]) {
    await expect.poll(() => readDeviceStorage(app)).toContain(text);
  }
}

/** Saves a log with a note, tagging a follower who has left since the form opened. */
export async function saveRejectedLog(openApp, user, contextOptions) {
  const follower = await createTestUser({ displayName: 'Former follower' });
  await createFollow(admin.db, follower.id, user.id);
  const app = await openApp(user, { path: '/games/home/log', ...contextOptions });
  await app.fillField('Note', 'Do not lose this');
  await app.pressButton('Tag people');
  await app.toggleCheckbox(/Former follower/);
  await app.pressButton(/^Done/);
  await admin.db.doc(`follows/${follower.id}_${user.id}`).delete();
  await saveLog(app);
  return app;
}
