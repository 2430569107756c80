import { readFileSync } from 'node:fs';

import { createRandomId } from '@/entities';

import { PORTS } from './browser';
import { connectAdmin, createAccount, createProfile } from '../../dev/tools/admin';

export const PASSWORD = 'test-password';
export const admin = connectAdmin(PORTS);

export function createEmail() {
  return `${createRandomId()}@example.test`;
}

/** Creates a verified account. A null `profile` leaves it without one. */
export async function createTestUser(profile = {}, db = admin.db) {
  const id = createRandomId();
  const email = createEmail();
  const values = {
    handle: id,
    displayName: `Fan ${id.slice(0, 6)}`,
    favoriteTeamIds: [],
    privacy: 'public',
    ...profile,
  };
  await createAccount(admin, { userId: id, email, password: PASSWORD });
  if (profile) await createProfile(db, id, values);
  return { id, email, ...values };
}

/** Returns the code in the last message that the SMTP catcher received for `email`. */
export function readEmailedCode(email) {
  const messages = readFileSync(process.env.MAILBOX_FILE, 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return messages.findLast(({ to }) => to === email)?.text.match(/\d{6}/)[0];
}
