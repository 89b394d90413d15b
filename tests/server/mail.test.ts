import { SignInLink, User } from '../../server/src/db/models';
import { clientFor, ok, outcome } from './support/client';
import { useDeployment } from './support/deployment';
import { eventually } from './support/eventually';
import { openPhone } from './support/phone';
import { spawnServer } from './support/processes';
import { proxyMail } from './support/proxy';
import { newEmail } from './support/rows';
import { keyAtShop, keyWithOwner, times } from './support/stage';
import { handOver } from './support/steps';

const deployment = useDeployment();
let line, server;

beforeAll(async () => {
  line = await proxyMail(deployment.environment.SMTP_URL);
  [server] = await times(2, () =>
    spawnServer({ ...deployment.environment, SMTP_URL: line.url }),
  );
});

const mailTo = ({ email }) => deployment.mail.filter(({ to }) => to === email);
const getsMail = (person, count) =>
  eventually(() => {
    expect(mailTo(person)).toHaveLength(count);
    return mailTo(person);
  });

const onNotifications = async (statement, owner, condition) =>
  (
    await deployment.db.query(
      `${statement} WHERE owner_id = $1 AND ${condition}`,
      { bind: [owner.id] },
    )
  )[0];

const skipTheWait = (owner) =>
  onNotifications(
    'UPDATE notifications SET mail_at = now()',
    owner,
    'mail_at IS NOT NULL',
  );

const nothingLeftToMail = (owner) =>
  eventually(async () =>
    expect(
      await onNotifications(
        'SELECT id FROM notifications',
        owner,
        'mail_at IS NOT NULL',
      ),
    ).toEqual([]),
  );

test('what no phone acknowledges goes by e-mail, once, as text and as HTML', async () => {
  const { owner, staff, key } = await keyWithOwner(server);
  await ok(owner.updateKey({ id: key.id, label: '<b>Flat</b> & {{title}}' }));
  await openPhone(server, owner, { acknowledges: false });
  await handOver(owner, staff, key, 'deposit');

  await nothingLeftToMail(owner);
  const [mail] = await getsMail(owner, 1);
  expect(mail.subject).toBe('<b>Flat</b> & {{title}} deposited');
  expect(mail.text).toContain('Left at Café Aurora.');
  expect(mail.html).toContain('&lt;b&gt;Flat');
  expect(mail.html).not.toContain('<b>');
});

test('what a phone acknowledges does not', async () => {
  const { owner, staff, key } = await keyWithOwner(server);
  await openPhone(server, owner);
  await handOver(owner, staff, key, 'deposit');

  await nothingLeftToMail(owner);
  expect(mailTo(owner)).toEqual([]);
});

test('an unproven address gets no mail, and the notice waits for a phone', async () => {
  const { owner } = await keyAtShop(server);
  await User.update({ emailProven: false }, { where: { id: owner.id } });
  await skipTheWait(owner);

  await nothingLeftToMail(owner);
  expect(mailTo(owner)).toEqual([]);
  const phone = await openPhone(server, owner);
  await eventually(() =>
    expect(phone.notices).toMatchObject([{ event: 'deposit' }]),
  );
});

test.each([
  ['down', 'refuse'],
  ['slow', 'stall'],
])(
  'a mail server that is %s stops no hand-over and loses no notification',
  async (_how, fail) => {
    line[fail]();
    const { owner, staff, key } = await keyAtShop(server);
    await skipTheWait(owner);
    await eventually(async () =>
      expect(
        await onNotifications(
          'SELECT id FROM notifications',
          owner,
          'mail_at > now()',
        ),
      ).toHaveLength(1),
    );

    await handOver(owner, staff, key, 'pickup');
    expect(mailTo(owner)).toEqual([]);

    line.restore();
    expect(
      (await getsMail(owner, 2)).map(({ subject }) => subject).sort(),
    ).toEqual(['Beach flat deposited', 'Beach flat picked up']);
  },
);

test('sign-up succeeds while mail is down, and its link follows', async () => {
  const visitor = clientFor({ baseURL: server.baseURL });
  const email = newEmail();

  line.refuse();
  await ok(visitor.signUp({ email, password: 'a long enough password' }));
  await eventually(() => expect(server.log()).toContain('link not mailed'));
  line.restore();
  await SignInLink.update({ resendAt: new Date(0) }, { where: { email } });

  const [mail] = await getsMail({ email }, 1);
  const [, token] = /#token=(\S+)/.exec(mail.text);
  expect(await outcome(visitor.redeemLink({ token }))).toBe('ok');
});
