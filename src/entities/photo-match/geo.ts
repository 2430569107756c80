import { getOrInsert } from '../common/collections';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface VenueLocation extends Coordinates {
  id: string;
}

export interface VenueDistance {
  venueId: string;
  distanceMeters: number;
}

const MATCH_RADIUS_METERS = 1500;
const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Must exceed `MATCH_RADIUS_METERS`, which is 0.0135 degrees of latitude. */
const LATITUDE_BAND_DEGREES = 0.014;

export function computeHaversineMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + scale * longitudeTerm)));
}

/** Cameras without a GPS fix write (0, 0), so that position counts as missing. */
export function hasCoordinates<Value extends Partial<Coordinates>>(
  value: Value,
): value is Value & Coordinates {
  return Number.isFinite(value.lat) && Number.isFinite(value.lng) && !(value.lat === 0 && value.lng === 0);
}

/** Indexes `venues` by latitude band. The returned function lists those within `MATCH_RADIUS_METERS`. */
export function createVenueLocator(
  venues: readonly VenueLocation[],
): (position: Coordinates) => VenueDistance[] {
  const getBand = (latitude: number) => Math.floor(latitude / LATITUDE_BAND_DEGREES);
  const venuesByBand = new Map<number, VenueLocation[]>();
  for (const venue of venues) {
    for (const offset of [-1, 0, 1]) {
      getOrInsert(venuesByBand, getBand(venue.lat) + offset, () => []).push(venue);
    }
  }

  return (position) => {
    const nearbyVenues: VenueDistance[] = [];
    for (const venue of venuesByBand.get(getBand(position.lat)) ?? []) {
      const distanceMeters = computeHaversineMeters(position, venue);
      if (distanceMeters <= MATCH_RADIUS_METERS) nearbyVenues.push({ venueId: venue.id, distanceMeters });
    }
    return nearbyVenues;
  };
}
