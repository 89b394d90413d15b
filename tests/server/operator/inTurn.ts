import { withOwnerLock } from '../../../server/src/db/locks';
import { waitingForLocks } from '../support/locks';

/**
 * A race with a known winner: each rival starts and queues for the owner's
 * lock, and then all are let go. Resolves to their results.
 */
export async function inTurn({ context: { db } }, owner, ...rivals) {
  const started = [];
  await withOwnerLock(db, owner.id, async () => {
    for (const rival of rivals) {
      started.push(rival());
      await waitingForLocks(db, started.length);
    }
  });
  return Promise.all(started);
}

/** `ok`, or the name of the refusal, for the operator's work called directly. */
export const outcomeOfWork = (work) =>
  work.then(
    () => 'ok',
    (error) => error.refusal?.error ?? error,
  );
