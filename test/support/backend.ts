import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { createBackendServices, initializeFirebase } from '@/api/repositories/implementations/firebase';
import { createRandomId } from '@/entities';

import { PORTS } from './browser';
import { createTestUser, PASSWORD } from './users';
import { connectEmulators } from '../../dev/app/connect-emulators';
import { PROJECT_ID } from '../../dev/environment';
import { connectAdmin } from '../../dev/tools/admin';

setLogLevel('silent');

/** Returns an empty database with the app's rules, on which no Cloud Function is triggered. */
export function createIsolatedProject() {
  const projectId = `demo-${createRandomId()}`;
  return { projectId, db: connectAdmin(PORTS, projectId).db };
}

/** Returns the app's own repositories, connected to the emulators. */
export function createClient(projectId = PROJECT_ID) {
  const sdk = initializeFirebase({ projectId, apiKey: 'emulator' }, inMemoryPersistence, createRandomId());
  connectEmulators(sdk, PORTS);
  return { sdk, ...createBackendServices(sdk) };
}

export async function createSignedInClient({ projectId, db }, profile = {}) {
  const user = await createTestUser(profile, db);
  const client = createClient(projectId);
  await client.accounts.signInWithPassword(user.email, PASSWORD);
  return { ...client, userId: user.id };
}

export async function closeClients() {
  await Promise.all(getApps().map(deleteApp));
}
