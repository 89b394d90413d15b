import { createLink } from '../../server/src/accounts/links';
import { fromNow } from '../../server/src/db/clock';
import {
  CounterPress,
  Session,
  SignInLink,
  User,
} from '../../server/src/db/models';
import { sweep } from '../../server/src/db/sweep';
import { clientFor, ok, outcome } from './support/client';
import { addOwner, newEmail } from './support/rows';
import { useServer } from './support/server';
import { keyAtShop, tally, times } from './support/stage';

const server = useServer();

const visitor = () => clientFor({ baseURL: server.baseURL });
const linkFor = (email) => createLink(server.context.db, email);
const idleFor = (days, { id }) =>
  Session.update(
    { lastUsedAt: fromNow(-days, 'days') },
    { where: { userId: id } },
  );

test('a session ends after 30 idle days, and any use starts the count again', async () => {
  const owner = await addOwner(server);
  await idleFor(29.9, owner);
  expect(await outcome(owner.getAccount())).toBe('ok');
  const { lastUsedAt, createdAt } = await Session.findOne({
    where: { userId: owner.id },
  });
  expect(lastUsedAt >= createdAt).toBe(true);

  await idleFor(30, owner);
  expect(await outcome(owner.getAccount())).toBe('unauthenticated');
});

test('a link that is redeemed ten times at once works once', async () => {
  const { token } = await linkFor(newEmail());
  const outcomes = await times(10, () =>
    outcome(visitor().redeemLink({ token })),
  );
  expect(tally(outcomes)).toEqual({ ok: 1, bad_link: 9 });
});

test('sign-ups and links that race for one address make one account', async () => {
  const email = newEmail();
  const links = await times(3, () => linkFor(email));
  const [redeemed, signedUp] = await Promise.all([
    times(3, (n) => outcome(visitor().redeemLink(links[n]))),
    times(3, () =>
      outcome(visitor().signUp({ email, password: 'a long enough password' })),
    ),
  ]);
  expect(tally(redeemed)).toEqual({ ok: 3 });
  expect(tally(signedUp).email_taken).toBeGreaterThanOrEqual(2);
  expect(await User.findAll({ where: { email }, raw: true })).toMatchObject([
    { emailProven: true, passwordHash: null },
  ]);
});

test('a password is stored with Argon2id, and matches however it is composed', async () => {
  const email = newEmail();
  await ok(visitor().signUp({ email, password: 'caf\u00e9 by the harbour' }));
  const { passwordHash } = await User.findOne({ where: { email } });
  expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(
    await outcome(
      visitor().signIn({ email, password: 'cafe\u0301 by the harbour' }),
    ),
  ).toBe('ok');
});

test('the sweep removes what has ended, and keeps a day-old press', async () => {
  const [old, recent] = await times(2, () => keyAtShop(server));
  const pressesOf = ({ staff }) => ({ where: { staffUserId: staff.id } });
  await CounterPress.update({ at: fromNow(-49, 'hours') }, pressesOf(old));
  await CounterPress.update({ at: fromNow(-25, 'hours') }, pressesOf(recent));
  await idleFor(31, old.owner);
  await times(2, (n) => linkFor([old, recent][n].owner.email));
  await SignInLink.update(
    { expiresAt: new Date(0) },
    { where: { email: old.owner.email } },
  );

  await sweep();

  const leftOf = (stage) =>
    Promise.all([
      CounterPress.count(pressesOf(stage)),
      Session.count({ where: { userId: stage.owner.id } }),
      SignInLink.count({ where: { email: stage.owner.email } }),
    ]);
  expect(await leftOf(old)).toEqual([0, 0, 0]);
  expect(await leftOf(recent)).toEqual([1, 1, 1]);
});
