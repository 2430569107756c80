import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';

import { EmptyState } from '@/components/commons/states';
import { Button } from '@/components/ui/button';

import { usePhotoAccess } from '../hooks/use-photo-access';

export function AccessExplanation({ access }: { access: 'undetermined' | 'denied' | 'unavailable' }) {
  const { requestAccess, openSettings } = usePhotoAccess();
  switch (access) {
    case 'undetermined':
      return (
        <EmptyState
          icon={Images}
          title="Find the games in your camera roll"
          hint="We check when and where each photo was taken, right here on your phone. Nothing is uploaded."
        >
          <Button label="Scan my photos" onPress={requestAccess} />
        </EmptyState>
      );
    case 'denied':
      return (
        <EmptyState
          icon={Lock}
          title="Photo access is off"
          hint="To match photos to games, Grandstamp needs to read their dates and locations. That happens on your phone, and nothing is uploaded."
        >
          <Button label="Open settings" onPress={openSettings} />
        </EmptyState>
      );
    case 'unavailable':
      return (
        <EmptyState
          icon={ImageOff}
          title="The Photo Finder is unavailable"
          hint="This build can't read your photo library. In Expo Go, use a development build instead."
        />
      );
  }
}
