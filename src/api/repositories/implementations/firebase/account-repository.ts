import {
  deleteUser,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User as AuthUser,
} from 'firebase/auth';

import { runWithTimeout } from '@/lib/timeout';

import { CALLABLE_TIMEOUT_MS, REQUEST_TIMEOUT_MS, type FirebaseClient } from './firebase-client';
import { ServiceError, type AccountRepository } from '../../interfaces';

export function createAccountRepository({
  auth,
  sendRequest,
  callFunction,
}: FirebaseClient): AccountRepository {
  async function sendAuthRequest(operation: () => Promise<unknown>): Promise<void> {
    await sendRequest(operation, { timeoutMs: CALLABLE_TIMEOUT_MS });
  }

  async function requireAuthUser(): Promise<AuthUser> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new ServiceError('denied', 'No user is signed in');
    return auth.currentUser;
  }

  return {
    observeUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    getEmail: async () => (await runWithTimeout(REQUEST_TIMEOUT_MS, requireAuthUser)).email ?? '',
    sendCode: (email) =>
      callFunction('sendSignInCode', { email }, { 'functions/unavailable': 'mail-unavailable' }),
    async signInWithCode(email, code) {
      const { token } = await callFunction<{ token: string }>(
        'verifySignInCode',
        { email, code },
        { 'functions/permission-denied': 'incorrect-code', 'functions/failed-precondition': 'expired-code' },
      );
      await sendAuthRequest(() => signInWithCustomToken(auth, token));
    },
    signInWithPassword: (email, password) =>
      sendAuthRequest(() => signInWithEmailAndPassword(auth, email, password)),
    setPassword: (password) => sendAuthRequest(async () => updatePassword(await requireAuthUser(), password)),
    signOut: () => signOut(auth),
    deleteAccount: () => sendAuthRequest(async () => deleteUser(await requireAuthUser())),
  };
}
