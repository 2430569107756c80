import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Thumbnail } from '@/components/commons/thumbnail';
import type { OwnLog } from '@/lib/logs/log-store';

import { PhotoViewer } from './photo-viewer';
import { usePhotoUrl } from '../hooks/use-photos';

export const THUMBNAIL_SIZE = 82;

export function StoredThumbnail({
  userId,
  photoId,
  isPending,
}: {
  userId: string;
  photoId: string;
  isPending?: boolean;
}) {
  return <Thumbnail uri={usePhotoUrl(userId, photoId, isPending)} size={THUMBNAIL_SIZE} />;
}

export function PhotoGallery({ logged: { log, isPending } }: { logged: OwnLog }) {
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
          <StoredThumbnail userId={log.userId} photoId={photoId} isPending={isPending} />
        </Pressable>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer log={log} initialIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </View>
  );
}
