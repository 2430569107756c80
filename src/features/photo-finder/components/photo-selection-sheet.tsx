import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Thumbnail } from '@/components/commons/thumbnail';
import { Button } from '@/components/ui/button';
import { CheckMark } from '@/components/ui/rows';
import { Footer, ListBody } from '@/components/ui/scrolling';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/services-context';
import { MAX_PHOTO_COUNT, toggleItem, type MatchedPhoto } from '@/entities';
import { formatCount } from '@/lib/format';

const COLUMN_COUNT = 3;
const MAX_SHEET_WIDTH = 576;
const HORIZONTAL_SPACING = 44;

interface PhotoSelectionSheetProps {
  photos: MatchedPhoto[];
  onConfirm(photos: MatchedPhoto[]): void;
  onClose(): void;
}

export function PhotoSelectionSheet({ photos, onConfirm, onClose }: PhotoSelectionSheetProps) {
  const { cameraRoll } = useServices();
  const size = Math.floor(
    (Math.min(useWindowDimensions().width, MAX_SHEET_WIDTH) - HORIZONTAL_SPACING) / COLUMN_COUNT,
  );
  const [selectedPhotos, setSelectedPhotos] = useState<MatchedPhoto[]>([]);
  const sortByTime = (items: MatchedPhoto[]) =>
    [...items].sort((left, right) => left.takenAt - right.takenAt);

  function renderPhoto(photo: MatchedPhoto, index: number) {
    const isChecked = selectedPhotos.includes(photo);
    const isDisabled = !isChecked && selectedPhotos.length >= MAX_PHOTO_COUNT;
    return (
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`Photo ${index + 1}`}
        disabled={isDisabled}
        onPress={() => setSelectedPhotos(toggleItem(selectedPhotos, photo))}
        className={`p-0.5 active:opacity-60 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
      >
        <Thumbnail uri={cameraRoll.getUri(photo.id)} size={size} />
        <View className="absolute right-2 top-2">
          <CheckMark isRound isChecked={isChecked} />
        </View>
      </Pressable>
    );
  }

  return (
    <Sheet title="Choose photos" onClose={onClose}>
      <Text variant="caption" className="px-4">
        Pick up to {MAX_PHOTO_COUNT}. Only these are attached, with their location removed.
      </Text>
      <ListBody
        data={sortByTime(photos)}
        numColumns={COLUMN_COUNT}
        renderItem={({ item, index }) => renderPhoto(item, index)}
      />
      <Footer>
        <Button
          label={
            selectedPhotos.length > 0
              ? `Add with ${formatCount(selectedPhotos.length, 'photo')}`
              : 'Tick your photos'
          }
          isDisabled={selectedPhotos.length === 0}
          onPress={() => onConfirm(sortByTime(selectedPhotos))}
        />
      </Footer>
    </Sheet>
  );
}
