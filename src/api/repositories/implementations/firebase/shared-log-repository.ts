import { arrayUnion, doc } from 'firebase/firestore';

import { decodeSchedule, parseLogId, splitIntoChunks, type GameLog, type PassportCounts } from '@/entities';

import type { FirebaseClient } from './firebase-client';
import {
  buildAccoladesQuery,
  buildGameListsQuery,
  buildGameLogsQuery,
  buildSpecialLogsQuery,
  buildTaggedLogsQuery,
  buildTimelineQuery,
} from './queries';
import { getErrorCode, MAX_AUTHORS_PER_QUERY, type SharedLogRepository } from '../../interfaces';
import { toEntity } from '../../mappers/documents';

const EMPTY_COUNTS: PassportCounts = { games: 0, venues: 0, cities: 0, teams: 0, players: 0 };

export function createSharedLogRepository({
  db,
  readDocument,
  runQuery,
  commitTransaction,
}: FirebaseClient): SharedLogRepository {
  return {
    async getLog(logId) {
      try {
        const snapshot = await readDocument('gameLogs', logId);
        return snapshot.exists() ? toEntity<GameLog>(snapshot) : null;
      } catch (error) {
        if (getErrorCode(error) === 'denied') return null;
        throw error;
      }
    },
    listTimeline: (authorIds, cursor, pageSize) =>
      runQuery(buildTimelineQuery(db, authorIds, cursor, pageSize)),
    async listLogsOfGame(gameId, authorIds) {
      const chunks = splitIntoChunks(authorIds, MAX_AUTHORS_PER_QUERY);
      return (
        await Promise.all(chunks.map((chunk) => runQuery<GameLog>(buildGameLogsQuery(db, gameId, chunk))))
      ).flat();
    },
    listTaggedLogs: (userId, cursor, pageSize) =>
      runQuery(buildTaggedLogsQuery(db, userId, cursor, pageSize)),
    getHiddenTagLogIds: async (userId) =>
      ((await readDocument('prefs', userId)).get('hiddenTagLogIds') as string[] | undefined) ?? [],
    hideTag: (userId, logId) =>
      commitTransaction(async (transaction) => {
        const prefs = await transaction.get(doc(db, 'prefs', userId));
        // `hiddenTagOwnerIds` lets account deletion find the log ids that contain the deleted user's id.
        const update = {
          hiddenTagLogIds: arrayUnion(logId),
          hiddenTagOwnerIds: arrayUnion(parseLogId(logId).userId),
        };
        transaction.set(prefs.ref, update, { merge: true });
      }),
    async getPassportCounts(userId) {
      const snapshot = await readDocument('passports', userId);
      const { games = 0, sharedCounts: counts = EMPTY_COUNTS } = (snapshot.data() ?? {}) as {
        games?: number;
        sharedCounts?: PassportCounts;
      };
      return { counts, privateGameCount: games - counts.games };
    },
    async listAttendedGames(userId) {
      const lists = await runQuery<{ json: string }>(buildGameListsQuery(db, userId));
      return lists.flatMap(({ json }) => decodeSchedule(json));
    },
    listSpecialLogs: (userId) => runQuery(buildSpecialLogsQuery(db, userId)),
    listAccolades: (userId) => runQuery(buildAccoladesQuery(db, userId)),
  };
}
