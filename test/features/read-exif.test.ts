import { expect, test } from '@jest/globals';

import { readExif } from '../../dev/app/read-exif';
import { getVenue, REFERENCE } from '../support/builders';
import { createJpeg } from '../support/jpeg';

async function readGeneratedExif(options) {
  return readExif(new Uint8Array(await createJpeg(options)), REFERENCE.venues);
}

test('an EXIF offset determines the instant', async () => {
  const { takenAt } = await readGeneratedExif({ takenAt: '2025-07-24T09:30:18+02:00' });
  expect(takenAt).toBe(Date.parse('2025-07-24T07:30:18Z'));
});

test("a time without an offset is in the nearby venue's time zone", async () => {
  const { takenAt } = await readGeneratedExif({ takenAt: '2024-06-17T21:30:05', location: getVenue() });
  expect(takenAt).toBe(Date.parse('2024-06-18T01:30:05Z'));
});

test('southern and western coordinates are negative', async () => {
  const location = { lat: -0.25, lng: -36.5 };
  expect((await readGeneratedExif({ location })).location).toEqual(location);
});
