// Renders the whole app with React Native's own components, which the browser tests never load.
import { expect, jest, test } from '@jest/globals';
import { fireEventAsync, render, screen } from '@testing-library/react-native';

import { createApp } from '@/app/create-app';
import { EMPTY_MANIFEST, HOUR_MS } from '@/entities';

import { createFakeCameraRoll } from '../fakes/camera-roll';
import { createMemoryFileStore, createMemoryStorage } from '../fakes/device';
import { buildGame, getVenue, REFERENCE } from '../support/builders';

jest.mock('@/app/global.css', () => ({}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({ createURL: () => 'grandstamp://' }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers({ now: Date.UTC(2024, 6, 1) });

/** Returns a repository whose other methods never answer, as on a stalled connection. */
function createStalledRepository(methods = {}) {
  return new Proxy(methods, { get: (target, name) => target[name] ?? (() => new Promise(() => {})) });
}

function createServices() {
  const game = buildGame();
  const { leagues, teams, venues } = REFERENCE;
  const user = { id: 'ann', handle: 'ann', displayName: 'Ann', favoriteTeamIds: [], privacy: 'public' };
  return {
    connectivity: { isOnline: () => true, subscribe: () => () => {} },
    accounts: { observeUserId: (listener) => listener(user.id) },
    profiles: { getUser: async () => user },
    catalogue: createStalledRepository({
      getManifest: async () => EMPTY_MANIFEST,
      getReferenceData: async () => ({ leagues, teams, venues }),
      getVenueSchedule: async () => [game],
    }),
    ownLogs: createStalledRepository({ listChangedLogs: async () => [], countLogs: async () => 0 }),
    sharedLogs: createStalledRepository(),
    follows: createStalledRepository(),
    notifications: { observeHasUnread: () => () => {} },
    storage: createMemoryStorage(),
    stagedPhotos: createMemoryFileStore(),
    scanCache: createMemoryFileStore(),
    cameraRoll: {
      ...createFakeCameraRoll([{ id: 'ph://a', takenAt: game.startAt + HOUR_MS, location: getVenue() }]),
      getAccess: async () => 'granted',
      getUri: (photoId) => photoId,
    },
  };
}

async function pressText(text) {
  await fireEventAsync.press(await screen.findByText(text));
}

test('a game found in the camera roll stamps the passport', async () => {
  const App = createApp(createServices);
  render(<App />);
  for (const text of ['Log', 'Photo Finder', 'Add', 'Added · View log', 'Open passport']) {
    await pressText(text);
  }
  expect(await screen.findByLabelText('TD Garden, Boston, stamped 17 Jun 2024, 1 visit')).toBeOnTheScreen();
});
