import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { formatCount, formatNumber, joinWithDots } from '@/lib/format';

import type { ScanState } from '../hooks/use-scan';

interface ScanStatusProps {
  scan: ScanState;
  foundCount: number;
  onCancel(): void;
  onRestart(): void;
}

/** Keeps the same rows during and after a scan, so that the suggestions below it stay in position. */
export function ScanStatus({ scan: { status, progress }, foundCount, onCancel, onRestart }: ScanStatusProps) {
  const { totalCount, scannedCount, withoutLocationCount, unreadableCount, failedScheduleCount } = progress;
  const isScanning = status === 'scanning';
  const isPartial = failedScheduleCount > 0;
  const emptyTitle = isScanning ? 'Scanning…' : 'No new games';
  const title = foundCount > 0 ? `${formatCount(foundCount, 'game')} found` : emptyTitle;

  return (
    <View className="gap-1 rounded-lg border border-line px-4 pb-3 pt-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="title" className="grow basis-3/5">
          {!isScanning && (isPartial || status === 'cancelled') ? 'Scan incomplete' : title}
        </Text>
        {isScanning ? (
          <Button variant="link" label="Cancel" onPress={onCancel} />
        ) : (
          <Button
            variant="link"
            label={status === 'cancelled' ? 'Resume' : 'Scan again'}
            onPress={onRestart}
          />
        )}
      </View>
      <ProgressBar label="Scan progress" value={scannedCount} max={totalCount} />
      <Text variant="caption" className="pt-1">
        {joinWithDots(
          `${scannedCount < totalCount ? `${formatNumber(scannedCount)} of ` : ''}${formatCount(totalCount, 'photo')} scanned`,
          unreadableCount > 0 && !isScanning && `${formatNumber(unreadableCount)} unreadable`,
        )}
      </Text>
      <View className="flex-row flex-wrap gap-x-1">
        <Text variant="caption">Not matched:</Text>
        <Text variant="caption" className="min-w-52">
          {formatCount(withoutLocationCount, 'photo')} without location
        </Text>
      </View>
      {isPartial && !isScanning && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message="We couldn't download every venue's schedule, so this result is partial."
        >
          <Button variant="outline" label="Try again" onPress={onRestart} />
        </Notice>
      )}
    </View>
  );
}
