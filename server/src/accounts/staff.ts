import type { Sequelize, Transaction } from 'sequelize';
import type { User as UserReply } from '../../../core/api/accounts';
import { refuse } from '../../../core/refusals';
import { lockOwner } from '../db/locks';
import { User } from '../db/models';
import { liveKeys } from '../keys/find';
import { findPartner } from '../partners/directory';
import { evictIfUnproven, findOrCreateUser, presentUser } from './users';

/** An address with no account gets one, and signs in to it by link. */
export function addStaff(
  db: Sequelize,
  email: string,
  partnerId: string,
): Promise<UserReply> {
  return db.transaction(async (transaction) => {
    await findPartner(partnerId, transaction);
    // The owner's lock comes before the user's, and keeps their keys as they are.
    const known = await User.findOne({ where: { email }, transaction });
    if (known) await lockOwner(known.id, transaction);
    const { user } = await findOrCreateUser(email, transaction);

    if (user.partnerId && user.partnerId !== partnerId) {
      const { name } = await findPartner(user.partnerId, transaction);
      refuse(
        'wrong_state',
        `${email} works for ${name}. Run "staff remove" first`,
      );
    }
    if ((await liveKeys({ ownerId: user.id, transaction })).length > 0) {
      refuse(
        'wrong_state',
        `${email} has keys that aren’t archived. Use another address for the counter`,
      );
    }
    await employ(user, partnerId, transaction);
    return presentUser(user, transaction);
  });
}

/** Makes the address staff only if it has no account yet, and says whether it did. */
export async function addStaffIfNew(
  email: string,
  partnerId: string,
  transaction: Transaction,
): Promise<boolean> {
  const { user, created } = await findOrCreateUser(email, transaction);
  if (created) await employ(user, partnerId, transaction);
  return created;
}

async function employ(
  user: User,
  partnerId: string,
  transaction: Transaction,
): Promise<void> {
  await evictIfUnproven(user, transaction);
  await user.update({ role: 'partner_staff', partnerId }, { transaction });
}

/** The account stays, as an owner's. Its phones lose the counter at their next call. */
export async function removeStaff(email: string): Promise<UserReply> {
  const [, [user]] = await User.update(
    { role: 'owner', partnerId: null },
    { where: { email, role: 'partner_staff' }, returning: true },
  );
  return presentUser(
    user ?? refuse('not_found', `${email} is not staff of any partner`),
  );
}
