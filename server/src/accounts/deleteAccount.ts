import type { Sequelize, Transaction } from 'sequelize';
import { abandonRefusal } from '../../../core/keys';
import { enforce } from '../../../core/refusals';
import { takeTurn, withOwnerLock } from '../db/locks';
import { Fob, Movement, SignInLink, User, type Key } from '../db/models';
import { liveKeys } from '../keys/find';

/** Keys, codes, sessions and notifications go with the user, by cascade. */
export function deleteAccount(
  db: Sequelize,
  userId: string,
  { abandonKeys }: { abandonKeys: boolean },
): Promise<void> {
  return withOwnerLock(db, userId, async (lock) => {
    const { transaction } = lock;
    const keys = await liveKeys(lock);
    if (!abandonKeys) enforce(abandonRefusal(keys));

    // An owner's deletion and a staff member's would update the same movements.
    await takeTurn(db, 'deletion', transaction);
    for (const key of keys) await retireFob(key, transaction);
    await Movement.update(
      { ownerId: null, keyId: null, codeId: null, staffUserId: null },
      { where: { ownerId: userId }, transaction },
    );

    const user = await User.findByPk(userId, {
      rejectOnEmpty: true,
      transaction,
    });
    await SignInLink.destroy({ where: { email: user.email }, transaction });
    await user.destroy({ transaction });
  });
}

/** A fob that a partner holds keeps its slot there until the operator releases it. */
async function retireFob(key: Key, transaction: Transaction): Promise<void> {
  await Fob.update(
    {
      status: 'retired',
      keyId: null,
      leftAt: key.currentPartnerId,
      leftSince: key.currentPartnerId ? key.stateSince : null,
    },
    { where: { code: key.fobCode }, transaction },
  );
}
