import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { letterAsHtml, letterAsText, type Letter } from './letter';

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
      await transport.sendMail({
        from: MAIL_FROM,
        to: { name: '', address: to },
        subject: letter.title,
        text: letterAsText(letter),
        html: letterAsHtml(letter),
      });
    },
    close: () => transport.close(),
  };
}
