import { expect } from '@playwright/test';

import { createTestUser } from '../support/users';
import { AWAY_GAME, HOME_GAME } from './support/catalogue';
import { createUserWithLogs, listUserDocuments, test } from './support/fixtures';
import { fillManualGame, openHomeGameDay, saveLog } from './support/flows';

test("today's game of a favourite team is listed first and takes two taps", async ({ openApp }) => {
  const app = await openApp(await createTestUser({ favoriteTeamIds: ['mlb-bos', 'nba-bos'] }), {
    path: '/log',
  });
  await app.getByRole('button', /^NBA/).first().click();
  await saveLog(app);
  await app.expectText('Boston Celtics');
});

test('20 home games of one year take 24 taps and end in one summary', async ({ openApp }) => {
  const user = await createTestUser({ favoriteTeamIds: ['mlb-bos'] });
  const app = await openApp(user, { path: '/log' });
  await app.pressButton(/^Add a season/);
  await app.pressButton(/^Boston Red Sox/);
  await app.selectOption('2023');
  for (let day = 1; day <= 20; day++) await app.toggleCheckbox(new RegExp(` ${day} May 2023`));
  await app.pressButton('Save 20 games');

  await app.expectText('20 games added · 1 new venue');
  await expect.poll(() => listUserDocuments('gameLogs', user.id)).toHaveLength(20);
});

test("the team search filters a day's games", async ({ openApp }) => {
  const app = await openApp(await createTestUser());
  await openHomeGameDay(app);
  await app.fillField('Search by team', ' KNICKS ');
  await expect(app.getByRole('button', /^NBA/)).toHaveText([/New York Knicks/]);
});

test('an empty day names the covered seasons and leads to the nearest games', async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: '/log' });
  await app.selectOption('MLB');
  await app.pickDate('Game date', '4 July 1998');
  await app.expectText('The catalogue covers MLB: May 2023 and Jul 2024.');
  await app.pressButton('Later: Mon 1 May 2023');
  await app.expectText('New York Yankees');
});

test('the games of a doubleheader are numbered', async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: '/log' });
  await app.selectOption('MLB');
  await app.pressButton('Earlier: Thu 4 Jul 2024');
  await app.expectButtons(/Game 1 .*1:00\spm/i, /Game 2 .*5:00\spm/i);
});

test('picking a logged game opens its log for editing', async ({ openApp }) => {
  const user = await createUserWithLogs([HOME_GAME], { content: { note: 'Outdated' } });
  const app = await openApp(user);
  await openHomeGameDay(app);
  await app.expectText('Miami Heat');
  await app
    .getByRole('button', /Boston Celtics.*Attended/)
    .first()
    .click();
  await app.pressButton('Edit log');
  await app.fillField('Note', '');
  await app.fillField('Seat', ' Loge  12 ');
  await app.selectOption('4 stars');
  await saveLog(app);

  await app.expectText('Loge 12');
  await app.expectNoText('Outdated');
  await expect
    .poll(() => listUserDocuments('gameLogs', user.id))
    .toMatchObject([{ seat: 'Loge 12', rating: 4 }]);
});

test('a manual game at a venue picked by its former name stamps that venue', async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: '/manual-entry' });
  await app.fillField('Home team', 'mariners');
  await app.pressButton(/^Seattle Mariners/);
  await app.fillField('Away team', 'Montreal Expos');
  await app.fillField('Venue', 'safeco');
  await app.pressButton(/^T-Mobile Park/);
  await app.pickDate('Date', '10 June 2003');
  await saveLog(app);
  await app.pressButton(/Open passport/);
  await app.expectButtons('T-Mobile Park, Seattle, stamped 10 Jun 2003, 1 visit');
});

test('a manual game at a new venue can be edited', async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: '/manual-entry?date=2023-03-04' });
  await fillManualGame(app);
  await saveLog(app);
  await app.pressButton('Edit log');
  await fillManualGame(app, { 'Away team': 'Hastings United', 'Home score': '0', 'Away score': '0' });
  await saveLog(app);
  await app.expectNoText('Pending');

  await app.page.reload();
  await app.expectText('Hastings United');
  await expect(app.getText('0')).toHaveCount(2);
});

test('Going is blocked for a past manual game', async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: '/manual-entry?date=2023-03-04' });
  await fillManualGame(app);
  await app.selectOption('Going');
  await app.pressButton('Save');
  await app.expectText('Going is only for upcoming games');
});

test('a future game saves as Going and is listed as upcoming', async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: '/games/future/log' });
  await saveLog(app);
  await app.pressButton('Back');
  await app.openTab('Log');
  await app.expectText('Your upcoming games');
});

test('a double tap on "I was there" converts one Going log', async ({ openApp }) => {
  const user = await createUserWithLogs([AWAY_GAME, HOME_GAME], { content: { status: 'going' } });
  const app = await openApp(user, { path: '/log' });
  await app.getByRole('button', 'I was there').first().dblclick({ delay: 60 });
  await app.expectText(/^Game 1 /);
  await expect
    .poll(() => listUserDocuments('gameLogs', user.id))
    .toMatchObject([{ status: 'going' }, { status: 'attended' }]);
});

test('a Going log is deleted if the fan did not go', async ({ openApp }) => {
  const user = await createUserWithLogs([HOME_GAME], { content: { status: 'going' } });
  const app = await openApp(user, { path: '/log' });
  await app.pressButton("I didn't go");
  await app.pressButton('Remove log');
  await expect.poll(() => listUserDocuments('gameLogs', user.id)).toEqual([]);
});

test('entering a game that is already logged asks first', async ({ openApp }) => {
  const app = await openApp(await createUserWithLogs([HOME_GAME]));
  await openHomeGameDay(app);
  await app.expectText('Your recent games');
  await app.pressButton('Enter a game manually');
  await fillManualGame(app, { 'Home team': 'Boston Celtics', 'Away team': 'Dallas Mavericks' });
  await app.pressButton('Save');
  await app.expectText('Log this game again?');
});

test('a note over the limit shows its length and is not cut off', async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: '/games/home/log' });
  await app.fillField('Note', 'x'.repeat(1001));
  await app.pressButton('Save');
  await app.expectText('Use at most 1,000 characters');
  await app.expectText('1,001 / 1,000');
});

test('leaving asks before it discards typed text', async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: '/games/home/log' });
  await app.fillField('Note', 'Unsaved');
  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await expect(app.getByRole('textbox', 'Note')).toHaveValue('Unsaved');
});

test('a double tap on Save opens one log', async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: '/games/home/log' });
  await app.getByRole('button', 'Save').dblclick();
  await app.expectText('Game log');
  await expect(app.page.getByRole('alert')).toHaveCount(0);
  await app.pressButton('Back');
  await app.expectText('Follow fans to see their games');
});
