import type { Sequelize } from 'sequelize';
import type { SignedIn } from '../../../core/api/accounts';
import type { Input } from '../../../core/api/routes';
import { refuse } from '../../../core/refusals';
import type { Context } from '../context';
import { ROW_LOCK } from '../db/locks';
import { User } from '../db/models';
import type { Caller } from './callers';
import { createLink, mailLink, spendLink } from './links';
import { hashNewPassword, type PasswordCheck } from './passwords';
import { startSession } from './sessions';
import { evictIfUnproven, findOrCreateUser } from './users';

export async function signUp(
  context: Context,
  { email, password }: Input<'signUp'>,
): Promise<SignedIn> {
  const passwordHash = await hashNewPassword(password);
  const { link, signedIn } = await context.db.transaction(
    async (transaction) => {
      const { user, created } = await findOrCreateUser(email, transaction);
      if (!created) refuse('email_taken');
      await user.update({ passwordHash }, { transaction });
      return {
        link: await createLink(context.db, email, transaction),
        signedIn: await startSession(user, { byLink: false }, transaction),
      };
    },
  );
  void mailLink(context, link);
  return signedIn;
}

export async function signInByPassword(
  db: Sequelize,
  checkPassword: PasswordCheck,
  { email, password }: Input<'signIn'>,
): Promise<SignedIn> {
  const found = await User.findOne({ where: { email } });
  const account = { email, passwordHash: found?.passwordHash ?? null };
  if (!(await checkPassword(account, password))) refuse('bad_credentials');

  // The check is slow. A password changed or cleared meanwhile opens nothing.
  return db.transaction(async (transaction) => {
    const user =
      (await User.findOne({ where: account, lock: ROW_LOCK, transaction })) ??
      refuse('bad_credentials');
    return startSession(user, { byLink: false }, transaction);
  });
}

/** `caller` is whoever was signed in on the phone that opened the link. */
export function signInByLink(
  db: Sequelize,
  token: string,
  caller: Caller | null,
): Promise<SignedIn> {
  return db.transaction(async (transaction) => {
    const email = await spendLink(token, transaction);
    const { user } = await findOrCreateUser(email, transaction);
    if (caller?.userId !== user.id) await evictIfUnproven(user, transaction);
    await user.update({ emailProven: true }, { transaction });
    return startSession(user, { byLink: true }, transaction);
  });
}
