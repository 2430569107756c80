import sharp from 'sharp';

function toRational(degrees) {
  return `${Math.round(Math.abs(degrees) * 1e6)}/1000000 0/1 0/1`;
}

/** Returns a blue JPEG whose stored top-left corner is red. `takenAt` is ISO 8601, with or without an offset. */
export function createJpeg({
  width = 640,
  height = 480,
  orientation = 1,
  takenAt,
  location,
  hasNoise = false,
} = {}) {
  const dateTags = takenAt && {
    DateTimeOriginal: `${takenAt.slice(0, 10).replaceAll('-', ':')} ${takenAt.slice(11, 19)}`,
    ...(takenAt.length > 19 && { OffsetTimeOriginal: takenAt.slice(19) }),
  };
  const gpsTags = location && {
    GPSLatitude: toRational(location.lat),
    GPSLatitudeRef: location.lat < 0 ? 'S' : 'N',
    GPSLongitude: toRational(location.lng),
    GPSLongitudeRef: location.lng < 0 ? 'W' : 'E',
  };
  // Noise gives the file the size of a real photo.
  const fill = hasNoise ? { noise: { type: 'gaussian', mean: 128, sigma: 15 } } : { background: 'blue' };
  return sharp({ create: { width, height, channels: 3, ...fill } })
    .composite([
      { input: { create: { width: 64, height: 64, channels: 3, background: 'red' } }, left: 0, top: 0 },
    ])
    .withMetadata({ orientation })
    .withExifMerge({ IFD2: { ...dateTags }, IFD3: { ...gpsTags } })
    .jpeg()
    .toBuffer();
}

export async function createJpegFile(name, options = {}) {
  return { name, mimeType: 'image/jpeg', buffer: await createJpeg(options) };
}
