import { SECOND_MS } from '@/entities';
import type { DocumentReference } from 'firebase-admin/firestore';

import { tryConditionalWrite } from '../write-conflict';

/** Also the timeout of the function that holds a lease, so an expired lease has no live holder. */
export const LEASE_DURATION_SECONDS = 120;

interface Lease {
  workerId: string;
  expiresAt: number;
}

/** Acquires the lease if it is free, expired, or held by an earlier attempt with the same `workerId`. */
export async function acquireLease(leaseRef: DocumentReference, workerId: string): Promise<boolean> {
  const lease: Lease = { workerId, expiresAt: Date.now() + LEASE_DURATION_SECONDS * SECOND_MS };
  if (await tryConditionalWrite(leaseRef.create(lease))) return true;

  const snapshot = await leaseRef.get();
  const current = snapshot.data() as Lease | undefined;
  // A holder checks the queue after it releases the lease, so a released lease needs no takeover.
  if (!current || (current.workerId !== workerId && current.expiresAt > Date.now())) return false;
  return tryConditionalWrite(leaseRef.update({ ...lease }, { lastUpdateTime: snapshot.updateTime }));
}
