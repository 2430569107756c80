import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

/** Shorter than the app's timeout for callables. Nodemailer's defaults are up to 10 minutes. */
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
