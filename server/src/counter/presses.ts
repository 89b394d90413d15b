import { Op, type Transaction } from 'sequelize';
import type { Receipt } from '../../../core/api/counter';
import { refusal, Refused } from '../../../core/refusals';
import {
  FAILED_ATTEMPTS,
  isFailedAttempt,
  STAFF_FAILURES_A_MINUTE,
  type FailedAttempt,
} from '../../../core/verdict';
import { CounterPress, User } from '../db/models';
import type { Attempt } from './attempt';

const MINUTE_MS = 60_000;

/** What this same press came to before, if it recorded anything. */
export async function earlierOutcome(
  { fobCode, pressHashes }: Attempt,
  transaction: Transaction,
): Promise<Receipt | Refused | null> {
  const press = await CounterPress.findOne({
    where: { pressHash: pressHashes },
    transaction,
  });
  if (!press) return null;
  return isFailedAttempt(press.outcome)
    ? new Refused(refusal(press.outcome))
    : { fobCode, action: press.outcome, at: press.at.toISOString() };
}

/** Remembers the press, and pauses a staff account that is failing too fast. */
export async function noteFailedPress(
  { staff, pressHashes }: Attempt,
  outcome: FailedAttempt,
  at: Date,
  transaction: Transaction,
): Promise<void> {
  const staffUserId = staff.userId;
  await CounterPress.create(
    { pressHash: pressHashes[0], staffUserId, outcome, at },
    { transaction },
  );

  const firstOfTooMany = await CounterPress.findOne({
    where: {
      staffUserId,
      outcome: [...FAILED_ATTEMPTS],
      at: { [Op.gt]: new Date(at.getTime() - MINUTE_MS) },
    },
    order: [['at', 'DESC']],
    offset: STAFF_FAILURES_A_MINUTE - 1,
    transaction,
  });
  if (firstOfTooMany) {
    await User.update(
      { counterPausedUntil: new Date(firstOfTooMany.at.getTime() + MINUTE_MS) },
      { where: { id: staffUserId }, transaction },
    );
  }
}
