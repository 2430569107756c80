import { GrpcStatus } from 'firebase-admin/firestore';

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Resolves to false if `write` failed on a precondition, and rethrows any other error. */
export async function tryConditionalWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (CONFLICT_CODES.includes((error as { code?: unknown }).code)) return false;
    throw error;
  }
}
