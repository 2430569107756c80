import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { createAccountRepository } from './account-repository';
import { createCatalogueRepository } from './catalogue-repository';
import { createCommentRepository } from './comment-repository';
import { createFirebaseClient, type FirebaseSdk } from './firebase-client';
import { createFollowRepository } from './follow-repository';
import { createNotificationRepository } from './notification-repository';
import { createOwnLogRepository } from './own-log-repository';
import { createProfileRepository } from './profile-repository';
import { createSharedLogRepository } from './shared-log-repository';
import type { BackendServices } from '../../interfaces';

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseSdk {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
}

export function createBackendServices(sdk: FirebaseSdk): BackendServices {
  const client = createFirebaseClient(sdk);
  return {
    connectivity: client.connectivity,
    accounts: createAccountRepository(client),
    profiles: createProfileRepository(client),
    catalogue: createCatalogueRepository(client),
    ownLogs: createOwnLogRepository(client),
    sharedLogs: createSharedLogRepository(client),
    follows: createFollowRepository(client),
    comments: createCommentRepository(client),
    notifications: createNotificationRepository(client),
  };
}
