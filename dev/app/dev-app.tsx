import { createAuthPersistence, createDeviceServices } from '@/api/repositories/implementations/device';
import { createDeviceFileStore } from '@/api/repositories/implementations/device/file-store';
import { createImageTools } from '@/api/repositories/implementations/device/image-tools';
import { createBackendServices, initializeFirebase } from '@/api/repositories/implementations/firebase';
import type { CameraRoll, DeviceServices } from '@/api/repositories/interfaces';
import { createApp } from '@/app/create-app';
import { parseSettings } from '@/lib/settings';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { indexedDBLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { getPorts, PROJECT_ID } from '../environment';
import { createBrowserCameraRoll } from './browser-camera-roll';
import { createBrowserFileStore } from './browser-file-store';
import { CameraRollPanel } from './camera-roll-panel';
import { connectEmulators } from './connect-emulators';
import { createLocalMediaStore } from './local-media-store';

function createBrowserServices(cameraRoll: CameraRoll): DeviceServices {
  return {
    storage: AsyncStorage,
    stagedPhotos: createBrowserFileStore('staged-photos'),
    scanCache: createBrowserFileStore('scan-cache'),
    cameraRoll,
    images: createImageTools({
      readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      removeFile: () => {},
    }),
  };
}

const isBrowser = Platform.OS === 'web';
const mediaFiles = isBrowser
  ? createBrowserFileStore('media')
  : createDeviceFileStore(new Directory(Paths.document, 'media'));
const { firebase, mediaStore } = parseSettings(
  {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: 'emulator',
    EXPO_PUBLIC_MEDIA_STORE: process.env.EXPO_PUBLIC_MEDIA_STORE ?? 'local',
  },
  { local: createLocalMediaStore(mediaFiles) },
);

const sdk = initializeFirebase(firebase, isBrowser ? indexedDBLocalPersistence : createAuthPersistence());
connectEmulators(sdk, getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0)));
const backend = createBackendServices(sdk);
const browserRoll = isBrowser ? createBrowserCameraRoll(backend.catalogue) : undefined;
const App = createApp(() => ({
  ...backend,
  ...(browserRoll ? createBrowserServices(browserRoll) : createDeviceServices()),
  mediaStore,
}));

export function DevApp() {
  return (
    <>
      <App />
      {browserRoll && <CameraRollPanel roll={browserRoll} />}
    </>
  );
}
