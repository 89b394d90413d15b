import { rateLimited } from '../../core/refusals';
import type { Store } from './store';

/** What remains of a span that began at `start`. Zero or less once it is over. */
export function msLeft(store: Store, start: Date, seconds: number): number {
  return start.getTime() + seconds * 1000 - store.now().getTime();
}

/** Refuses while too many of these times, given oldest first, are recent. */
export function enforceLimit(
  store: Store,
  times: Date[],
  { attempts, seconds }: { attempts: number; seconds: number },
): void {
  const firstOfTooMany = times.at(-attempts);
  const wait = firstOfTooMany ? msLeft(store, firstOfTooMany, seconds) : 0;
  if (wait > 0) throw rateLimited(wait);
}
