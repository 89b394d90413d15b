import type { Transaction } from 'sequelize';
import type { SignedIn } from '../../../core/api/accounts';
import { Session, type User } from '../db/models';
import type { Caller } from './callers';
import { drawToken } from './tokens';
import { presentUser } from './users';

export async function startSession(
  user: User,
  { byLink }: { byLink: boolean },
  transaction?: Transaction,
): Promise<SignedIn> {
  const { token, tokenHash } = drawToken();
  await Session.create({ tokenHash, userId: user.id, byLink }, { transaction });
  return { token, user: await presentUser(user, transaction) };
}

export async function endSession({ sessionId }: Caller): Promise<void> {
  await Session.destroy({ where: { id: sessionId } });
}
