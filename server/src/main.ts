import pino from 'pino';
import { explainFailure } from './failure';
import { createLog } from './log';
import { readSettings } from './settings';
import { stopWhenAsked } from './shutdown';
import { startServer } from './start';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  // Lines are written in batches, and at exit.
  const log = createLog(
    'info',
    pino.destination({ sync: false, minLength: 4096, periodicFlush: 200 }),
  );
  const server = await startServer({ settings, log, receipts: null });
  stopWhenAsked(log, server.stop);
}

main().catch((error: unknown) => {
  console.error(explainFailure(error));
  process.exit(1);
});
