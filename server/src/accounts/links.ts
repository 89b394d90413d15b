import { fn, Op, type Sequelize, type Transaction } from 'sequelize';
import { rateLimited, refuse } from '../../../core/refusals';
import { LINK_MINUTES, MAX_OPEN_LINKS } from '../../../core/signIn';
import type { Context } from '../context';
import { databaseNow, fromNow } from '../db/clock';
import { SignInLink } from '../db/models';
import { AddressRefused } from '../mail/mailer';
import { drawToken, hashToken } from './tokens';

/** Longer than the mailer waits, so a slow mail is not overtaken by a second. */
const SENDING_SECONDS = 60;
const RETRY_SECONDS = 10;

/** The only place where a link's token exists, besides the mail. */
interface PlainLink {
  email: string;
  token: string;
}

export async function createLink(
  db: Sequelize,
  email: string,
  transaction?: Transaction,
): Promise<PlainLink> {
  const now = (await databaseNow(db, transaction)).getTime();
  const { token, tokenHash } = drawToken();
  await SignInLink.create(
    {
      email,
      tokenHash,
      expiresAt: new Date(now + LINK_MINUTES * 60_000),
      resendAt: new Date(now + SENDING_SECONDS * 1000),
    },
    { transaction },
  );
  return { email, token };
}

export async function requestLink(
  context: Context,
  email: string,
): Promise<void> {
  const now = await databaseNow(context.db);
  const lastAllowed = await SignInLink.findOne({
    where: { email, expiresAt: { [Op.gt]: now } },
    order: [['expiresAt', 'DESC']],
    offset: MAX_OPEN_LINKS - 1,
  });
  if (lastAllowed) {
    throw rateLimited(lastAllowed.expiresAt.getTime() - now.getTime());
  }
  void mailLink(context, await createLink(context.db, email));
}

/** Never rejects, and no caller waits for it: `resendLinks` picks up what fails. */
export async function mailLink(
  { log, mailer, settings }: Context,
  { email, token }: PlainLink,
): Promise<void> {
  const warn = (err: unknown): void => log.warn({ err }, 'link not mailed');
  const worthRetrying = await mailer
    .send(email, {
      title: 'Sign in to Keygreet',
      paragraphs: [
        'Open this link on the phone that has Keygreet. It signs you in and confirms your e-mail address.',
        `It works once, within ${LINK_MINUTES} minutes of your request.`,
      ],
      action: {
        label: 'Sign in',
        url: `${settings.PUBLIC_URL}/auth/link#token=${token}`,
      },
      footnote: 'If you didn’t ask for this, you can ignore it.',
    })
    .then(
      () => false,
      (error: unknown) => {
        warn(error);
        return !(error instanceof AddressRefused);
      },
    );
  await SignInLink.update(
    { resendAt: worthRetrying ? fromNow(RETRY_SECONDS, 'seconds') : null },
    { where: { tokenHash: hashToken(token) } },
  ).catch(warn);
}

/** Only its hash was kept, so a link goes out again with a new token. */
export async function resendLinks(context: Context): Promise<void> {
  const due = {
    resendAt: { [Op.lte]: fn('now') },
    expiresAt: { [Op.gt]: fn('now') },
  };
  for (const { id, email } of await SignInLink.findAll({
    where: due,
    limit: 20,
  })) {
    const { token, tokenHash } = drawToken();
    const [claimed] = await SignInLink.update(
      { tokenHash, resendAt: fromNow(SENDING_SECONDS, 'seconds') },
      { where: { id, ...due } },
    );
    if (claimed) void mailLink(context, { email, token });
  }
}

/** Returns the address that the link proves. */
export async function spendLink(
  token: string,
  transaction: Transaction,
): Promise<string> {
  const link =
    (await SignInLink.findOne({
      where: { tokenHash: hashToken(token), expiresAt: { [Op.gt]: fn('now') } },
      lock: true,
      transaction,
    })) ?? refuse('bad_link');
  await link.destroy({ transaction });
  return link.email;
}
