import { useSyncExternalStore } from 'react';

import type { Services } from '@/api/repositories/interfaces';

import { createRequiredContext } from './required-context';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
