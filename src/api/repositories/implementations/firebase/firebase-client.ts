import type { Auth } from 'firebase/auth';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  runTransaction,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';

import { splitIntoChunks } from '@/entities';
import { runWithTimeout } from '@/lib/timeout';

import { createConnectivityMonitor } from './connectivity-monitor';
import { ServiceError } from '../../interfaces';
import { toEntity } from '../../mappers/documents';
import { toServiceError, type ErrorCodeMap } from '../../mappers/errors';

/** The SDK never detects a stalled connection, so a request that exceeds its timeout counts as offline. */
export const REQUEST_TIMEOUT_MS = 4500;
/** Allows for a Cloud Functions cold start plus SMTP delivery. */
export const CALLABLE_TIMEOUT_MS = 15_000;
const PARALLEL_READ_COUNT = 50;

export interface FirebaseSdk {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

interface RequestOptions {
  timeoutMs?: number;
  errorCodes?: ErrorCodeMap;
}

export type FirebaseClient = ReturnType<typeof createFirebaseClient>;

/** Wraps the SDK so that every call has a timeout, bypasses the SDK's cache and rejects with `ServiceError`. */
export function createFirebaseClient({ auth, db, functions }: FirebaseSdk) {
  const connectivity = createConnectivityMonitor(async () => {
    // Restarting the network drops stalled streams and resets the SDK's reconnect backoff.
    await disableNetwork(db);
    await enableNetwork(db);
    await readDocument('catalogue', 'manifest');
  });

  async function sendRequest<Result>(
    operation: (signal: AbortSignal) => Promise<Result>,
    { timeoutMs = REQUEST_TIMEOUT_MS, errorCodes }: RequestOptions = {},
  ): Promise<Result> {
    try {
      const result = await runWithTimeout(timeoutMs, operation);
      connectivity.reportStatus(true);
      return result;
    } catch (cause) {
      const error = toServiceError(cause, errorCodes);
      if (error.code !== 'unknown') connectivity.reportStatus(error.code !== 'offline');
      throw error;
    }
  }

  function readDocument(collection: string, id: string): Promise<DocumentSnapshot> {
    return sendRequest(() => getDocFromServer(doc(db, collection, id)));
  }

  /** Omits ids that do not exist. */
  async function readDocuments(
    collection: string,
    ids: readonly string[],
    signal?: AbortSignal,
  ): Promise<DocumentSnapshot[]> {
    const snapshots: DocumentSnapshot[] = [];
    for (const chunk of splitIntoChunks(ids, PARALLEL_READ_COUNT)) {
      if (signal?.aborted) throw new ServiceError('unknown', `The read of ${collection} was aborted`);
      snapshots.push(...(await Promise.all(chunk.map((id) => readDocument(collection, id)))));
    }
    return snapshots.filter((snapshot) => snapshot.exists());
  }

  async function runQuery<Entity>(
    query: Query,
    mapSnapshot: (snapshot: DocumentSnapshot) => Entity = toEntity,
  ): Promise<Entity[]> {
    return (await sendRequest(() => getDocsFromServer(query))).docs.map(mapSnapshot);
  }

  /**
   * All writes are transactions, because the SDK queues plain writes while offline and sends them later.
   * `operation` must read before it writes: on a stalled connection the commit is then never sent.
   */
  function commitTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return sendRequest((signal) =>
      runTransaction(
        db,
        async (transaction) => {
          const result = await operation(transaction);
          if (signal.aborted) throw new ServiceError('offline', 'Transaction timed out before its commit');
          return result;
        },
        { maxAttempts: 1 },
      ),
    );
  }

  async function callFunction<Result>(
    name: string,
    data: object,
    errorCodes?: ErrorCodeMap,
  ): Promise<Result> {
    const callable = httpsCallable<object, Result>(functions, name);
    return (await sendRequest(() => callable(data), { timeoutMs: CALLABLE_TIMEOUT_MS, errorCodes })).data;
  }

  return {
    auth,
    db,
    connectivity,
    sendRequest,
    readDocument,
    readDocuments,
    runQuery,
    commitTransaction,
    callFunction,
  };
}
