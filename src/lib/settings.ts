import * as z from 'zod';

import type { MediaStore } from '@/api/repositories/interfaces';

const requiredString = z.string('is required').trim().min(1, 'is required');

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredString,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredString,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredString,
  EXPO_PUBLIC_MEDIA_STORE: z.string().trim().optional(),
});

type Environment = Record<keyof z.infer<typeof environmentSchema>, string | undefined>;

interface Settings {
  firebase: { apiKey: string; projectId: string; appId: string };
  mediaStore?: MediaStore;
}

export class SettingsError extends Error {}

/** Validates `environment` and selects one of `mediaStores` by name. Throws `SettingsError`. */
export function parseSettings(environment: Environment, mediaStores: Record<string, MediaStore>): Settings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new SettingsError(
      error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'),
    );
  }

  const storeName = data.EXPO_PUBLIC_MEDIA_STORE;
  const storeNames = Object.keys(mediaStores);
  if (storeName && !storeNames.includes(storeName)) {
    throw new SettingsError(
      `EXPO_PUBLIC_MEDIA_STORE "${storeName}" is not one of [${storeNames.join(', ')}]`,
    );
  }
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    mediaStore: storeName ? mediaStores[storeName] : undefined,
  };
}
