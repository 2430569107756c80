import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';

import {
  EMPTY_MANIFEST,
  EMPTY_REFERENCE_DATA,
  indexReferenceData,
  resolveGame,
  type CatalogueManifest,
  type Game,
  type GameDetails,
  type ReferenceData,
  type ReferenceIndex,
} from '@/entities';
import { PERSISTED_QUERY } from '@/lib/query-cache';

import { createRequiredContext } from './required-context';
import { useServices } from './services-context';

interface CatalogueData {
  manifest: CatalogueManifest;
  referenceData: ReferenceData;
}

interface CatalogueState {
  /** `manifest` and `reference` are empty until `isLoaded`. */
  manifest: CatalogueManifest;
  reference: ReferenceIndex;
  isLoaded: boolean;
  error: unknown;
  refetch(): Promise<unknown>;
}

const [CatalogueContext, useCatalogue] = createRequiredContext<CatalogueState>('CatalogueContext');
export { useCatalogue };

export function useGameDetails(game: Game): GameDetails {
  const { reference } = useCatalogue();
  return useMemo(() => resolveGame(game, reference), [game, reference]);
}

export function CatalogueProvider({ children }: { children: ReactNode }) {
  const { catalogue } = useServices();
  const { data, error, refetch } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['catalogue'],
    queryFn: async ({ client, queryKey }): Promise<CatalogueData> => {
      const cached = client.getQueryData<CatalogueData>(queryKey);
      const manifest = await catalogue.getManifest();
      const isCacheCurrent = cached?.manifest.referenceRevision === manifest.referenceRevision;
      return {
        manifest,
        referenceData: isCacheCurrent ? cached.referenceData : await catalogue.getReferenceData(),
      };
    },
  });

  const { manifest = EMPTY_MANIFEST, referenceData = EMPTY_REFERENCE_DATA } = data ?? {};
  const isLoaded = data !== undefined;
  const loadError = isLoaded ? undefined : error;
  const reference = useMemo(() => indexReferenceData(referenceData), [referenceData]);
  const state = useMemo(
    () => ({ manifest, reference, isLoaded, error: loadError, refetch }),
    [manifest, reference, isLoaded, loadError, refetch],
  );
  return <CatalogueContext value={state}>{children}</CatalogueContext>;
}
