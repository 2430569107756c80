import { expect, test } from '@jest/globals';

import { createAdaptiveBatchRunner } from '@/lib/adaptive-batch';

test('the batch size halves until a download completes', async () => {
  const runBatch = createAdaptiveBatchRunner(200);
  const batchSizes = [];
  async function downloadOnSlowLink(batchSize) {
    batchSizes.push(batchSize);
    if (batchSize > 60) throw new Error('Timed out');
  }
  for (let attempt = 0; attempt < 4; attempt++) await Promise.allSettled([runBatch(downloadOnSlowLink)]);
  expect(batchSizes).toEqual([200, 100, 50, 60]);
});
