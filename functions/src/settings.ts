import { defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';

const smtpUrl = defineSecret('SMTP_URL');
const codeHmacKey = defineSecret('CODE_HMAC_KEY');
const mailFrom = defineString('MAIL_FROM', { description: 'Sender address of sign-in e-mails' });

export const SIGN_IN_SECRETS = [smtpUrl, codeHmacKey];

const settingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  CODE_HMAC_KEY: z.string().min(32, 'must have at least 32 characters'),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
});

/** Throws an error that names each missing or invalid setting. */
export function readServerSettings(): z.infer<typeof settingsSchema> {
  const result = settingsSchema.safeParse({
    SMTP_URL: smtpUrl.value(),
    CODE_HMAC_KEY: codeHmacKey.value(),
    MAIL_FROM: mailFrom.value(),
  });
  if (!result.success) throw new Error(`Invalid server settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
