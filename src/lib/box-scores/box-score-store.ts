import type { CatalogueRepository } from '@/api/repositories/interfaces';
import { groupBy, type GameLog } from '@/entities';

import type { AccountStorage } from '../account-storage';
import { createAdaptiveBatchRunner } from '../adaptive-batch';
import { coalesceRuns } from '../concurrency';
import { decodeBoxScores, encodeBoxScores, type BoxScoresByGameId } from './box-score-codec';
import { UNKNOWN_TIMESTAMP, type OwnLogsState } from '../logs/own-logs';
import { createStore, type ReadonlyStore } from '../store';

const CACHE_NAME = 'box-scores';
const MAX_BATCH_SIZE = 250;

export function needsBoxScore(log: GameLog): boolean {
  return log.status === 'attended' && log.source === 'provider';
}

/** Loads the cached box scores of the user's attended games. A game without one has no lines. */
export async function openBoxScoreStore(
  storage: AccountStorage,
  catalogue: CatalogueRepository,
  ownLogs: ReadonlyStore<OwnLogsState>,
) {
  const json = await storage.readCache(CACHE_NAME);
  const state = createStore<BoxScoresByGameId>(json ? decodeBoxScores(json) : new Map());
  const syncError = createStore<unknown>(undefined);

  const runBatch = createAdaptiveBatchRunner(MAX_BATCH_SIZE);

  async function fetchBoxScores(logs: GameLog[]): Promise<void> {
    const linesByGameId = groupBy(
      await catalogue.getPlayerLines(logs.map((log) => log.gameId)),
      (line) => line.gameId,
    );
    const { logsByGameId } = ownLogs.getState();
    const boxScores = new Map([...state.getState()].filter(([gameId]) => logsByGameId.has(gameId)));
    for (const { gameId, updatedAt } of logs) {
      boxScores.set(gameId, { revision: updatedAt, lines: linesByGameId.get(gameId) ?? [] });
    }
    state.setState(boxScores);
    await storage.writeCache(CACHE_NAME, encodeBoxScores(boxScores));
  }

  async function fetchOutdatedBoxScores(): Promise<void> {
    const outdatedLogs = ownLogs
      .getState()
      .logs.map(({ log }) => log)
      .filter((log) => needsBoxScore(log) && log.updatedAt !== UNKNOWN_TIMESTAMP)
      .filter((log) => state.getState().get(log.gameId)?.revision !== log.updatedAt);
    while (outdatedLogs.length > 0) {
      await runBatch((batchSize) => fetchBoxScores(outdatedLogs.splice(0, batchSize)));
    }
  }

  return {
    state: state as ReadonlyStore<BoxScoresByGameId>,
    /** The error of the last sync, or undefined if it succeeded. */
    syncError: syncError as ReadonlyStore<unknown>,
    /** Fetches the box scores that are missing or older than their log. Never rejects; see `syncError`. */
    syncBoxScores: coalesceRuns(async () => {
      if (!ownLogs.getState().isComplete) return;
      await fetchOutdatedBoxScores().then(() => syncError.setState(undefined), syncError.setState);
    }),
  };
}
