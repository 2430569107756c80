import {
  decodeSchedule,
  EMPTY_MANIFEST,
  EMPTY_REFERENCE_DATA,
  getLeagueScheduleId,
  getVenueScheduleId,
  type CatalogueManifest,
  type Game,
  type ReferenceData,
} from '@/entities';

import type { FirebaseClient } from './firebase-client';
import type { CatalogueRepository } from '../../interfaces';
import { toEntity, toPlayerLines } from '../../mappers/documents';

export function createCatalogueRepository({
  readDocument,
  readDocuments,
}: FirebaseClient): CatalogueRepository {
  async function readJson(collection: string, id: string, emptyValue: object): Promise<string> {
    return (
      ((await readDocument(collection, id)).get('json') as string | undefined) ?? JSON.stringify(emptyValue)
    );
  }

  return {
    getManifest: async () =>
      JSON.parse(await readJson('catalogue', 'manifest', EMPTY_MANIFEST)) as CatalogueManifest,
    getReferenceData: async () =>
      JSON.parse(await readJson('catalogue', 'reference', EMPTY_REFERENCE_DATA)) as ReferenceData,
    getLeagueSchedule: async (leagueId, month) =>
      decodeSchedule(await readJson('leagueSchedules', getLeagueScheduleId(leagueId, month), [])),
    getVenueSchedule: async (venueId, year) =>
      decodeSchedule(await readJson('venueSchedules', getVenueScheduleId(venueId, year), [])),
    getGames: async (gameIds) => (await readDocuments('games', gameIds)).map(toEntity<Game>),
    getPlayerLines: async (gameIds, signal) =>
      (await readDocuments('playerLines', gameIds, signal)).flatMap(toPlayerLines),
  };
}
