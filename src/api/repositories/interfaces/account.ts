import type { ProfileValues, User } from '@/entities';

export interface AccountRepository {
  /** Calls `listener` with the signed-in user id, or null. Returns an unsubscribe function. */
  observeUserId(listener: (userId: string | null) => void): () => void;
  getEmail(): Promise<string>;
  sendCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<void>;
  /** Rejects with `recent-login-required` unless the user signed in within the last few minutes. */
  setPassword(password: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface ProfileRepository {
  getUser(userId: string): Promise<User | null>;
  searchUsers(query: string): Promise<User[]>;
  /** Creates or updates a profile. Rejects with `handle-taken` if another user holds the handle. */
  saveProfile(userId: string, values: ProfileValues): Promise<User>;
}
