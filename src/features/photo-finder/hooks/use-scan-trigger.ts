import { useEffect, useReducer } from 'react';

import type { PhotoAccess } from '@/api/repositories/interfaces';
import { useFeedback } from '@/context/feedback-context';
import { useServices } from '@/context/services-context';
import { useForegroundEffect } from '@/lib/hooks/use-foreground-effect';

/** `scanNumber` increases on request, and whenever a limited selection may have changed. */
export function useScanTrigger(access: PhotoAccess) {
  const { cameraRoll } = useServices();
  const { showError } = useFeedback();
  const [scanNumber, restartScan] = useReducer((number: number) => number + 1, 0);
  const isLimited = access === 'limited';

  // iOS reports a new selection through the listener. Android may report it only by resolving the picker call.
  useEffect(() => (isLimited ? cameraRoll.observeChanges(restartScan) : undefined), [cameraRoll, isLimited]);
  useForegroundEffect(() => {
    if (isLimited) restartScan();
  });
  const selectMorePhotos = () => cameraRoll.selectMorePhotos().then(restartScan, showError);

  return { scanNumber, restartScan, selectMorePhotos };
}
