import { createStore } from '@/lib/store';

import type { Connectivity } from '../../interfaces';

const PROBE_INTERVAL_MS = 3000;

interface ConnectivityMonitor extends Connectivity {
  reportStatus(isOnline: boolean): void;
}

/**
 * Tracks connectivity from request outcomes. While it is offline and has subscribers, it calls
 * `probeServer` repeatedly. The probe must report its outcome through `reportStatus`.
 */
export function createConnectivityMonitor(probeServer: () => Promise<unknown>): ConnectivityMonitor {
  const status = createStore(true);
  let isProbeScheduled = false;

  function scheduleProbe(): void {
    if (isProbeScheduled || status.getState() || !status.hasSubscribers()) return;
    isProbeScheduled = true;
    setTimeout(async () => {
      if (!status.getState()) await Promise.allSettled([probeServer()]);
      isProbeScheduled = false;
      scheduleProbe();
    }, PROBE_INTERVAL_MS);
  }

  return {
    isOnline: status.getState,
    subscribe(listener) {
      const unsubscribe = status.subscribe(listener);
      scheduleProbe();
      return unsubscribe;
    },
    reportStatus(isOnline) {
      status.setState(isOnline);
      scheduleProbe();
    },
  };
}
