import {
  createVenueLocator,
  getDeviceTimeZone,
  hasCoordinates,
  SECOND_MS,
  toTimestamp,
  type Coordinates,
  type Venue,
} from '@/entities';
import { parse } from 'exifr/dist/lite.umd';

interface ExifTags {
  DateTimeOriginal?: string;
  OffsetTimeOriginal?: string;
  latitude?: number;
  longitude?: number;
}

/** A time without a UTC offset is read in the time zone of a nearby venue, or else of the device. */
export async function readExif(
  bytes: Uint8Array,
  venues: readonly Venue[],
): Promise<{ takenAt?: number; location: Coordinates | null }> {
  const tags = ((await parse(bytes, { reviveValues: false })) ?? {}) as ExifTags;
  const position = { lat: tags.latitude, lng: tags.longitude };
  const location = hasCoordinates(position) ? position : null;
  const [, exifDate, time, seconds] =
    /^(\d{4}:\d\d:\d\d) (\d\d:\d\d):(\d\d)/.exec(tags.DateTimeOriginal ?? '') ?? [];
  if (!exifDate || !time) return { location };

  const date = exifDate.replaceAll(':', '-');
  if (tags.OffsetTimeOriginal) {
    return { location, takenAt: Date.parse(`${date}T${time}:${seconds}${tags.OffsetTimeOriginal}`) };
  }
  const nearbyVenueId = location && createVenueLocator(venues)(location)[0]?.venueId;
  const timeZone = venues.find((venue) => venue.id === nearbyVenueId)?.timeZone ?? getDeviceTimeZone();
  return { location, takenAt: toTimestamp(date, time, timeZone) + Number(seconds) * SECOND_MS };
}
