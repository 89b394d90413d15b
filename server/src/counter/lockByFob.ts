import { Op, type Sequelize, type Transaction } from 'sequelize';
import { refuse } from '../../../core/refusals';
import { databaseNow } from '../db/clock';
import { lockOwner, ROW_LOCK } from '../db/locks';
import { Key, Partner, User } from '../db/models';
import type { Attempt } from './attempt';
import type { Scene } from './scene';

/** The scene for characters that match no code: a guess at the scanned key's. */
export async function lockByFob(
  db: Sequelize,
  { staff: { userId, partnerId }, fobCode }: Attempt,
  transaction: Transaction,
): Promise<Scene> {
  const scannedKey = await lockKeyOn(fobCode, transaction);
  const partner = await Partner.findByPk(partnerId, {
    rejectOnEmpty: true,
    transaction,
  });
  // Missing if they left the shop while this call was on its way.
  const staff =
    (await User.findOne({
      where: { id: userId, partnerId },
      lock: ROW_LOCK,
      transaction,
    })) ?? refuse('forbidden');
  const now = await databaseNow(db, transaction);
  return {
    shown: null,
    scannedKey,
    visit: { scannedFob: fobCode, partner, now },
    pausedUntil: staff.counterPausedUntil,
  };
}

async function lockKeyOn(
  fobCode: string,
  transaction: Transaction,
): Promise<Key | null> {
  const key = await Key.findOne({
    where: { fobCode, state: { [Op.ne]: 'archived' } },
    transaction,
  });
  if (!key) return null;
  await lockOwner(key.ownerId, transaction);
  // Read again: it may have moved, or gone, during the wait.
  return Key.findByPk(key.id, { transaction });
}
