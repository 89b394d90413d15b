import type { Sequelize, Transaction } from 'sequelize';
import { refuse } from '../../../core/refusals';
import { databaseNow } from '../db/clock';
import { ROW_LOCK } from '../db/locks';
import { Partner, User } from '../db/models';
import { lockKeyOn } from '../keys/find';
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
