import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Thumbnail } from '@/components/commons/thumbnail';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSession } from '@/context/session-context';
import { MAX_PHOTO_COUNT, removeDuplicates, toggleItem } from '@/entities';
import type { Form } from '@/lib/hooks/use-form';

import { StoredThumbnail, THUMBNAIL_SIZE } from './photo-gallery';
import type { LogFormValues } from '../hooks/use-log-editor';
import { usePhotoPicker } from '../hooks/use-photo-picker';

function RemovablePhoto({
  index,
  onRemove,
  children,
}: {
  index: number;
  onRemove(): void;
  children: ReactNode;
}) {
  return (
    <View>
      {children}
      <Pressable
        role="button"
        aria-label={`Remove photo ${index + 1}`}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-60"
      >
        <View className="rounded-full bg-primary p-1">
          <Icon as={X} color="on-primary" size={14} />
        </View>
      </Pressable>
    </View>
  );
}

export function PhotosField({ form }: { form: Form<LogFormValues> }) {
  const { userId } = useSession();
  const pickPhotos = usePhotoPicker();
  if (!pickPhotos) return null;

  const { photoIds, newPhotoUris } = form.values;
  const photoCount = photoIds.length + newPhotoUris.length;
  const addPhotos = async () =>
    form.setValue(
      'newPhotoUris',
      removeDuplicates([...newPhotoUris, ...(await pickPhotos(MAX_PHOTO_COUNT - photoCount))]),
    );

  return (
    <Field
      label="Photos"
      hint="We remove the location from every photo you attach."
      accessory={photoCount > 0 && <Text variant="caption">{`${photoCount} of ${MAX_PHOTO_COUNT}`}</Text>}
    >
      {photoCount > 0 && (
        <View className="flex-row flex-wrap gap-2 pb-1">
          {photoIds.map((photoId, index) => (
            <RemovablePhoto
              key={photoId}
              index={index}
              onRemove={() => form.setValue('photoIds', toggleItem(photoIds, photoId))}
            >
              <StoredThumbnail userId={userId} photoId={photoId} />
            </RemovablePhoto>
          ))}
          {newPhotoUris.map((uri, index) => (
            <RemovablePhoto
              key={uri}
              index={photoIds.length + index}
              onRemove={() => form.setValue('newPhotoUris', toggleItem(newPhotoUris, uri))}
            >
              <Thumbnail uri={uri} size={THUMBNAIL_SIZE} />
            </RemovablePhoto>
          ))}
        </View>
      )}
      <Button
        variant="outline"
        icon={ImagePlus}
        label="Add photos"
        isDisabled={photoCount >= MAX_PHOTO_COUNT}
        onPress={addPhotos}
      />
    </Field>
  );
}
