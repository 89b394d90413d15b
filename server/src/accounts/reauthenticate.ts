import { Op, type Transaction } from 'sequelize';
import {
  IDENTITY_UNPROVEN,
  WRONG_CURRENT_PASSWORD,
} from '../../../core/passwords';
import { refuse, Refused } from '../../../core/refusals';
import { LINK_MINUTES } from '../../../core/signIn';
import { fromNow } from '../db/clock';
import { Session, type User } from '../db/models';
import type { PasswordCheck } from './passwords';
import type { Caller } from './callers';
import { findUser } from './users';

/**
 * An unlocked phone is not enough to take an account over or delete it. That
 * takes the password or, for whoever forgot it, a fresh sign-in by link.
 */
export async function reauthenticate(
  checkPassword: PasswordCheck,
  caller: Caller,
  currentPassword: string | undefined,
): Promise<void> {
  if (currentPassword) {
    const user = await findUser(caller.userId);
    if (await checkPassword(user, currentPassword)) return;
    throw new Refused(WRONG_CURRENT_PASSWORD);
  }
  const freshLink = await Session.count({
    where: {
      id: caller.sessionId,
      byLink: true,
      createdAt: { [Op.gt]: fromNow(-LINK_MINUTES, 'minutes') },
    },
  });
  if (!freshLink) throw new Refused(IDENTITY_UNPROVEN);
}

/** Locks the caller's account, unless their session ended while they were checked. */
export async function lockAccountOf(
  caller: Caller,
  transaction: Transaction,
): Promise<User> {
  const user = await findUser(caller.userId, transaction);
  const session = await Session.findByPk(caller.sessionId, { transaction });
  return session ? user : refuse('unauthenticated');
}
