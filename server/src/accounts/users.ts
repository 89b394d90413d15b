import { randomUUID } from 'node:crypto';
import type { Sequelize, Transaction } from 'sequelize';
import type { User as UserReply } from '../../../core/api/accounts';
import type { NotifySwitches } from '../../../core/api/notifications';
import { presentPartner } from '../../../core/present';
import { refuse } from '../../../core/refusals';
import { startSubscription } from '../../../core/subscription';
import { ROW_LOCK } from '../db/locks';
import { Partner, Session, Subscription, User } from '../db/models';

export async function presentUser(
  user: User,
  transaction?: Transaction,
): Promise<UserReply> {
  const partner = user.partnerId
    ? await Partner.findByPk(user.partnerId, { transaction })
    : null;
  return {
    id: user.id,
    email: user.email,
    emailProven: user.emailProven,
    hasPassword: user.passwordHash !== null,
    role: user.role,
    partner: partner && presentPartner(partner),
    notify: user.notify,
  };
}

/** The caller's own row; locked, within a transaction. */
export async function findUser(
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const lock = transaction && ROW_LOCK;
  const user = await User.findByPk(userId, { lock, transaction });
  return user ?? refuse('unauthenticated');
}

/** Locks the address's account, first making a free owner's if it has none. */
export async function findOrCreateUser(
  email: string,
  transaction: Transaction,
): Promise<{ user: User; created: boolean }> {
  const id = randomUUID();
  await User.bulkCreate([{ id, email }], {
    ignoreDuplicates: true,
    transaction,
  });
  const user = await User.findOne({
    where: { email },
    lock: ROW_LOCK,
    transaction,
  });
  // The account that was in the way has been deleted in this very moment.
  if (!user) return findOrCreateUser(email, transaction);

  const created = user.id === id;
  if (created) {
    await Subscription.create(
      { ownerId: id, ...startSubscription('free', user.createdAt) },
      { transaction },
    );
  }
  return { user, created };
}

/**
 * Whoever signed up with an unproven address may not be its owner. This takes
 * away their ways in, before the account gains anything worth having.
 */
export async function evictIfUnproven(
  user: User,
  transaction: Transaction,
): Promise<void> {
  if (user.emailProven) return;
  await user.update({ passwordHash: null }, { transaction });
  await Session.destroy({ where: { userId: user.id }, transaction });
}

export function setSwitches(
  db: Sequelize,
  userId: string,
  switches: Partial<NotifySwitches>,
): Promise<UserReply> {
  return db.transaction(async (transaction) => {
    const user = await findUser(userId, transaction);
    const notify = { ...user.notify, ...switches };
    await user.update({ notify }, { transaction });
    return presentUser(user, transaction);
  });
}
