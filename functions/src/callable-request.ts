import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, onCall, type CallableOptions, type CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';

import { isAccountDeleted } from './account/tombstone';

/** Reports an unexpected error as `unknown`, because the client SDK uses `internal` for network failures too. */
export function defineCallable(
  options: CallableOptions,
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
) {
  return onCall(options, (request) =>
    handleRequest(request).catch((error: unknown) => {
      if (error instanceof HttpsError) throw error;
      logger.error('Unhandled error in callable', error);
      throw new HttpsError('unknown', 'Unhandled server error');
    }),
  );
}

export function parseRequestData<Data>(request: CallableRequest<unknown>, schema: z.ZodType<Data>): Data {
  const result = schema.safeParse(request.data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

/** Returns the caller's user id under the conditions of `isActiveUser` in the security rules. */
export async function requireActiveUser(db: Firestore, { auth }: CallableRequest<unknown>): Promise<string> {
  if (!auth?.token.verifiedEmail || (await isAccountDeleted(db, auth.uid))) {
    throw new HttpsError('unauthenticated', 'Caller is not an active, verified user');
  }
  return auth.uid;
}

/** Returns the last X-Forwarded-For entry, which Google's front end appends. A client can forge earlier ones. */
export function getCallerAddress({ rawRequest }: CallableRequest<unknown>): string {
  return (
    rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.socket.remoteAddress ?? ''
  );
}
