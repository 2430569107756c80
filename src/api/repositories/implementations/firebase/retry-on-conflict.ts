import { getErrorCode } from '../../interfaces';

/**
 * Runs `transaction` a second time after a possible write conflict. The rules are evaluated before
 * preconditions, so a conflict can surface as `denied`. The second attempt reads the current state.
 */
export async function retryOnConflict<Result>(transaction: () => Promise<Result>): Promise<Result> {
  try {
    return await transaction();
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'denied' || code === 'unknown') return transaction();
    throw error;
  }
}
