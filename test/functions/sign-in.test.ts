import { afterAll, expect, test } from '@jest/globals';
import { createUserWithEmailAndPassword } from 'firebase/auth';

import { closeClients, createClient } from '../support/backend';
import { admin, createEmail, createTestUser, PASSWORD, readEmailedCode } from '../support/users';

afterAll(closeClients);

async function signInWithCode(email) {
  const { accounts, sdk } = createClient();
  await accounts.sendCode(email);
  await accounts.signInWithCode(email, readEmailedCode(email));
  return sdk.auth.currentUser;
}

test('a code signs a returning user in to their account', async () => {
  const user = await createTestUser();
  expect((await signInWithCode(user.email)).uid).toBe(user.id);
});

test('the reply does not reveal whether an account exists', async () => {
  const { accounts } = createClient();
  const user = await createTestUser();
  expect([await accounts.sendCode(user.email), await accounts.sendCode(createEmail())]).toEqual([null, null]);
});

test("a password registered on someone else's address stops working once they prove it", async () => {
  const email = createEmail();
  await createUserWithEmailAndPassword(createClient().sdk.auth, email, PASSWORD);
  await signInWithCode(email);
  await expect(createClient().accounts.signInWithPassword(email, PASSWORD)).rejects.toMatchObject({
    code: 'invalid-credentials',
  });
});

test("an account that switched to someone else's address does not receive their sign-in", async () => {
  const email = createEmail();
  const other = await createTestUser();
  await admin.auth.updateUser(other.id, { email });
  expect((await signInWithCode(email)).uid).not.toBe(other.id);
});
