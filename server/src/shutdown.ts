import closeWithGrace from 'close-with-grace';
import type { Logger } from 'pino';

const STOP_SIGNALS: closeWithGrace.Signals[] = ['SIGINT', 'SIGTERM'];

/** Calls `stop` on a signal or a crash, then ends the process. */
export function stopWhenAsked(log: Logger, stop: () => Promise<void>): void {
  const shutdown = closeWithGrace(
    { delay: 15_000, logger: log, skip: STOP_SIGNALS },
    async ({ err }) => {
      if (err) log.fatal({ err }, 'crashed');
      await stop();
      log.info('stopped');
    },
  );

  // Under npm one Ctrl+C arrives twice, from the terminal and from npm, and
  // close-with-grace would take the second as an order to exit at once.
  void new Promise((asked) => {
    for (const signal of STOP_SIGNALS) process.on(signal, asked);
  }).then(() => shutdown.close());
}
