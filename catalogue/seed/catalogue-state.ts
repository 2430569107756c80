import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import {
  decodeSchedule,
  EMPTY_REFERENCE_DATA,
  indexById,
  removeDuplicates,
  type CatalogueManifest,
  type ProviderGame,
  type ReferenceData,
  type Season,
} from '@/entities';

import type { Catalogue } from '../read/read-catalogue';

interface GameChecksums {
  game: string;
  lines?: string;
}

/** Everything that the aggregate documents of a seeded database hold. */
export interface CatalogueState extends Pick<CatalogueManifest, 'seasons' | 'credits' | 'notice'> {
  reference: ReferenceData;
  games: ProviderGame[];
  checksumsByGameId: Map<string, GameChecksums>;
}

export function computeChecksum(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 11);
}

/** Returns the stored aggregate documents by path, and the state that they describe. */
export async function readStoredState(
  db: Firestore,
): Promise<{ state: CatalogueState; jsonByPath: Map<string, string> }> {
  const readCollection = async (name: string) =>
    new Map(
      (await db.collection(name).get()).docs.map((document) => [
        document.ref.path,
        document.get('json') as string,
      ]),
    );
  const [metadata, schedules, venueSchedules, checksums] = await Promise.all([
    readCollection('catalogue'),
    readCollection('leagueSchedules'),
    readCollection('venueSchedules'),
    readCollection('seedChecksums'),
  ]);

  const manifest = JSON.parse(metadata.get('catalogue/manifest') ?? '{}') as Partial<CatalogueManifest>;
  const reference = JSON.parse(metadata.get('catalogue/reference') ?? '{}') as Partial<ReferenceData>;
  return {
    jsonByPath: new Map([...metadata, ...schedules, ...venueSchedules, ...checksums]),
    state: {
      reference: { ...EMPTY_REFERENCE_DATA, ...reference },
      games: [...schedules.values()].flatMap(decodeSchedule),
      checksumsByGameId: new Map(
        [...checksums.values()].flatMap((json) => JSON.parse(json) as [string, GameChecksums][]),
      ),
      seasons: manifest.seasons ?? [],
      credits: manifest.credits ?? [],
      notice: manifest.notice,
    },
  };
}

function mergeById<Item extends { id: string }>(
  storedItems: readonly Item[],
  newItems: readonly Item[],
): Item[] {
  return [...indexById([...storedItems, ...newItems]).values()];
}

function mergeSeasons(storedSeasons: Season[], catalogue: Catalogue): Season[] {
  const seasonsByKey = new Map(storedSeasons.map((season) => [`${season.leagueId} ${season.name}`, season]));
  for (const { game, seasonName } of catalogue.games) {
    const key = `${game.leagueId} ${seasonName}`;
    const { firstDate = game.localDate, lastDate = game.localDate } = seasonsByKey.get(key) ?? {};
    seasonsByKey.set(key, {
      leagueId: game.leagueId,
      name: seasonName,
      firstDate: game.localDate < firstDate ? game.localDate : firstDate,
      lastDate: game.localDate > lastDate ? game.localDate : lastDate,
    });
  }
  return [...seasonsByKey.values()].sort((left, right) => left.firstDate.localeCompare(right.firstDate));
}

/** Overlays `catalogue` on `stored`. Nothing is removed, because logs may refer to it. */
export function mergeCatalogue(stored: CatalogueState, catalogue: Catalogue): CatalogueState {
  const checksumsByGameId = new Map(stored.checksumsByGameId);
  for (const { game, lines } of catalogue.games) {
    checksumsByGameId.set(game.id, {
      game: computeChecksum(game),
      lines: lines.length > 0 ? computeChecksum(lines) : checksumsByGameId.get(game.id)?.lines,
    });
  }
  return {
    reference: {
      leagues: mergeById(stored.reference.leagues, catalogue.leagues),
      teams: mergeById(stored.reference.teams, catalogue.teams),
      venues: mergeById(stored.reference.venues, catalogue.venues),
    },
    games: mergeById(
      stored.games,
      catalogue.games.map(({ game }) => game),
    ),
    checksumsByGameId,
    seasons: mergeSeasons(stored.seasons, catalogue),
    credits: removeDuplicates([...stored.credits, ...catalogue.credits]),
    notice: catalogue.notice,
  };
}
