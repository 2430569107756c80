import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useCatalogue } from '@/context/catalogue-context';

import { ErrorState, LoadingState } from './states';

/** Renders `children` once the catalogue is on the device, and offers manual entry if it cannot be reached. */
export function RequireCatalogue({
  onEnterManually,
  children,
}: {
  onEnterManually(): void;
  children: ReactNode;
}) {
  const { isLoaded, error, refetch } = useCatalogue();
  if (isLoaded) return children;
  if (!error) return <LoadingState />;
  return (
    <ErrorState error={error} onRetry={refetch}>
      <Button variant="link" label="Enter a game manually" onPress={onEnterManually} />
    </ErrorState>
  );
}
