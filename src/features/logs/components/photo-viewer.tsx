import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { GameLog } from '@/entities';

import { usePhotoUrl } from '../hooks/use-photo-url';

function PhotoPage({ userId, photoId }: { userId: string; photoId: string }) {
  const { width, height } = useWindowDimensions();
  const uri = usePhotoUrl(userId, photoId);
  return (
    <View className="items-center justify-center" style={{ width, height }}>
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel="Photo from the game"
          // A disk cache would keep a copy of an unencoded original, with its location.
          cachePolicy="memory"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && <Text tone="on-cover">This photo isn’t available.</Text>}
    </View>
  );
}

export function PhotoViewer({
  log,
  initialIndex,
  onClose,
}: {
  log: GameLog;
  initialIndex: number;
  onClose(): void;
}) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<string>>(null);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const photoCount = log.photoIds.length;
  const scrollByPages = (pageCount: number) =>
    listRef.current?.scrollToIndex({
      index: (visibleIndex + pageCount + photoCount) % photoCount,
      animated: false,
    });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View className="flex-1 bg-scrim">
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={log.photoIds}
          keyExtractor={(photoId) => photoId}
          initialScrollIndex={initialIndex}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) => setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item }) => <PhotoPage userId={log.userId} photoId={item} />}
        />
        <View
          className="absolute inset-x-0 top-0 flex-row items-center bg-scrim/60 pl-4 pr-1"
          style={{ paddingTop: insets.top }}
        >
          <Text variant="emphasis" tone="on-cover" className="flex-1">
            {visibleIndex + 1} of {photoCount}
          </Text>
          {photoCount > 1 && (
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              color="on-cover"
              onPress={() => scrollByPages(-1)}
            />
          )}
          {photoCount > 1 && (
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              color="on-cover"
              onPress={() => scrollByPages(1)}
            />
          )}
          <IconButton icon={X} label="Close" color="on-cover" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}
