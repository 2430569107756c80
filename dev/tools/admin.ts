import {
  createDefaultLogContent,
  createSearchTokens,
  getFollowId,
  getLogId,
  omitUndefined,
  type Game,
  type LogContent,
  type ProfileValues,
} from '@/entities';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, type Firestore } from 'firebase-admin/firestore';

import { HOST, PROJECT_ID, type Ports } from '../environment';

export interface Admin {
  auth: Auth;
  db: Firestore;
}

export function getEmulatorVariables(ports: Ports) {
  return {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Connects the Admin SDK to the emulators. Cloud Functions run only for the default `projectId`. */
export function connectAdmin(ports: Ports, projectId = PROJECT_ID): Admin {
  Object.assign(process.env, getEmulatorVariables(ports));
  const app = getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { auth: getAuth(app), db: getFirestore(app) };
}

export async function createAccount(
  { auth }: Admin,
  { userId, email, password }: { userId: string; email: string; password: string },
): Promise<void> {
  await auth.createUser({ uid: userId, email, password, emailVerified: true });
  await auth.setCustomUserClaims(userId, { verifiedEmail: email });
}

export async function createProfile(db: Firestore, userId: string, profile: ProfileValues): Promise<void> {
  await db
    .batch()
    .set(db.doc(`users/${userId}`), {
      ...profile,
      searchTokens: createSearchTokens(profile),
      createdAt: FieldValue.serverTimestamp(),
    })
    .set(db.doc(`handles/@${profile.handle}`), { userId })
    .set(db.doc(`following/${userId}`), { ids: [] })
    .commit();
}

export async function createFollow(db: Firestore, followerId: string, followeeId: string): Promise<void> {
  await db
    .batch()
    .set(db.doc(`follows/${getFollowId(followerId, followeeId)}`), {
      followerId,
      followeeId,
      status: 'accepted',
      createdAt: FieldValue.serverTimestamp(),
    })
    .update(db.doc(`following/${followerId}`), { ids: FieldValue.arrayUnion(followeeId) })
    .commit();
}

export async function createLogs(
  db: Firestore,
  userId: string,
  games: readonly Game[],
  getContent?: (game: Game) => Partial<LogContent>,
): Promise<void> {
  const batch = db.batch();
  for (const game of games) {
    batch.set(db.doc(`gameLogs/${getLogId(userId, game.id)}`), {
      ...omitUndefined({ ...createDefaultLogContent(game, Date.now()), ...getContent?.(game) }),
      userId,
      gameId: game.id,
      startAt: game.startAt,
      source: game.source,
      createdAt: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}
