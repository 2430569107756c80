import { expect, test } from '@jest/globals';

import { parseSettings } from '@/lib/settings';

import { createMemoryMediaStore } from '../fakes/device';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};
const stores = { memory: createMemoryMediaStore() };

test.each(Object.keys(ENVIRONMENT))('a missing %s is named', (name) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: undefined }, stores)).toThrow(`${name} is required`);
});

test('no MediaStore is selected by default', () => {
  expect(parseSettings(ENVIRONMENT, stores).mediaStore).toBeUndefined();
});

test('the setting selects a MediaStore by name', () => {
  expect(parseSettings({ ...ENVIRONMENT, EXPO_PUBLIC_MEDIA_STORE: 'memory' }, stores).mediaStore).toBe(
    stores.memory,
  );
});

test('an unknown MediaStore lists the available ones', () => {
  expect(() => parseSettings({ ...ENVIRONMENT, EXPO_PUBLIC_MEDIA_STORE: 's3' }, stores)).toThrow(
    '"s3" is not one of [memory]',
  );
});
