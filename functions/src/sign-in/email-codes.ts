import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@/entities';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { consumeQuota, refundQuota, type RateLimit } from './rate-limit';
import type { Mailer, MailMessage } from '../mail/mailer';

const MAX_ATTEMPT_COUNT = 5;

export interface EmailCodeContext {
  db: Firestore;
  mailer: Mailer;
  hmacKey: string;
  now: number;
}

interface StoredCode {
  digest: string;
  attemptCount: number;
  expiresAt: Timestamp;
}

function computeDigest({ hmacKey }: EmailCodeContext, ...parts: string[]): string {
  return createHmac('sha256', hmacKey).update(JSON.stringify(parts)).digest('hex');
}

function getCodeRef(context: EmailCodeContext, email: string) {
  return context.db.collection('emailCodes').doc(computeDigest(context, 'email', email));
}

function composeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Grandstamp code`,
    text: [
      `Your Grandstamp sign-in code is ${code}.`,
      `It works once, for the next ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

/** E-mails a new code, which replaces any earlier one. It never looks up whether `email` has an account. */
export async function sendEmailCode(
  context: EmailCodeContext,
  email: string,
  callerAddress: string,
): Promise<void> {
  const { db, mailer, now } = context;
  const emailKey = computeDigest(context, 'email', email);
  const limits: RateLimit[] = [
    { key: emailKey, maxCount: 5, windowMs: HOUR_MS },
    { key: emailKey, maxCount: 15, windowMs: DAY_MS },
    { key: computeDigest(context, 'caller', callerAddress), maxCount: 60, windowMs: HOUR_MS },
  ];
  await consumeQuota(db, limits, now);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail(composeMessage(email, code));
  } catch (error) {
    logger.error('SMTP delivery failed', error);
    await refundQuota(db, limits);
    throw new HttpsError('unavailable', 'SMTP delivery failed');
  }

  const storedCode: StoredCode = {
    digest: computeDigest(context, 'code', email, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(now + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  };
  await getCodeRef(context, email).set(storedCode);
}

/**
 * Consumes the code for `email`. Throws `permission-denied` for an incorrect code, and
 * `failed-precondition` if the code is missing, expired, used or out of attempts.
 */
export async function consumeEmailCode(
  context: EmailCodeContext,
  email: string,
  code: string,
): Promise<void> {
  const codeRef = getCodeRef(context, email);
  // The error is returned, because throwing would roll back the attempt count.
  const error = await context.db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(codeRef)).data() as StoredCode | undefined;
    if (!stored || stored.expiresAt.toMillis() <= context.now || stored.attemptCount >= MAX_ATTEMPT_COUNT) {
      return new HttpsError('failed-precondition', 'No active code for this email');
    }
    const digest = computeDigest(context, 'code', email, code);
    if (!timingSafeEqual(Buffer.from(digest), Buffer.from(stored.digest))) {
      transaction.update(codeRef, { attemptCount: stored.attemptCount + 1 });
      return new HttpsError('permission-denied', 'Incorrect code');
    }
    transaction.delete(codeRef);
    return undefined;
  });
  if (error) throw error;
}
