import { describe, expect, jest, test } from '@jest/globals';
import { assert, asyncProperty, integer } from 'fast-check';

import { ServiceError } from '@/api/repositories/interfaces';
import { DAY_MS, HOUR_MS } from '@/entities';
import { LISTING_SLICE_MS } from '@/features/photo-finder/scan/scan-camera-roll';

import { generateRoll, offsetPosition } from '../../dev/samples/sample-roll';
import { generateSampleCatalogue } from '../../dev/samples/sample-seasons';
import { createFakeCameraRoll } from '../fakes/camera-roll';
import { createMemoryFileStore } from '../fakes/device';
import { flattenLocations, matchAllPairs, toPhotoIdsByGameId } from '../support/all-pairs';
import { buildGame, getVenue, PROPERTY_OPTIONS, REFERENCE } from '../support/builders';
import { runScan } from '../support/scan';

const TAKEN_AT = buildGame().startAt + HOUR_MS;

function buildPhoto(id, overrides = {}) {
  return { id, takenAt: TAKEN_AT, modifiedAt: 1, location: offsetPosition(getVenue(), 50), ...overrides };
}

/** Scans `photos` once, and returns the roll and cache files for a second scan. */
async function prepareRescan(photos, options = {}) {
  const roll = createFakeCameraRoll(photos);
  const files = createMemoryFileStore();
  await runScan(roll, { files, ...options });
  roll.readPhotoIds.length = 0;
  return { roll, files };
}

test('a scan and a cached rescan both equal the all-pairs rule', async () => {
  const now = Date.UTC(2025, 0, 15);
  const games = generateSampleCatalogue({
    now,
    pastDayCount: 30,
    futureDayCount: 0,
    playersPerTeam: 0,
  }).games.map(({ game }) => game);
  const { venues } = REFERENCE;
  const check = async (seed, photoCount) => {
    const photos = generateRoll({
      seed,
      photoCount,
      games,
      venues,
      range: { from: now - 30 * DAY_MS, to: now },
      livesNearVenue: true,
    });
    const expected = matchAllPairs({ photos: flattenLocations(photos), venues, games });
    const options = { games, files: createMemoryFileStore() };
    expect(toPhotoIdsByGameId((await runScan(createFakeCameraRoll(photos), options)).matches)).toEqual(
      expected,
    );
    expect(toPhotoIdsByGameId((await runScan(createFakeCameraRoll(photos), options)).matches)).toEqual(
      expected,
    );
  };
  await assert(asyncProperty(integer(), integer({ min: 0, max: 400 }), check), PROPERTY_OPTIONS);
});

describe('first scan', () => {
  test('a photo at (0, 0) is without location', async () => {
    const roll = createFakeCameraRoll([buildPhoto('a', { location: { lat: 0, lng: 0 } })]);
    expect(await runScan(roll)).toMatchObject({ withoutLocationCount: 1, matches: [] });
  });

  test('an unreadable photo does not stop the scan', async () => {
    const result = await runScan(
      createFakeCameraRoll([
        buildPhoto('a'),
        buildPhoto('b', { location: new Error('I/O') }),
        buildPhoto('c'),
      ]),
    );
    expect([toPhotoIdsByGameId(result.matches), result.unreadableCount]).toEqual([{ game: ['a', 'c'] }, 1]);
  });

  test('a missing location permission rejects and caches nothing', async () => {
    const files = createMemoryFileStore();
    const roll = createFakeCameraRoll([
      buildPhoto('a', { location: new ServiceError('denied', 'No permission') }),
    ]);
    await expect(runScan(roll, { files })).rejects.toMatchObject({ code: 'denied' });
    expect(files.files.size).toBe(0);
  });

  test('45 photos on the edge of a listing slice are each read once', async () => {
    const photoIds = Array.from({ length: 45 }, (_, index) => `p${index}`).sort();
    const roll = createFakeCameraRoll(photoIds.map((id) => buildPhoto(id)));
    await runScan(roll, { range: { from: 1, to: TAKEN_AT + LISTING_SLICE_MS } });
    expect(roll.readPhotoIds.sort()).toEqual(photoIds);
  });

  test("a photo after midnight on New Year's Eve finds the previous year's game", async () => {
    const game = buildGame({ startAt: Date.parse('2024-01-01T02:00:00Z'), localDate: '2023-12-31' });
    const roll = createFakeCameraRoll([buildPhoto('a', { takenAt: game.startAt + 4 * HOUR_MS })]);
    expect((await runScan(roll, { games: [game] })).matches).toHaveLength(1);
  });

  test('a schedule failure is reported as partial', async () => {
    const catalogue = { getVenueSchedule: () => Promise.reject(new ServiceError('offline', 'Timed out')) };
    expect(await runScan(createFakeCameraRoll([buildPhoto('a')]), { catalogue })).toMatchObject({
      failedScheduleCount: 1,
    });
  });

  test('only a venue and a year are requested, once', async () => {
    const getVenueSchedule = jest.fn(async () => []);
    const photos = [
      buildPhoto('a'),
      buildPhoto('b'),
      buildPhoto('remote', { location: { lat: 10, lng: 10 } }),
    ];
    await runScan(createFakeCameraRoll(photos), { catalogue: { getVenueSchedule } });
    expect(getVenueSchedule.mock.calls).toEqual([['td-garden', 2024]]);
  });

  test('one photo of every burst is read before any second photo', async () => {
    const photos = [0, 1, 2].flatMap((day) =>
      ['a', 'b', 'c'].map((suffix) => buildPhoto(`${day}${suffix}`, { takenAt: TAKEN_AT - day * DAY_MS })),
    );
    const roll = createFakeCameraRoll(photos);
    await runScan(roll);
    expect(roll.readPhotoIds.slice(0, 3)).toEqual(['0b', '1b', '2b']);
  });
});

