import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Oldest first. */
  caught: CaughtMail[];
  stop: () => Promise<void>;
}

/** An SMTP server on a free loopback port that keeps all mail and sends none. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const caught: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          caught.push({ to: address, subject, text, html: html || '' });
        }
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.error(`Mail catcher: ${error.message}`));

  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    caught,
    stop: () => new Promise((stopped) => smtp.close(stopped)),
  };
}
