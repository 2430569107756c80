import type { CatalogueRepository } from '@/api/repositories/interfaces';
import { DAY_MS, getMonth, hashText, listScheduledMonths, toDeviceDate } from '@/entities';

import { generateRoll, type SamplePhoto } from '../samples/sample-roll';

const MONTHS_PER_LEAGUE = 10;
const ROLL_SEED = 7;

/** Generates a roll that includes some of the most recent games in the seeded catalogue. */
export async function loadSamplePhotos(
  catalogue: CatalogueRepository,
  photoCount: number,
): Promise<SamplePhoto[]> {
  if (photoCount === 0) return [];
  const [manifest, { leagues, venues }] = await Promise.all([
    catalogue.getManifest(),
    catalogue.getReferenceData(),
  ]);
  const currentMonth = getMonth(toDeviceDate(Date.now()));
  const requests = leagues.flatMap(({ id }) =>
    listScheduledMonths(manifest, id)
      .filter((month) => month < currentMonth)
      .slice(-MONTHS_PER_LEAGUE)
      .map((month) => catalogue.getLeagueSchedule(id, month)),
  );
  const games = (await Promise.all(requests)).flat();
  const to = Date.parse(currentMonth);
  return generateRoll({
    photoCount,
    games,
    venues,
    range: { from: to - 500 * DAY_MS, to },
    seed: ROLL_SEED,
    livesNearVenue: true,
  });
}

/** Returns a drawing of a stadium as a data URI. It varies with `photoId`. */
export function drawSamplePhoto(photoId: string): string {
  const hash = hashText(photoId);
  const horizon = 200 + (hash % 90);
  const centerX = 180 + (hash % 281);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <rect width="640" height="480" fill="hsl(${200 + (hash % 61)} 55% ${22 + (hash % 47)}%)"/>
    <path d="M0 ${horizon - 130}Q320 ${horizon - 40} 640 ${horizon - 130}V480H0Z" fill="hsl(${hash % 359} 30% 30%)"/>
    <path d="M0 ${horizon - 90}Q320 ${horizon} 640 ${horizon - 90}" fill="none" stroke="#fde9b0" stroke-width="12" stroke-dasharray="10 14"/>
    <ellipse cx="${centerX}" cy="${horizon + 230}" rx="560" ry="230" fill="hsl(${105 + (hash % 31)} 45% 38%)"/>
    <ellipse cx="${centerX}" cy="${horizon + 110}" rx="110" ry="42" fill="none" stroke="#fff" stroke-width="6"/>
    <path d="M${centerX} ${horizon}V480" stroke="#fff" stroke-width="6"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
