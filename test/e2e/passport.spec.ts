import { expect } from '@playwright/test';

import { seedCatalogue } from '../../catalogue/seed/seed-catalogue';
import { buildCatalogue, buildGame, buildLine } from '../support/builders';
import { admin, createTestUser } from '../support/users';
import { AWAY_GAME, BASEBALL_GAMES, FUTURE_GAME, HOME_GAME } from './support/catalogue';
import { createUserWithLogs, test } from './support/fixtures';
import { saveLog } from './support/flows';

async function openPassportWithGames(openApp) {
  const user = await createUserWithLogs([HOME_GAME, AWAY_GAME, BASEBALL_GAMES[0], FUTURE_GAME], {
    favoriteTeamIds: ['nba-bos'],
  });
  return openApp(user, { path: '/passport' });
}

async function readServerCounts(userId) {
  return (await admin.db.doc(`passports/${userId}`).get()).data();
}

test("an empty passport's outline leads to its first stamp", async ({ openApp }) => {
  const app = await openApp(await createTestUser({ favoriteTeamIds: ['nba-bos'] }), { path: '/passport' });
  await app.expectButtons('0 games', '0 venues', '0 cities', '0 teams', '0 players', 'Log your first game');
  await app.pressButton('Show 24 more');
  await app.pressButton('TD Garden, Boston, not stamped');
  await app.selectOption('2024');
  await app.toggleCheckbox(/17 Jun 2024/);
  await app.pressButton('Save 1 game');

  await app.expectText('Game 1 · new venue · 1 of 30');
  await app.expectButtons(
    '1 game',
    '1 venue',
    '1 city',
    'First game 17 Jun 2024',
    'TD Garden, Boston, stamped 17 Jun 2024, 1 visit',
  );
});

test('Players Seen sorted by points shows 50 points in 2 games first', async ({ openApp }) => {
  const app = await openPassportWithGames(openApp);
  const firstRow = app.getByRole('button', /\d+ points/).first();
  await app.pressButton('2 players');
  await app.expectText('Box scores for 2 of 3 games');
  await app.pressButton('Sort by rebounds');
  await expect(firstRow).toHaveAccessibleName(/^Joaquín/);
  await app.pressButton('Sort by points');
  await expect(firstRow).toHaveAccessibleName(/^Otis Quill · Boston Celtics · 2 games · 50 points/);
});

test('player search ignores accents', async ({ openApp }) => {
  const app = await openPassportWithGames(openApp);
  await app.pressButton('2 players');
  await app.fillField('Search players or teams', 'IBANEZ');
  await expect(app.getByRole('button', /\d+ points/)).toHaveText([/^Joaquín/]);
});

const DRILL_DOWNS = [
  { count: '3 venues', rows: /1 game$/, row: /^TD Garden/, expectedText: /formerly FleetCenter/ },
  { count: '2 cities', rows: /venues? \d games?$/, row: /^Boston/, expectedText: 'United States · 2 games' },
  {
    count: '5 teams',
    rows: /\dW \dL \d games?$/,
    row: /^Boston Celtics NBA · 1W 1L/,
    expectedText: '5 Nov 2023',
  },
  {
    count: '2 players',
    rows: /\d+ points/,
    row: /^Otis Quill/,
    expectedText: '5 Nov 2023 · 30 PTS · 3 REB · 1 AST',
  },
];

for (const { count, rows, row, expectedText } of DRILL_DOWNS) {
  test(`"${count}" opens a list of that length, which leads to a log`, async ({ openApp }) => {
    const app = await openPassportWithGames(openApp);
    await app.pressButton(count);
    await expect(app.getByRole('button', rows)).toHaveCount(parseInt(count, 10));
    await app.pressButton(row);
    await app.expectText(expectedText);
    await app.pressButton(/^#3 Dallas Mavericks/);
    await app.expectText('Game log');
  });
}

test('games are numbered in date order', async ({ openApp }) => {
  const app = await openPassportWithGames(openApp);
  await app.pressButton('3 games');
  await expect(app.getByRole('button', / at /)).toHaveText([
    /^#3.*17 Jun 2024/,
    /^#2.*5 Nov 2023/,
    /^#1.*1 May 2023/,
  ]);
});

test('year and league filters apply to counts and their lists', async ({ openApp }) => {
  const app = await openPassportWithGames(openApp);
  await app.toggleCheckbox('2023: 2 games');
  await app.expectButtons('2 games');
  await app.selectOption('NBA');
  await app.pressButton('1 game');
  await expect(app.getByRole('button', / at /)).toHaveText([/5 Nov 2023/]);
});

test('a record opens its game', async ({ openApp }) => {
  const app = await openPassportWithGames(openApp);
  await app.pressButton('Show all 5');
  await app.pressButton(/^239 Highest scoring · Basketball/);
  await app.expectText('Sun 5 Nov 2023');
});

test("a special moment shows the fan's note on the shelf", async ({ openApp }) => {
  const app = await openApp(await createTestUser(), { path: '/games/home/log' });
  await app.fillField('Note', 'Banner 18');
  await app.toggleCheckbox(/^Special moment/);
  await saveLog(app);
  await app.pressButton(/Open passport/);
  await app.expectButtons('Special moment 17 Jun 2024 “Banner 18”');
});

test('a deletion says what will be lost, then empties the passport', async ({ openApp }) => {
  const app = await openApp(await createUserWithLogs([HOME_GAME]), { path: '/passport' });
  await app.pressButton(/^First game/);
  await app.pressButton('Delete log');
  await app.expectText(/You'll lose your stamp for TD Garden, the “First game” accolade/);
  await app.pressButton('Delete');
  await app.expectButtons('0 games', '0 players');
  await app.expectNoText('First game');
});

test('a result seeded after the log reaches the device and the server', async ({ openApp }) => {
  const game = buildGame({
    id: `late-${Date.now()}`,
    localDate: '2022-03-01',
    startAt: Date.UTC(2022, 2, 2),
  });
  await seedCatalogue(
    admin.db,
    buildCatalogue([{ ...game, status: 'scheduled', homeScore: undefined, awayScore: undefined }]),
  );
  const user = await createUserWithLogs([game], { favoriteTeamIds: ['nba-bos'] });
  const app = await openApp(user, { path: '/passport' });
  await app.expectButtons('0 players', 'Boston Celtics 0W 0L');

  await seedCatalogue(admin.db, buildCatalogue([game], [buildLine(game.id)]));
  await expect.poll(() => readServerCounts(user.id)).toMatchObject({ players: 1 });
  await app.page.reload();
  await app.expectButtons('1 player', 'Boston Celtics 1W 0L');
});

test("another fan's passport is read-only", async ({ openApp }) => {
  const owner = await createUserWithLogs([HOME_GAME]);
  await expect.poll(() => readServerCounts(owner.id)).toMatchObject({ games: 1 });
  const app = await openApp(await createTestUser(), { path: `/fans/${owner.id}` });
  await app.pressButton('View passport');
  await expect(app.getByRole('button', /not stamped$/).first()).toBeDisabled();
  await app.pressButton(/^First game/);
  await app.expectButtons('Log this game too');
  await expect(app.getByRole('button', 'Edit log')).toHaveCount(0);
});

test("another fan's players load after their passport", async ({ openApp }) => {
  const friend = await createUserWithLogs([HOME_GAME, AWAY_GAME]);
  await expect.poll(() => readServerCounts(friend.id)).toMatchObject({ games: 2 });
  const app = await openApp(await createTestUser(), { path: `/fans/${friend.id}/passport` });
  await app.pressButton('2 players');
  await app.expectButtons(/^Otis Quill .* 50 points/);
});
