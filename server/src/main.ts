import closeWithGrace from 'close-with-grace';
import { explainFailure } from './failure';
import { createLog } from './log';
import { readSettings } from './settings';
import { startServer } from './start';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog();
  const server = await startServer({ settings, log, receipts: null });

  closeWithGrace({ delay: 15_000, logger: log }, async ({ err, signal }) => {
    if (err) log.fatal({ err }, 'crashed');
    await server.stop();
    log.info({ signal }, 'stopped');
  });
}

main().catch((error: unknown) => {
  console.error(explainFailure(error));
  process.exit(1);
});
