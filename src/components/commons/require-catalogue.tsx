import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useCatalogue } from '@/context/catalogue-context';

import { AsyncContent } from './states';

export function ManualEntryLink({ onPress }: { onPress(): void }) {
  return <Button variant="link" label="Enter a game manually" onPress={onPress} />;
}

/** Renders `children` once the catalogue is on the device, and offers manual entry if it cannot be reached. */
export function RequireCatalogue({
  onEnterManually,
  children,
}: {
  onEnterManually(): void;
  children: ReactNode;
}) {
  const { isLoaded, error, refetch } = useCatalogue();
  return (
    <AsyncContent
      result={{ data: isLoaded || undefined, error, refetch }}
      errorAction={<ManualEntryLink onPress={onEnterManually} />}
    >
      {() => children}
    </AsyncContent>
  );
}
