import type { FirebaseSdk } from '@/api/repositories/implementations/firebase/firebase-client';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { HOST, type Ports } from '../environment';

export function connectEmulators({ auth, db, functions }: FirebaseSdk, ports: Ports): void {
  connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, HOST, ports.firestore);
  connectFunctionsEmulator(functions, HOST, ports.functions);
}
