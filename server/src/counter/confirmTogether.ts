import DataLoader from 'dataloader';
import type { Sequelize, Transaction } from 'sequelize';
import type { Receipt } from '../../../core/api/counter';
import { judge } from '../../../core/verdict';
import type { Context } from '../context';
import type { Attempt } from './attempt';
import { attend } from './attend';
import { lockByCode } from './lockByCode';
import { receiptFor, recordHandOvers, type HandOver } from './recordHandOver';
import { pauseLeftMs } from './scene';

/**
 * Confirms that arrive at the same moment share one transaction, and so its
 * round trips. It takes only the plain cases: an OK that needs no wait for a
 * lock. Every other Confirm, and one that comes alone, goes through `attend`.
 */
export function confirmTogether({
  db,
  log,
}: Context): (attempt: Attempt) => Promise<Receipt> {
  async function share(
    attempts: readonly Attempt[],
  ): Promise<(Receipt | null)[]> {
    if (attempts.length === 1) return [null];
    try {
      return await db.transaction((transaction) =>
        confirmPlainCases(db, attempts, transaction),
      );
    } catch (err) {
      // One Confirm's fault must not fail the others. Their presses make it safe to go again.
      log.warn({ err }, 'shared transaction failed');
      return attempts.map(() => null);
    }
  }

  const group = new DataLoader(share, {
    cache: false,
    maxBatchSize: 8,
    batchScheduleFn: setImmediate,
  });
  return async (attempt) => (await group.load(attempt)) ?? attend(db, attempt);
}

/** It holds several owners' locks, which is safe only because it waits for none. */
async function confirmPlainCases(
  db: Sequelize,
  attempts: readonly Attempt[],
  transaction: Transaction,
): Promise<(Receipt | null)[]> {
  const scenes = await lockByCode(db, attempts, { wait: false, transaction });

  const taken: HandOver[] = [];
  const receipts = attempts.map((attempt, index) => {
    const scene = scenes[index];
    if (!scene?.shown || pauseLeftMs(scene) > 0) return null;
    if (judge(scene.shown, scene.visit) !== 'ok') return null;

    const handOver = { attempt, shown: scene.shown, visit: scene.visit };
    if (taken.some((earlier) => mayAffect(earlier, handOver))) return null;
    taken.push(handOver);
    return receiptFor(handOver);
  });

  if (taken.length > 0) await recordHandOvers(db, taken, transaction);
  return receipts;
}

/** All were read before any is written, so one of these two has a stale verdict. */
function mayAffect(a: HandOver, b: HandOver): boolean {
  return (
    a.shown.key.ownerId === b.shown.key.ownerId ||
    a.visit.partner.id === b.visit.partner.id
  );
}
