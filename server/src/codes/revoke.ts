import { Op, type Transaction, type WhereOptions } from 'sequelize';
import type { Code } from '../../../core/api/codes';
import { revokeRefusal } from '../../../core/codes';
import { presentCode } from '../../../core/present';
import { enforce } from '../../../core/refusals';
import type { OwnerLock } from '../db/locks';
import { AccessCode } from '../db/models';
import { findCode } from './find';

/** A moment within a transaction that holds the lock of the codes' owner. */
interface Moment {
  now: Date;
  transaction: Transaction;
}

/**
 * Ends the matching codes for good, so that none can be replaced any more. A
 * code that ran out before the expiry job got to it ends as expired, and is
 * spared a notice that no longer applies.
 */
export async function revokeCodes(
  which: WhereOptions<AccessCode>,
  { now, transaction }: Moment,
): Promise<void> {
  const open = {
    [Op.or]: [{ status: ['active', 'dormant'] }, { lockedOut: true }],
  };
  await AccessCode.update(
    { status: 'expired' },
    {
      where: {
        [Op.and]: [
          which,
          open,
          { lockedOut: false, expiresAt: { [Op.lte]: now } },
        ],
      },
      transaction,
    },
  );
  await AccessCode.update(
    { status: 'revoked', lockedOut: false },
    { where: { [Op.and]: [which, open] }, transaction },
  );
}

/** A dormant return code ends with its pickup code. */
export function revokeWithReturn(id: string, moment: Moment): Promise<void> {
  return revokeCodes(
    { [Op.or]: [{ id }, { parentCodeId: id, status: 'dormant' }] },
    moment,
  );
}

/**
 * The return code of a stay that ended without it must not act during a later
 * one. The dormant return codes of later guests are left alone.
 */
export function revokeLeftoverReturn(
  keyId: string,
  moment: Moment,
): Promise<void> {
  return revokeCodes({ keyId, type: 'return', listed: true }, moment);
}

export async function revokeCode(lock: OwnerLock, id: string): Promise<Code> {
  const { now, transaction } = lock;
  const code = await findCode(lock, id);
  enforce(revokeRefusal(code, now));
  await revokeWithReturn(id, lock);
  return presentCode(await code.reload({ transaction }), now);
}
