const MIN_BATCH_SIZE = 10;

/**
 * Returns a function that runs one download batch. The size halves after a failure and grows back
 * linearly, so that a slow connection finds a size that completes within the request timeout.
 */
export function createAdaptiveBatchRunner(maxBatchSize: number) {
  let batchSize = maxBatchSize;
  return async <Result>(downloadBatch: (batchSize: number) => Promise<Result>): Promise<Result> => {
    try {
      const result = await downloadBatch(batchSize);
      batchSize = Math.min(maxBatchSize, batchSize + MIN_BATCH_SIZE);
      return result;
    } catch (error) {
      batchSize = Math.max(MIN_BATCH_SIZE, Math.floor(batchSize / 2));
      throw error;
    }
  };
}
