import {
  compareGames,
  createRandomId,
  encodeSchedule,
  getGameScheduleId,
  getVenueScheduleId,
  getYear,
  groupBy,
  omitUndefined,
  removeDuplicates,
  splitIntoChunks,
  type CatalogueManifest,
} from '@/entities';

import { computeChecksum, mergeCatalogue, type CatalogueState } from './catalogue-state';
import type { Catalogue } from '../read/read-catalogue';

const GAME_IDS_PER_CHANGE = 300;

export interface DocumentWrite {
  path: string;
  /** Absent for a deletion. */
  data?: object;
}

/** Returns the JSON of every aggregate document that describes `state`, by path. */
function buildAggregates(state: CatalogueState): Map<string, string> {
  const jsonByPath = new Map<string, string>();
  const games = [...state.games].sort(compareGames);
  const { seasons, credits, notice } = state;
  const manifest: CatalogueManifest = {
    referenceRevision: computeChecksum(state.reference),
    scheduleRevisions: {},
    yearsByVenueId: {},
    seasons,
    credits,
    notice,
  };

  for (const [id, venueGames] of groupBy(games, (game) =>
    getVenueScheduleId(game.venueId, getYear(game.localDate)),
  )) {
    jsonByPath.set(`venueSchedules/${id}`, encodeSchedule(venueGames));
  }
  for (const [venueId, venueGames] of groupBy(games, (game) => game.venueId)) {
    manifest.yearsByVenueId[venueId] = removeDuplicates(venueGames.map((game) => getYear(game.localDate)));
  }
  for (const [id, monthGames] of groupBy(games, getGameScheduleId)) {
    const json = encodeSchedule(monthGames);
    manifest.scheduleRevisions[id] = computeChecksum(json);
    jsonByPath.set(`leagueSchedules/${id}`, json);
    jsonByPath.set(
      `seedChecksums/${id}`,
      JSON.stringify(monthGames.map((game) => [game.id, state.checksumsByGameId.get(game.id)])),
    );
  }
  jsonByPath.set('catalogue/reference', JSON.stringify(state.reference));
  jsonByPath.set('catalogue/manifest', JSON.stringify(manifest));
  return jsonByPath;
}

function planAggregateWrites(state: CatalogueState, storedJsonByPath: Map<string, string>): DocumentWrite[] {
  const jsonByPath = buildAggregates(state);
  const updates = [...jsonByPath].filter(([path, json]) => json !== storedJsonByPath.get(path));
  const emptiedPaths = [...storedJsonByPath.keys()].filter((path) => !jsonByPath.has(path));
  return [
    ...updates.map(([path, json]) => ({ path, data: { json } })),
    ...emptiedPaths.map((path) => ({ path })),
  ];
}

/** Firestore rejects undefined values, and the id is already in the path. */
function toDocumentWrite(collection: string, { id, ...fields }: { id: string }): DocumentWrite {
  return { path: `${collection}/${id}`, data: omitUndefined(fields) };
}

function planReferenceWrites(catalogue: Catalogue, stored: CatalogueState): DocumentWrite[] {
  return (['leagues', 'teams', 'venues'] as const).flatMap((collection) => {
    const storedChecksums = new Set(stored.reference[collection].map(computeChecksum));
    return catalogue[collection]
      .filter((item) => !storedChecksums.has(computeChecksum(item)))
      .map((item) => toDocumentWrite(collection, item));
  });
}

function planGameWrites(catalogue: Catalogue, stored: CatalogueState, merged: CatalogueState) {
  const writes: DocumentWrite[] = [];
  const modifiedGameIds: string[] = [];
  const storedGameIds = new Set(stored.games.map((game) => game.id));
  for (const { game, lines } of catalogue.games) {
    const previous = stored.checksumsByGameId.get(game.id);
    const current = merged.checksumsByGameId.get(game.id);
    const hasGameChanged = previous?.game !== current?.game;
    const haveLinesChanged = previous?.lines !== current?.lines;
    if (hasGameChanged) writes.push(toDocumentWrite('games', game));
    if (haveLinesChanged) {
      const data = {
        lines: lines.map(({ playerId, playerName, teamId, stats }) => ({
          playerId,
          playerName,
          teamId,
          stats,
        })),
      };
      writes.push({ path: `playerLines/${game.id}`, data });
    }
    if (storedGameIds.has(game.id) && (hasGameChanged || haveLinesChanged)) modifiedGameIds.push(game.id);
  }
  return { writes, modifiedGameIds };
}

/**
 * Returns the writes that apply `catalogue`, as phases to commit in order. Checksums follow the
 * documents that they cover, so rerunning an interrupted seed completes it.
 */
export function planWrites(
  catalogue: Catalogue,
  stored: CatalogueState,
  storedJsonByPath: Map<string, string>,
): DocumentWrite[][] {
  const merged = mergeCatalogue(stored, catalogue);
  const { writes: gameWrites, modifiedGameIds } = planGameWrites(catalogue, stored, merged);
  const changeWrites: DocumentWrite[] = splitIntoChunks(modifiedGameIds, GAME_IDS_PER_CHANGE).map(
    (gameIds) => ({
      path: `catalogueChanges/${createRandomId()}`,
      data: { gameIds },
    }),
  );
  if (stored.games.length > 0 && computeChecksum(stored.reference) !== computeChecksum(merged.reference)) {
    changeWrites.push({ path: `catalogueChanges/${createRandomId()}`, data: { refreshAfterUserId: '' } });
  }
  const aggregateWrites = planAggregateWrites(merged, storedJsonByPath);
  const holdsChecksums = ({ path }: DocumentWrite) =>
    path.startsWith('seedChecksums/') || path === 'catalogue/manifest';
  return [
    [...planReferenceWrites(catalogue, stored), ...gameWrites],
    aggregateWrites.filter((write) => !holdsChecksums(write)),
    changeWrites,
    aggregateWrites.filter(holdsChecksums),
  ];
}