describe('rescan', () => {
  test('an old photo added later costs one read', async () => {
    const { roll, files } = await prepareRescan([buildPhoto('newer', { takenAt: TAKEN_AT + 30 * DAY_MS })]);
    roll.photos.push(buildPhoto('airdropped'));
    const { matches } = await runScan(roll, { files });
    expect([toPhotoIdsByGameId(matches), roll.readPhotoIds]).toEqual([
      { game: ['airdropped'] },
      ['airdropped'],
    ]);
  });

  test('an edited photo is read again', async () => {
    const { roll, files } = await prepareRescan([buildPhoto('a'), buildPhoto('b')]);
    roll.photos[1].modifiedAt++;
    await runScan(roll, { files });
    expect(roll.readPhotoIds).toEqual(['b']);
  });

  test('an unreadable photo is read again', async () => {
    const { roll, files } = await prepareRescan([
      buildPhoto('a'),
      buildPhoto('b', { location: new Error('I/O') }),
    ]);
    await runScan(roll, { files });
    expect(roll.readPhotoIds).toEqual(['b']);
  });

  test('a photo without location is read again after access is widened', async () => {
    const { roll, files } = await prepareRescan([buildPhoto('a'), buildPhoto('b', { location: null })], {
      access: 'limited',
    });
    await runScan(roll, { files, access: 'granted' });
    expect(roll.readPhotoIds).toEqual(['b']);
  });

  test('a photo removed from a limited selection no longer matches', async () => {
    const games = [buildGame(), buildGame({ id: 'later', startAt: TAKEN_AT + DAY_MS })];
    const { roll, files } = await prepareRescan([buildPhoto('a')], { games, access: 'limited' });
    roll.photos = [buildPhoto('b', { takenAt: TAKEN_AT + DAY_MS })];
    expect(toPhotoIdsByGameId((await runScan(roll, { games, files, access: 'limited' })).matches)).toEqual({
      later: ['b'],
    });
  });

  test.each([{ games: [] }, { venues: [] }])(
    'a catalogue that grew from %j matches without a read',
    async (earlierCatalogue) => {
      const { roll, files } = await prepareRescan([buildPhoto('a')], earlierCatalogue);
      const { matches } = await runScan(roll, { files });
      expect([matches.length, roll.readPhotoIds]).toEqual([1, []]);
    },
  );

  test('a cancelled scan resumes without repeating a read', async () => {
    const roll = createFakeCameraRoll(
      Array.from({ length: 100 }, (_, index) =>
        buildPhoto(`p${index}`, { takenAt: TAKEN_AT - index * DAY_MS }),
      ),
    );
    const files = createMemoryFileStore();
    const controller = new AbortController();
    const { scannedCount } = await runScan(roll, {
      files,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await runScan(roll, { files });
    expect(scannedCount).toBeLessThan(100);
    expect(roll.readPhotoIds).toHaveLength(100);
  });
});
