import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { HOST } from '../environment';

interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

/** Starts an SMTP server on loopback that passes every message to `handleMail`. Port 0 selects a free port. */
export async function startSmtpCatcher(
  port: number,
  handleMail: (mail: CaughtMail) => void,
): Promise<SMTPServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) handleMail({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(port, HOST), 'listening');
  return smtpServer;
}
