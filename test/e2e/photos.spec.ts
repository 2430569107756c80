import { expect } from '@playwright/test';
import sharp from 'sharp';

import { getVenue } from '../support/builders';
import { createJpegFile } from '../support/jpeg';
import { createTestUser } from '../support/users';
import { test } from './support/fixtures';
import { deleteOpenLog, saveLog } from './support/flows';

async function saveLogWithPhotos(openApp, files) {
  const app = await openApp(await createTestUser(), { path: '/games/home/log' });
  await app.attachPhotos(await Promise.all(files));
  await app.expectButtons('Remove photo 1');
  await saveLog(app);
  await app.expectNoText('Pending');
  return app;
}

const ENCODING_CASES = [
  { input: { width: 640, height: 480 }, expected: { width: 640, height: 480 }, redCornerX: 0 },
  { input: { width: 4096, height: 2048 }, expected: { width: 2048, height: 1024 }, redCornerX: 0 },
  {
    input: { width: 2048, height: 1536, orientation: 6 },
    expected: { width: 1536, height: 2048 },
    redCornerX: 1535,
  },
];

for (const { input, expected, redCornerX } of ENCODING_CASES) {
  test(`${JSON.stringify(input)} is stored upright at ${expected.width}x${expected.height} without EXIF`, async ({
    openApp,
  }) => {
    const app = await saveLogWithPhotos(openApp, [
      createJpegFile('photo.jpg', { ...input, location: getVenue() }),
    ]);
    const [stored] = await app.readStoredFiles('media');
    const { width, height, exif } = await sharp(stored).metadata();
    const [red] = await sharp(stored)
      .extract({ left: redCornerX, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect({ width, height, exif }).toEqual(expected);
    expect(red).toBeGreaterThan(200);
  });
}

test('an eleventh photo is left out', async ({ openApp }) => {
  const app = await saveLogWithPhotos(
    openApp,
    Array.from({ length: 11 }, (_, index) => createJpegFile(`${index}.jpg`)),
  );
  expect(await app.readStoredFiles('media')).toHaveLength(10);
});

test('an unreadable file is left out with a message', async ({ openApp }) => {
  const corruptFile = { name: 'corrupt.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };
  const app = await saveLogWithPhotos(openApp, [corruptFile, createJpegFile('valid.jpg')]);
  await app.expectText("Saved without 1 photo: a file couldn't be read.");
  expect(await app.readStoredFiles('media')).toHaveLength(1);
});

test('the full-screen view pages through the photos', async ({ openApp }) => {
  const app = await saveLogWithPhotos(openApp, [createJpegFile('a.jpg'), createJpegFile('b.jpg')]);
  await app.pressButton('Open photo 1');
  await app.pressButton('Next photo');
  await app.expectText('2 of 2');
});

test('removing a photo, and then its log, removes the files', async ({ openApp }) => {
  const app = await saveLogWithPhotos(openApp, [createJpegFile('a.jpg'), createJpegFile('b.jpg')]);
  await app.pressButton('Hide stamp');
  await app.pressButton('Edit log');
  await app.pressButton('Remove photo 1');
  await saveLog(app);
  await expect.poll(() => app.readStoredFiles('media')).toHaveLength(1);
  await deleteOpenLog(app);
  await expect.poll(() => app.readStoredFiles('media')).toHaveLength(0);
});
