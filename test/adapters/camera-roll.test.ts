import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { PermissionsAndroid, Platform } from 'react-native';

import { createDeviceCameraRoll } from '@/api/repositories/implementations/device/camera-roll';
import { HOUR_MS } from '@/entities';

import { mediaLibraryState, resetMediaLibrary } from '../fakes/media-library';
import { buildGame, getVenue } from '../support/builders';
import { runScan } from '../support/scan';

jest.mock('expo-media-library', () => jest.requireActual('../fakes/media-library'));
jest.mock('expo-linking', () => ({}));
jest.mock('expo', () => ({
  requireOptionalNativeModule: (name) =>
    jest.requireActual('../fakes/media-library').mediaLibraryState.nativeModules[name] ?? null,
}));

const TAKEN_AT = buildGame().startAt + HOUR_MS;
const roll = createDeviceCameraRoll();

function addAsset(overrides = {}) {
  const location = { latitude: getVenue().lat, longitude: getVenue().lng };
  mediaLibraryState.assets.push({
    id: 'ph://a',
    mediaType: 'image',
    creationTime: TAKEN_AT,
    modificationTime: TAKEN_AT,
    location,
    ...overrides,
  });
}

function simulateAndroid({ apiLevel, hasMediaLocation }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(hasMediaLocation);
}

beforeEach(resetMediaLibrary);
afterEach(() => jest.restoreAllMocks());

test.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'granted', granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ status: 'granted', granted: true, accessPrivileges: 'all' }, 'granted'],
])('the permission %j is %s', async (permission, expected) => {
  mediaLibraryState.permission = permission;
  expect(await roll.getAccess()).toBe(expected);
});

test('permission is requested for photos only', async () => {
  await roll.requestAccess();
  expect(mediaLibraryState.calls).toEqual([['requestPermissionsAsync', false, ['photo']]]);
});

test('the limited picker gets the argument that Android requires', async () => {
  await roll.selectMorePhotos();
  expect(mediaLibraryState.calls).toEqual([['presentPermissionsPicker', ['photo']]]);
});

test('a build without the native module is unavailable', async () => {
  mediaLibraryState.nativeModules = {};
  expect(await roll.getAccess()).toBe('unavailable');
});

test('a permission call that throws, as in Expo Go, is unavailable', async () => {
  mediaLibraryState.permission = new Error('Not supported in Expo Go');
  expect(await roll.requestAccess()).toBe('unavailable');
});

test('Android without ACCESS_MEDIA_LOCATION is denied', async () => {
  simulateAndroid({ apiLevel: 34, hasMediaLocation: false });
  expect(await roll.getAccess()).toBe('denied');
});

test('Android 9 needs no ACCESS_MEDIA_LOCATION', async () => {
  simulateAndroid({ apiLevel: 28, hasMediaLocation: false });
  expect(await roll.getAccess()).toBe('granted');
});

test('a redacted location on Android is a denial, not a missing location', async () => {
  simulateAndroid({ apiLevel: 34, hasMediaLocation: false });
  addAsset({ location: null });
  await expect(roll.readLocation('ph://a')).rejects.toMatchObject({ code: 'denied' });
});

test('a photo that is only in iCloud matches without a download', async () => {
  addAsset();
  const { matches } = await runScan(roll);
  expect([matches.length, mediaLibraryState.calls]).toEqual([1, [['getLocation', 'ph://a']]]);
});

test.each([0, null])(
  'a creation time of %s is not replaced by the modification time',
  async (creationTime) => {
    addAsset({ creationTime });
    expect(await roll.listPhotos({ from: 0, to: Infinity })).toEqual([]);
  },
);

test('videos are not listed', async () => {
  addAsset({ mediaType: 'video' });
  expect(await roll.listPhotos({ from: 0, to: Infinity })).toEqual([]);
});

test('the range includes its start and excludes its end', async () => {
  addAsset({ id: 'start', creationTime: 100 });
  addAsset({ id: 'end', creationTime: 200 });
  expect(await roll.listPhotos({ from: 100, to: 200 })).toMatchObject([{ id: 'start', takenAt: 100 }]);
});
