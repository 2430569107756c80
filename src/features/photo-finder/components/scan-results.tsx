import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorCode, type PhotoAccess } from '@/api/repositories/interfaces';
import { ErrorState } from '@/components/commons/states';
import { Button } from '@/components/ui/button';
import { Footer, ListBody, ScrollBody } from '@/components/ui/scrolling';
import { Text } from '@/components/ui/text';
import type { TimeRange } from '@/entities';
import { formatCount } from '@/lib/format';

import { AccessExplanation } from './access-explanation';
import { PhotoSelectionSheet } from './photo-selection-sheet';
import { useResultRows } from './result-rows';
import { ScanStatus } from './scan-status';
import { useScan } from '../hooks/use-scan';
import { useSuggestions } from '../hooks/use-suggestions';

interface ScanResultsProps {
  range: TimeRange;
  access: PhotoAccess;
  header: ReactNode;
  /** Shown once the scan has stopped. */
  footer: ReactNode;
  onRestart(): void;
  onOpenLog(logId: string): void;
}

export function ScanResults({ range, access, header, footer, onRestart, onOpenLog }: ScanResultsProps) {
  const scan = useScan(range, access);
  const suggestions = useSuggestions(scan);
  const isScanning = scan.status === 'scanning';
  const rows = useResultRows(suggestions, isScanning, onOpenLog);
  const { unambiguousGames, alreadyLoggedCount, photoSelectionMatch } = suggestions;

  if (scan.status === 'failed') {
    return (
      <ScrollBody>
        {getErrorCode(scan.error) === 'denied' ? (
          <AccessExplanation access="denied" />
        ) : (
          <ErrorState error={scan.error} onRetry={onRestart} />
        )}
        {footer}
      </ScrollBody>
    );
  }

  return (
    <>
      <ListBody
        isSpaced
        data={rows}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        renderItem={({ item }) => item}
        ListHeaderComponent={
          <View className="gap-2">
            {header}
            <ScanStatus
              scan={scan}
              foundCount={suggestions.foundCount}
              onCancel={scan.cancelScan}
              onRestart={onRestart}
            />
          </View>
        }
        ListFooterComponent={
          isScanning ? null : (
            <View className="gap-3">
              {alreadyLoggedCount > 0 && (
                <Text variant="caption">
                  Skipped {formatCount(alreadyLoggedCount, 'game')} that you’ve already logged.
                </Text>
              )}
              {footer}
            </View>
          )
        }
      />
      {photoSelectionMatch && (
        <PhotoSelectionSheet
          photos={photoSelectionMatch.photos}
          onClose={suggestions.closePhotoSelection}
          onConfirm={(photos) => {
            suggestions.closePhotoSelection();
            suggestions.addGames([{ game: photoSelectionMatch.game, photos }]);
          }}
        />
      )}
      {!isScanning && unambiguousGames.length > 1 && (
        <Footer>
          <Button
            label={`Add all clear matches (${unambiguousGames.length})`}
            isLoading={suggestions.savingGameIds.length > 0}
            onPress={() => suggestions.addGames(unambiguousGames.map((game) => ({ game })))}
          />
        </Footer>
      )}
    </>
  );
}
