import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resendLinks } from './accounts/links';
import { createApp } from './app';
import { checkSecrets } from './codes/checkSecrets';
import { expireCodes } from './codes/expire';
import { createHasher } from './codes/hasher';
import type { Context } from './context';
import { openDatabase, WHILE_SERVING } from './db/connect';
import { migrate } from './db/migrate';
import { sweep } from './db/sweep';
import { closeGently } from './http/closeGently';
import { startJobs, type Job } from './jobs';
import { createMailer } from './mail/mailer';
import { mailNotifications } from './notifications/mailDelivery';
import {
  createPushDelivery,
  type PushSenderFactory,
} from './notifications/pushDelivery';
import { socketPushSender } from './notifications/socketPush';

/** Proxies keep an idle connection for a minute, and answer 502 if it closes under a call. */
const KEEP_ALIVE_MS = 75_000;

const JOBS: Job[] = [
  {
    name: 'expire codes',
    pauseMs: 15_000,
    run: ({ db }, stopping) => expireCodes(db, stopping),
  },
  { name: 'mail notifications', pauseMs: 500, run: mailNotifications },
  { name: 'resend links', pauseMs: 5_000, run: resendLinks },
  { name: 'sweep', pauseMs: 3_600_000, run: sweep },
];

/** What an entry point hands in. */
interface ServerParts extends Pick<Context, 'settings' | 'log' | 'receipts'> {
  /** Keygreet's own socket, unless a push vendor's sender is handed in. */
  push?: PushSenderFactory;
}

export interface RunningServer {
  port: number;
  context: Context;
  /** Lets the calls and jobs under way finish, then closes the database. */
  stop: () => Promise<void>;
}

/** Migrates, checks that it can honour every live code, and serves. */
export async function startServer({
  push = socketPushSender,
  ...parts
}: ServerParts): Promise<RunningServer> {
  const { settings, log } = parts;
  const migrations = await migrate(settings.DATABASE_URL);
  if (migrations.length > 0) log.info({ migrations }, 'migrated');

  const context: Context = {
    ...parts,
    db: openDatabase(settings.DATABASE_URL, WHILE_SERVING),
    hasher: createHasher(settings.CODE_SECRET),
    mailer: createMailer(settings),
    randomInt: (below) => randomInt(below),
  };
  await checkSecrets(context);

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    createApp(context),
  );
  const delivery = await createPushDelivery(context, push, server);
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const stopJobs = startJobs(context, [...JOBS, delivery.job]);

  const { port } = server.address() as AddressInfo;
  log.info({ host: settings.HOST, port }, 'listening');

  return {
    port,
    context,
    stop: async () => {
      const closed = closeGently(server);
      delivery.close();
      await Promise.all([closed, stopJobs()]);
      context.mailer.close();
      await context.db.close();
    },
  };
}
