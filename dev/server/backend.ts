import { createLog } from '../../server/src/log';
import { readSettings } from '../../server/src/settings';
import { startServer, type RunningServer } from '../../server/src/start';
import { startMailCatcher, type CaughtMail } from './mailCatcher';
import { devReceiptVerifier } from './receiptVerifier';

export interface Backend extends RunningServer {
  baseURL: string;
  /** All that the server has sent, oldest first. */
  mail: CaughtMail[];
}

/** The real server, with its mail caught and the billing stand-in's receipts honoured. */
export async function startBackend(
  databaseUrl: string,
  port: string,
): Promise<Backend> {
  const catcher = await startMailCatcher();
  const server = await startServer({
    settings: readSettings({
      DATABASE_URL: databaseUrl,
      PORT: port,
      CODE_SECRET: 'a-secret-for-development-and-nothing-else',
      SMTP_URL: catcher.smtpUrl,
      MAIL_FROM: 'Keygreet <hello@example.test>',
      PUBLIC_URL: `http://localhost:${port}`,
      // Every phone and test here comes from one address.
      PUBLIC_RATE_LIMIT: '10000',
    }),
    log: createLog('warn'),
    receipts: devReceiptVerifier,
  });

  return {
    ...server,
    baseURL: `http://127.0.0.1:${server.port}`,
    mail: catcher.caught,
    async stop() {
      await server.stop();
      await catcher.stop();
    },
  };
}
