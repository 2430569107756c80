import { registerRootComponent } from 'expo';

import { createAuthPersistence, createDeviceServices } from '@/api/repositories/implementations/device';
import { createBackendServices, initializeFirebase } from '@/api/repositories/implementations/firebase';
import type { MediaStore, Services } from '@/api/repositories/interfaces';
import { createApp } from '@/app/create-app';
import { parseSettings } from '@/lib/settings';

/** The operator's MediaStore implementations. EXPO_PUBLIC_MEDIA_STORE selects one by key. */
const MEDIA_STORES: Record<string, MediaStore> = {};

function createServices(): Services {
  // Expo inlines a variable only where it is accessed by its full name.
  const environment = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_MEDIA_STORE: process.env.EXPO_PUBLIC_MEDIA_STORE,
  };
  const { firebase, mediaStore } = parseSettings(environment, MEDIA_STORES);
  const sdk = initializeFirebase(firebase, createAuthPersistence());
  return { ...createBackendServices(sdk), ...createDeviceServices(), mediaStore };
}

registerRootComponent(createApp(createServices));
