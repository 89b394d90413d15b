import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { letterAsHtml, letterAsText, type Letter } from './letter';

type SMTPError = Error & { command?: string; responseCode?: number };

/** The mail server will never take a letter for this address. */
export class AddressRefused extends Error {}

export interface Mailer {
  /** Resolves once the mail server has taken the letter. */
  send: (to: string, letter: Letter) => Promise<void>;
  close: () => void;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    pool: true,
    maxConnections: 8,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
  return {
    send: async (to, letter) => {
      await transport
        .sendMail({
          from: MAIL_FROM,
          to: { name: '', address: to },
          subject: letter.title,
          text: letterAsText(letter),
          html: letterAsHtml(letter),
        })
        .catch(({ message, command, responseCode = 0 }: SMTPError) => {
          // Mail servers quote the address, which has no place in a log.
          const cause = message.replaceAll(to, 'recipient');
          const forGood = command === 'RCPT TO' && responseCode >= 500;
          throw forGood ? new AddressRefused(cause) : new Error(cause);
        });
    },
    close: () => transport.close(),
  };
}
