import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Thumbnail } from '@/components/commons/thumbnail';
import type { GameLog } from '@/entities';

import { PhotoViewer } from './photo-viewer';
import { usePhotoUrl } from '../hooks/use-photo-url';

export const THUMBNAIL_SIZE = 82;

export function StoredThumbnail({ userId, photoId }: { userId: string; photoId: string }) {
  return <Thumbnail uri={usePhotoUrl(userId, photoId)} size={THUMBNAIL_SIZE} />;
}

export function PhotoGallery({ log }: { log: GameLog }) {
  const [openIndex, setOpenIndex] = useState<number>();
  return (
    <View className="flex-row flex-wrap gap-2">
      {log.photoIds.map((photoId, index) => (
        <Pressable
          key={photoId}
          role="button"
          aria-label={`Open photo ${index + 1}`}
          onPress={() => setOpenIndex(index)}
          className="active:opacity-60"
        >
          <StoredThumbnail userId={log.userId} photoId={photoId} />
        </Pressable>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer log={log} initialIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </View>
  );
}
