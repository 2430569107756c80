import { ActivityIndicator, View } from 'react-native';

import { BrandMark } from '@/components/commons/brand';
import { LoadingRegion } from '@/components/commons/loading';
import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/components/ui/theme';
import { useOwnLogs } from '@/context/session-context';
import { formatCount } from '@/lib/format';

import { CoverFrame } from './cover-frame';

/** A closed passport. On the user's own, it counts the games that a new device has downloaded. */
export function LoadingCover({ isOwn = false }: { isOwn?: boolean }) {
  const downloadedCount = useOwnLogs().logs.length;
  return (
    <LoadingRegion className="flex-1 overflow-hidden px-4 pt-3">
      <CoverFrame>
        <View className="items-center gap-4 px-3 py-12">
          <BrandMark size={64} />
          <ActivityIndicator aria-hidden color={useThemeColors().gold} />
          <Text variant="caption" tone="on-cover" className="text-center">
            {isOwn && downloadedCount > 0
              ? `${formatCount(downloadedCount, 'game')} downloaded so far…`
              : 'Opening the passport…'}
          </Text>
        </View>
      </CoverFrame>
    </LoadingRegion>
  );
}
