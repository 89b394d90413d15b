import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context';

/** A job that is stuck on a slow mail server must not hold up a shutdown. */
const STOP_PATIENCE_MS = 3_000;

/** Background work. Every process runs every job, so each must be safe that way. */
export interface Job {
  name: string;
  /** The rest between the end of one run and the start of the next. */
  pauseMs: number;
  /** Long work should end early once `stopping` is aborted. */
  run: (context: Context, stopping: AbortSignal) => Promise<unknown>;
}

/** Repeats each job until the returned function is called; that waits for them. */
export function startJobs(context: Context, jobs: Job[]): () => Promise<void> {
  const stopping = new AbortController();
  const loops = jobs.map((job) => repeat(job, context, stopping.signal));
  return async () => {
    stopping.abort();
    await Promise.race([
      Promise.allSettled(loops),
      sleep(STOP_PATIENCE_MS, undefined, { ref: false }),
    ]);
  };
}

async function repeat(
  job: Job,
  context: Context,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await job.run(context, signal).catch((err: unknown) => {
      context.log.warn({ err, job: job.name }, 'job failed');
    });
    await sleep(job.pauseMs, undefined, { signal });
  }
}
