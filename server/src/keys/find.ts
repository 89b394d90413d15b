import { Op, type Transaction } from 'sequelize';
import { refuse } from '../../../core/refusals';
import { lockOwner, type OwnerScope } from '../db/locks';
import { Key } from '../db/models';

type Owner = Pick<OwnerScope, 'ownerId' | 'transaction'>;

const PARTNERS = ['homePartner', 'currentPartner'];
const OLDEST_FIRST = ['createdAt', 'id'];
const LIVE = { [Op.ne]: 'archived' };

/** With its partners. Someone else's key is as missing as one that never was. */
export async function findKey(
  { ownerId, transaction }: Owner,
  id: string,
): Promise<Key> {
  const key = await Key.findOne({
    where: { id, ownerId },
    include: PARTNERS,
    transaction,
  });
  return key ?? refuse('not_found');
}

/** With their partners, oldest first. */
export function findKeys(
  ownerId: string,
  { archived }: { archived: boolean },
): Promise<Key[]> {
  return Key.findAll({
    where: { ownerId, state: archived ? 'archived' : LIVE },
    include: PARTNERS,
    order: OLDEST_FIRST,
  });
}

/** The keys that count towards the plan, oldest first. The first is the free key. */
export function liveKeys({ ownerId, transaction }: Owner): Promise<Key[]> {
  return Key.findAll({
    where: { ownerId, state: LIVE },
    order: OLDEST_FIRST,
    transaction,
  });
}

/** The live key on this fob, if there is one, with its owner locked. */
export async function lockKeyOn(
  fobCode: string,
  transaction: Transaction,
): Promise<Key | null> {
  const key = await Key.findOne({
    where: { fobCode, state: LIVE },
    transaction,
  });
  if (!key) return null;
  await lockOwner(key.ownerId, transaction);
  // Read again: it may have moved, or gone, during the wait.
  return Key.findByPk(key.id, { transaction });
}
