import { FirebaseAuthError, type Auth, type UserRecord } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

async function findAccount(auth: Auth, email: string): Promise<UserRecord | undefined> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return undefined;
    throw error;
  }
}

/**
 * Auth's public endpoints let anyone register, or switch to, an address that they do not control.
 * Returns the account that has verified `email`, after detaching any other account from it.
 */
async function findVerifiedAccount(
  auth: Auth,
  db: Firestore,
  email: string,
): Promise<UserRecord | undefined> {
  const account = await findAccount(auth, email);
  if (!account) return undefined;

  const verifiedEmail: unknown = account.customClaims?.verifiedEmail;
  if (verifiedEmail === email) return account;
  if (typeof verifiedEmail === 'string') {
    const isVerifiedEmailTaken = (await findAccount(auth, verifiedEmail)) !== undefined;
    await auth.updateUser(account.uid, {
      email: isVerifiedEmailTaken ? `${account.uid}@detached.invalid` : verifiedEmail,
    });
    return undefined;
  }

  // Without the claim, a profile can only have been created with admin credentials.
  if ((await db.collection('users').doc(account.uid).get()).exists) return account;
  await auth.deleteUser(account.uid);
  return undefined;
}

/** Returns a custom token for the owner of `email`. Call it only after the code check has passed. */
export async function createSignInToken(auth: Auth, db: Firestore, email: string): Promise<string> {
  const account =
    (await findVerifiedAccount(auth, db, email)) ?? (await auth.createUser({ email, emailVerified: true }));
  await auth.setCustomUserClaims(account.uid, { ...account.customClaims, verifiedEmail: email });
  return auth.createCustomToken(account.uid);
}
