import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import { createDeviceCameraRoll } from './camera-roll';
import { createDeviceFileStore } from './file-store';
import { createImageTools, type TemporaryFiles } from './image-tools';
import type { DeviceServices } from '../../interfaces';

const cacheFiles: TemporaryFiles = {
  readFile: (uri) => new File(uri).bytes(),
  removeFile(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}

export function createDeviceServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    stagedPhotos: createDeviceFileStore(new Directory(Paths.document, 'staged-photos')),
    // Neither iOS nor Android backs up the cache directory.
    scanCache: createDeviceFileStore(new Directory(Paths.cache, 'scan-cache')),
    cameraRoll: createDeviceCameraRoll(),
    images: createImageTools(cacheFiles),
  };
}
