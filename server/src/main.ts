import closeWithGrace from 'close-with-grace';
import pino from 'pino';
import { explainFailure } from './failure';
import { createLog } from './log';
import { readSettings } from './settings';
import { startServer } from './start';

const STOP_SIGNALS: closeWithGrace.Signals[] = ['SIGINT', 'SIGTERM'];

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  // Lines are written in batches, and at exit.
  const log = createLog(
    'info',
    pino.destination({ sync: false, minLength: 4096, periodicFlush: 200 }),
  );
  const server = await startServer({ settings, log, receipts: null });

  const shutdown = closeWithGrace(
    { delay: 15_000, logger: log, skip: STOP_SIGNALS },
    async ({ err }) => {
      if (err) log.fatal({ err }, 'crashed');
      await server.stop();
      log.info('stopped');
    },
  );

  // Under npm one Ctrl+C arrives twice, from the terminal and from npm, and
  // close-with-grace would take the second as an order to exit at once.
  await new Promise((asked) => {
    for (const signal of STOP_SIGNALS) process.on(signal, asked);
  });
  shutdown.close();
}

main().catch((error: unknown) => {
  console.error(explainFailure(error));
  process.exit(1);
});
