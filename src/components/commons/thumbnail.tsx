import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

interface ThumbnailProps {
  /** Undefined while loading. Null if the photo is unavailable. */
  uri: string | null | undefined;
  size: number;
}

/** The explicit size makes expo-image decode a thumbnail instead of the full image. */
export function Thumbnail({ uri, size }: ThumbnailProps) {
  const [failedUri, setFailedUri] = useState<string>();
  const dimensions = { width: size, height: size };
  return (
    <View className="items-center justify-center overflow-hidden rounded-md bg-line" style={dimensions}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          accessibilityLabel="Photo"
          cachePolicy="memory"
          style={dimensions}
          onError={() => setFailedUri(uri)}
        />
      ) : (
        uri !== undefined && <Icon as={ImageOff} color="muted" />
      )}
    </View>
  );
}
