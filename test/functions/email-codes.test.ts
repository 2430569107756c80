import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { HOUR_MS, MINUTE_MS } from '@/entities';

import { startSmtpCatcher } from '../../dev/tools/smtp-catcher';
import { createSmtpMailer } from '../../functions/src/mail/smtp-mailer';
import { consumeEmailCode, sendEmailCode } from '../../functions/src/sign-in/email-codes';
import { createIsolatedProject } from '../support/backend';

jest.mock('firebase-functions/logger');

const EMAIL = 'ann@example.test';
let smtpServer;
let messages;
let context;

beforeEach(async () => {
  messages = [];
  smtpServer = await startSmtpCatcher(0, (mail) => messages.push(mail));
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    'codes@example.test',
  );
  context = { db: createIsolatedProject().db, mailer, hmacKey: 'k'.repeat(32), now: Date.now() };
});
afterEach(() => stopSmtpServer());

function stopSmtpServer() {
  return new Promise((resolve) => smtpServer.close(() => resolve(undefined)));
}

async function requestCode(email = EMAIL) {
  await sendEmailCode(context, email, 'caller');
  return messages.at(-1).text.match(/\d{6}/)[0];
}

function createIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('a code works once', async () => {
  const code = await requestCode();
  await consumeEmailCode(context, EMAIL, code);
  await expect(consumeEmailCode(context, EMAIL, code)).rejects.toMatchObject({ code: 'failed-precondition' });
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode();
  context.now += 10 * MINUTE_MS;
  await expect(consumeEmailCode(context, EMAIL, code)).rejects.toMatchObject({ code: 'failed-precondition' });
});

test('a code does not work for another address', async () => {
  await expect(consumeEmailCode(context, 'eve@example.test', await requestCode())).rejects.toMatchObject({
    code: 'failed-precondition',
  });
});

test('the correct code fails after five guesses', async () => {
  const code = await requestCode();
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(consumeEmailCode(context, EMAIL, createIncorrectCode(code))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  }
  await expect(consumeEmailCode(context, EMAIL, code)).rejects.toMatchObject({ code: 'failed-precondition' });
});

test('concurrent guesses share the five attempts', async () => {
  const guess = createIncorrectCode(await requestCode());
  const results = await Promise.allSettled(
    Array.from({ length: 7 }, () => consumeEmailCode(context, EMAIL, guess)),
  );
  expect(results.filter(({ reason }) => reason.code === 'permission-denied')).toHaveLength(5);
});

test('neither the code nor the address is stored', async () => {
  await requestCode();
  const [stored] = (await context.db.collection('emailCodes').get()).docs;
  const digest = expect.stringMatching(/^[0-9a-f]{64}$/);
  expect({ id: stored.id, ...stored.data() }).toEqual({
    id: digest,
    digest,
    attemptCount: 0,
    expiresAt: expect.anything(),
  });
});

test('an address gets five codes per hour', async () => {
  for (let count = 0; count < 5; count++) await requestCode();
  await expect(requestCode()).rejects.toMatchObject({ code: 'resource-exhausted' });
  context.now += HOUR_MS;
  await expect(requestCode()).resolves.toHaveLength(6);
});

test('a caller gets 60 codes per hour', async () => {
  for (let count = 0; count < 60; count++) await requestCode(`fan${count}@example.test`);
  await expect(requestCode()).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('an SMTP outage is reported and uses no quota', async () => {
  await stopSmtpServer();
  for (let count = 0; count < 6; count++) {
    await expect(requestCode()).rejects.toMatchObject({ code: 'unavailable' });
  }
});
