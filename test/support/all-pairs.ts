import { computeHaversineMeters, indexById } from '@/entities';

const HOUR_MS = 3_600_000;

/** The specification's rule, applied to every photo and every game. Returns sorted photo ids by game id. */
export function matchAllPairs({ photos, venues, games }) {
  const venuesById = indexById(venues);
  const photoIdsByGameId = {};
  for (const photo of photos) {
    if (!photo.takenAt || photo.lat === undefined) continue;
    for (const game of games) {
      const isInWindow =
        photo.takenAt >= game.startAt - 2 * HOUR_MS && photo.takenAt <= game.startAt + 5 * HOUR_MS;
      if (
        isInWindow &&
        game.status !== 'postponed' &&
        computeHaversineMeters(photo, venuesById.get(game.venueId)) <= 1500
      ) {
        photoIdsByGameId[game.id] = [...(photoIdsByGameId[game.id] ?? []), photo.id].sort();
      }
    }
  }
  return photoIdsByGameId;
}

export function toPhotoIdsByGameId(matches) {
  return Object.fromEntries(
    matches.map(({ game, photos }) => [game.id, photos.map((photo) => photo.id).sort()]),
  );
}

export function flattenLocations(rollPhotos) {
  return rollPhotos.map(({ id, takenAt, location }) => ({
    id,
    takenAt,
    lat: location?.lat,
    lng: location?.lng,
  }));
}
