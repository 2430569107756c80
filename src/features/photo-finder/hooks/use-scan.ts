import { useQueryClient } from '@tanstack/react-query';
import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';

import { getErrorCode, type PhotoAccess } from '@/api/repositories/interfaces';
import { useCatalogue } from '@/context/catalogue-context';
import { useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import type { TimeRange } from '@/entities';

import { openLocationCache } from '../scan/location-cache';
import { scanCameraRoll, type ScanProgress } from '../scan/scan-camera-roll';

export interface ScanState {
  status: 'scanning' | 'done' | 'cancelled' | 'failed';
  progress: ScanProgress;
  error?: unknown;
}

const INITIAL_PROGRESS: ScanProgress = {
  totalCount: 0,
  scannedCount: 0,
  withoutLocationCount: 0,
  unreadableCount: 0,
  failedScheduleCount: 0,
  matches: [],
};

/** Scans once on mount, and cancels on unmount. Remount the caller to scan again. */
export function useScan(range: TimeRange, access: PhotoAccess): ScanState & { cancelScan(): void } {
  const { cameraRoll, catalogue, scanCache } = useServices();
  const { userId } = useSession();
  const { reference } = useCatalogue();
  const queryClient = useQueryClient();
  const [state, setState] = useState<ScanState>({ status: 'scanning', progress: INITIAL_PROGRESS });
  const controllerRef = useRef<AbortController>(null);

  const runScan = useEffectEvent(async (signal: AbortSignal) => {
    const publishState = (nextState: ScanState) => startTransition(() => setState(nextState));
    try {
      const progress = await scanCameraRoll({
        cameraRoll,
        range,
        signal,
        venues: reference.venues,
        cache: await openLocationCache(scanCache, userId, access),
        catalogue: {
          getVenueSchedule: (venueId, year) =>
            queryClient.fetchQuery({
              queryKey: ['venue-schedule', venueId, year],
              queryFn: () => catalogue.getVenueSchedule(venueId, year),
            }),
        },
        onProgress: (partial) => publishState({ status: 'scanning', progress: partial }),
      });
      publishState({ status: signal.aborted ? 'cancelled' : 'done', progress });
    } catch (error) {
      if (getErrorCode(error) === 'denied') await scanCache.removeFile(userId);
      publishState({ status: 'failed', progress: INITIAL_PROGRESS, error });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    void runScan(controller.signal);
    return () => controller.abort();
  }, []);

  return { ...state, cancelScan: () => controllerRef.current?.abort() };
}
