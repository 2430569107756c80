import { createJpegFile } from '../../support/jpeg';
import { createBallparkPhoto, fillManualGame, saveLog } from '../support/flows';

function pressButtons(...names) {
  return async (app) => {
    for (const name of names) await app.getByRole('button', name).first().click();
  };
}

/** Returns each route as [name, path, optional steps]. These open whether or not their data loads. */
export function listRoutes({ user, friend, stranger, manualGame }) {
  const passportPath = `/fans/${user.id}/passport`;
  return [
    ['feed', '/feed'],
    ['log-tab', '/log'],
    ['log-form', '/games/future/log'],
    ['manual-entry', '/manual-entry'],
    ['log-detail', `/logs/${user.id}_home`],
    ['friend-log', `/logs/${friend.id}_home`],
    ['season-search', '/seasons'],
    ['season', '/seasons/team/mlb-bos'],
    ['photo-finder', '/photo-finder'],
    ['passport', '/passport'],
    ...['games', 'venues', 'cities', 'teams', 'players'].map((key) => [key, `${passportPath}/${key}`]),
    ['venue', `${passportPath}/venue/${manualGame?.venueId ?? 'td-garden'}`],
    ['city', `${passportPath}/city/US:boston`],
    ['team', `${passportPath}/team/${manualGame?.awayTeamId ?? 'nba-bos'}`],
    ['player', `${passportPath}/player/p2`],
    ['profile', '/profile'],
    ['friend-profile', `/fans/${friend.id}`],
    ['friend-passport', `/fans/${friend.id}/passport`],
    ['private-profile', `/fans/${stranger.id}`],
    ['find-people', '/find-people', (app) => app.fillField('Search by handle or name', friend.handle)],
    ...['followers', 'following', 'requests'].map((kind) => [kind, `/connections/${kind}`]),
    ['tagged', '/tagged'],
    ['notifications', '/notifications'],
    ['settings', '/settings'],
    ['edit-profile', '/settings/profile'],
    ['team-sheet', '/settings/profile', pressButtons('Choose teams')],
    ['password', '/settings/password'],
    ['delete-account', '/settings/delete-account'],
    ['about', '/about'],
  ];
}

export async function addRollPhotos(app) {
  const files = await Promise.all([
    createBallparkPhoto('2024-07-04T16:00'),
    createBallparkPhoto('2023-05-10T14:00'),
    createBallparkPhoto('2023-05-11T14:00'),
    createBallparkPhoto('2023-05-12T14:00', 800),
  ]);
  await app.configureCameraRoll({ files });
}

function setPhotoAccess(access) {
  return async (app) => {
    await app.pressButton('Dev camera roll');
    await app.getByRole('combobox', 'Photo access').selectOption(access);
    await app.pressButton('Back to the app');
  };
}

async function showAllSuggestions(app) {
  await app.selectOption('All time');
  await app.expectText(/games found/);
}

async function saveLogWithPhoto(app) {
  await app.attachPhotos([await createJpegFile('photo.jpg')]);
  await app.expectButtons('Remove photo 1');
  await saveLog(app);
  await app.expectButtons('Hide stamp');
}

async function enterRepeatedGame(app, { homeTeamName, awayTeamName }) {
  await app.selectOption('Soccer');
  await fillManualGame(app, { 'Home team': homeTeamName, 'Away team': awayTeamName });
  await app.pickDate('Date', '10 August 2024');
  await app.pressButton('Save');
}

/** Returns the sheets, dialogs and results that need a full account. A null path continues from the previous view. */
export function listDetailViews({ user, manualGame }) {
  return [
    ['calendar', '/log', pressButtons(/^Game date/)],
    ['calendar-years', null, pressButtons(/change year$/)],
    ['calendar-months', null, pressButtons('2024')],
    ['edit-log', '/games/home/log'],
    ['tag-sheet', null, pressButtons('Tag people')],
    ['manual-errors', '/manual-entry', pressButtons('Save')],
    ['manual-suggestions', null, (app) => app.fillField('Venue', 'cent')],
    ['repeat-dialog', null, (app) => enterRepeatedGame(app, manualGame)],
    ['discard-dialog', null, pressButtons('Cancel', 'Back')],
    ['manual-log', `/logs/${user.id}_${manualGame.id}`],
    ['delete-dialog', null, pressButtons('Delete log')],
    ['missing-game', '/games/missing/log'],
    ['missing-fan', '/fans/missing'],
    ['finder-results', '/photo-finder', showAllSuggestions],
    ['finder-photos', null, pressButtons('Add with photos')],
    ['finder-dismissed', null, pressButtons('Close', 'Dismiss')],
    ['finder-range', '/photo-finder', (app) => app.selectOption('Custom')],
    ...['limited', 'undetermined', 'denied', 'unavailable'].map((access) => [
      `finder-${access}`,
      '/photo-finder',
      setPhotoAccess(access),
    ]),
    ['stamp-banner', '/games/same-day/log', saveLogWithPhoto],
    ['photo-viewer', `/logs/${user.id}_same-day`, pressButtons('Open photo 1')],
  ];
}
