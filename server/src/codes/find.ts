import { Op, type WhereAttributeHash } from 'sequelize';
import { ENDED_CODES_LISTED } from '../../../core/codes';
import { refuse } from '../../../core/refusals';
import type { OwnerScope } from '../db/locks';
import { AccessCode } from '../db/models';
import { findKey } from '../keys/find';

/** Codes that can be shown at a counter, now or later. */
export function activeAt(now: Date): WhereAttributeHash<AccessCode> {
  return { status: 'active', expiresAt: { [Op.gt]: now } };
}

/** Active codes and the return codes that wait for them: all that was promised. */
export function liveAt(now: Date): WhereAttributeHash<AccessCode> {
  return { ...activeAt(now), status: ['active', 'dormant'] };
}

/** Someone else's code, or a dormant one, is as missing as one that never was. */
export async function findCode(
  scope: OwnerScope,
  id: string,
): Promise<AccessCode> {
  const code = await AccessCode.findOne({
    where: { id, listed: true },
    transaction: scope.transaction,
  });
  if (!code) refuse('not_found');
  await findKey(scope, code.keyId);
  return code;
}

export function countActiveCodes(
  { now, transaction }: OwnerScope,
  keyId: string,
): Promise<number> {
  return AccessCode.count({ where: { keyId, ...activeAt(now) }, transaction });
}

/** The active codes, soonest first, then the latest others. */
export async function listedCodes(
  { now, transaction }: OwnerScope,
  keyId: string,
): Promise<AccessCode[]> {
  const active = await AccessCode.findAll({
    where: { keyId, ...activeAt(now) },
    order: ['validFrom', 'createdAt'],
    transaction,
  });
  // A code made weeks ago must still show when it locks a guest out today.
  const lockedOut = await AccessCode.findAll({
    where: {
      keyId,
      id: { [Op.notIn]: idsOf(active) },
      lockedOut: true,
      expiresAt: { [Op.gt]: now },
    },
    order: [['createdAt', 'DESC']],
    transaction,
  });
  const latest = await AccessCode.findAll({
    where: {
      keyId,
      id: { [Op.notIn]: idsOf([...active, ...lockedOut]) },
      listed: true,
    },
    order: [['createdAt', 'DESC']],
    limit: ENDED_CODES_LISTED,
    transaction,
  });
  return [...active, ...[...lockedOut, ...latest].slice(0, ENDED_CODES_LISTED)];
}

const idsOf = (codes: AccessCode[]): string[] => codes.map((code) => code.id);
