import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import type { PhotoAccess } from '@/api/repositories/interfaces';
import { Spinner } from '@/components/commons/loading';
import { RequireCatalogue } from '@/components/commons/require-catalogue';
import { AsyncContent } from '@/components/commons/states';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/scrolling';
import { useCatalogue } from '@/context/catalogue-context';
import { toDeviceDate } from '@/entities';
import { useNow } from '@/lib/hooks/use-now';

import { AccessExplanation } from './access-explanation';
import { MissingGamesPanel } from './missing-games-panel';
import { createRangeSelection, RangePicker, toTimeRange } from './range-picker';
import { ScanResults } from './scan-results';
import { usePhotoAccess } from '../hooks/use-photo-access';
import { useScanTrigger } from '../hooks/use-scan-trigger';

interface PhotoFinderProps {
  onOpenLog(logId: string): void;
  onEnterManually(): void;
}

function Scanner({ access, onOpenLog, onEnterManually }: PhotoFinderProps & { access: PhotoAccess }) {
  const { manifest } = useCatalogue();
  const today = toDeviceDate(useNow());
  const [selection, setSelection] = useState(() => createRangeSelection('recent', today));
  const { scanNumber, restartScan, selectMorePhotos } = useScanTrigger(access);

  return (
    <ScanResults
      key={[scanNumber, access, selection.firstDate, selection.lastDate, manifest.referenceRevision].join()}
      range={toTimeRange(selection)}
      access={access}
      onRestart={restartScan}
      onOpenLog={onOpenLog}
      header={
        <>
          <RangePicker selection={selection} today={today} onChange={setSelection} />
          {access === 'limited' && (
            <Notice icon={Info} message="Only the photos you selected are scanned.">
              <Button variant="outline" label="Choose more photos" onPress={selectMorePhotos} />
            </Notice>
          )}
        </>
      }
      footer={
        <>
          {selection.preset !== 'all' && (
            <Button
              variant="outline"
              label="Look further back"
              onPress={() => setSelection(createRangeSelection('all', today))}
            />
          )}
          <MissingGamesPanel onEnterManually={onEnterManually} />
        </>
      }
    />
  );
}

export function PhotoFinder(props: PhotoFinderProps) {
  const { access: accessResult } = usePhotoAccess();
  return (
    <AsyncContent result={accessResult} placeholder={<Spinner />}>
      {(access) =>
        access === 'granted' || access === 'limited' ? (
          <RequireCatalogue onEnterManually={props.onEnterManually}>
            <Scanner access={access} {...props} />
          </RequireCatalogue>
        ) : (
          <ScrollBody>
            <AccessExplanation access={access} />
            <MissingGamesPanel onEnterManually={props.onEnterManually} />
          </ScrollBody>
        )
      }
    </AsyncContent>
  );
}
