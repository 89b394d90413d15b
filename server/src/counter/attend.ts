import assert from 'node:assert';
import type { Sequelize, Transaction } from 'sequelize';
import type { Receipt } from '../../../core/api/counter';
import { rateLimited, refusal, Refused } from '../../../core/refusals';
import {
  isFailedAttempt,
  judge,
  type CounterRefusalName,
} from '../../../core/verdict';
import type { Attempt } from './attempt';
import { countFailedAttempt } from './failedAttempts';
import { lockByCode } from './lockByCode';
import { lockByFob } from './lockByFob';
import { earlierOutcome, noteFailedPress } from './presses';
import { receiptFor, recordHandOvers } from './recordHandOver';
import { pauseLeftMs, type Scene } from './scene';

/**
 * Validate and Confirm: one transaction that locks and reads, asks core for the
 * verdict, and writes. They differ only in that Confirm spends a good code.
 */
export async function attend(
  db: Sequelize,
  attempt: Attempt,
): Promise<Receipt> {
  // A refusal is thrown only after the commit, so that a failed attempt counts.
  const outcome = await db.transaction((transaction) =>
    decide(db, attempt, transaction),
  );
  if (outcome instanceof Refused) throw outcome;
  return outcome;
}

async function decide(
  db: Sequelize,
  attempt: Attempt,
  transaction: Transaction,
): Promise<Receipt | Refused> {
  const [known] = await lockByCode(db, [attempt], { wait: true, transaction });
  const scene = known ?? (await lockByFob(db, attempt, transaction));
  const { shown, visit } = scene;

  // A paused account learns nothing of any code, but still gets its receipts.
  if (pauseLeftMs(scene) > 0) {
    const earlier = await earlierOutcome(attempt, transaction);
    return earlier && !(earlier instanceof Refused)
      ? earlier
      : rateLimited(pauseLeftMs(scene));
  }

  const verdict = judge(shown, visit);
  if (verdict !== 'ok') return turnAway(attempt, scene, verdict, transaction);
  assert(shown);

  const handOver = { attempt, shown, visit };
  if (attempt.button === 'confirm') {
    await recordHandOvers(db, [handOver], transaction);
  }
  return receiptFor(handOver);
}

async function turnAway(
  attempt: Attempt,
  scene: Scene,
  verdict: CounterRefusalName,
  transaction: Transaction,
): Promise<Receipt | Refused> {
  // The code may be "already used" by this very press, whose reply was lost.
  const earlier = await earlierOutcome(attempt, transaction);
  if (earlier) return earlier;

  if (isFailedAttempt(verdict)) {
    await countFailedAttempt(attempt, scene, transaction);
    await noteFailedPress(attempt, verdict, scene.visit.now, transaction);
  }
  return new Refused(refusal(verdict));
}
