import { requireOptionalNativeModule } from 'expo';
import { openSettings } from 'expo-linking';
import type { PermissionResponse } from 'expo-media-library';
import { PermissionsAndroid, Platform } from 'react-native';

import { ServiceError, type CameraRoll, type PhotoAccess } from '../../interfaces';

type MediaLibrary = typeof import('expo-media-library');

/** Android 10 introduced ACCESS_MEDIA_LOCATION. */
const MEDIA_LOCATION_API_LEVEL = 29;

/** Importing the package throws without its native module, and Metro reports that as a fatal error. */
function loadMediaLibrary(): MediaLibrary {
  if (!requireOptionalNativeModule('ExpoMediaLibraryNext')) {
    throw new Error('expo-media-library is not in this build');
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a static import would run before the check
  return require('expo-media-library') as MediaLibrary;
}

/** Without this permission, Android redacts GPS tags and every photo appears to have no location. */
async function hasLocationAccess(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < MEDIA_LOCATION_API_LEVEL) return true;
  return PermissionsAndroid.check('android.permission.ACCESS_MEDIA_LOCATION');
}

async function resolveAccess(
  getResponse: (library: MediaLibrary) => Promise<PermissionResponse>,
): Promise<PhotoAccess> {
  let response: PermissionResponse;
  try {
    response = await getResponse(loadMediaLibrary());
  } catch {
    // Expo Go on Android includes the module but throws on its permission calls.
    return 'unavailable';
  }
  if (!response.granted) return response.canAskAgain ? 'undetermined' : 'denied';
  if (!(await hasLocationAccess())) return 'denied';
  return response.accessPrivileges === 'limited' ? 'limited' : 'granted';
}

export function createDeviceCameraRoll(): CameraRoll {
  return {
    getAccess: () => resolveAccess((library) => library.getPermissionsAsync(false, ['photo'])),
    requestAccess: () => resolveAccess((library) => library.requestPermissionsAsync(false, ['photo'])),
    selectMorePhotos: async () => loadMediaLibrary().presentPermissionsPicker(['photo']),
    openSettings,
    observeChanges(listener) {
      const subscription = loadMediaLibrary().addListener(
        ({ hasIncrementalChanges, insertedAssets, deletedAssets }) => {
          // iOS also reports edits to existing photos, which do not change the accessible set.
          if (!hasIncrementalChanges || insertedAssets?.length || deletedAssets?.length) listener();
        },
      );
      return () => subscription.remove();
    },
    async listPhotos({ from, to }) {
      const { Query, AssetField, MediaType } = loadMediaLibrary();
      const assets = await new Query()
        .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
        .gte(AssetField.CREATION_TIME, from)
        .lt(AssetField.CREATION_TIME, to)
        .exeForMetadata();
      return assets.flatMap(({ id, creationTime, modificationTime }) =>
        creationTime ? { id, takenAt: creationTime, modifiedAt: modificationTime ?? 0 } : [],
      );
    },
    async readLocation(photoId) {
      const { Asset } = loadMediaLibrary();
      // `getInfo`, `getUri` and `getExif` download iCloud originals. `getLocation` does not.
      const location = await new Asset(photoId).getLocation();
      if (location) return { lat: location.latitude, lng: location.longitude };
      if (!(await hasLocationAccess())) {
        throw new ServiceError('denied', 'ACCESS_MEDIA_LOCATION is not granted');
      }
      return null;
    },
    // An asset id is a ph:// or content:// URI, which expo-image and expo-image-manipulator both load.
    getUri: (photoId) => photoId,
  };
}
