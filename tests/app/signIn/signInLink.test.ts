import {
  createWorld,
  fill,
  happen,
  openApp,
  openTab,
  PASSWORD,
  press,
  restartApp,
  screen,
} from '../support';
import {
  goOffline,
  isSignedOut,
  lastLink,
  mailLink,
  openLink,
  stored,
} from '../support/session';

const endedTokens = ({ line }) =>
  line
    .callsTo('signOut')
    .map(({ headers }) => headers.Authorization.replace('Bearer ', ''));

test('the link that launches the app signs in', async () => {
  const world = createWorld();
  const link = await mailLink(world, 'host@example.test');
  await openApp(world, { before: ({ links }) => links.open(link) });

  expect(screen.getByText('No keys yet')).toBeVisible();
  expect(screen.queryByText('Set a password?')).toBeNull();
});

test('a link delivered twice is redeemed once, and other addresses never', async () => {
  const world = createWorld();
  const link = await mailLink(world, 'host@example.test');
  const phone = await openApp(world);
  await happen(() =>
    ['keygreet://elsewhere', link, link].forEach(phone.links.open),
  );

  expect(phone.line.callsTo('redeemLink')).toHaveLength(1);
  expect(isSignedOut()).toBe(false);
});

test('an account with no password is offered one', async () => {
  const world = createWorld();
  const email = 'new@example.test';
  await openLink(await openApp(world), await mailLink(world, email));
  await press('Set a password');
  await fill('New password', PASSWORD);
  await press('Save password');

  expect(screen.getByText('No keys yet')).toBeVisible();
  const { user } = await world.call(null, 'signIn', {
    input: { email, password: PASSWORD },
  });
  expect(user.hasPassword).toBe(true);
});

test('an expired link leads to a new one', async () => {
  const world = createWorld();
  const link = await mailLink(world, 'host@example.test');
  jest.setSystemTime(Date.now() + 16 * 60_000);
  await openLink(await openApp(world), link);
  expect(
    screen.getByText('This link has expired or was already used'),
  ).toBeOnTheScreen();

  await press('Send a new link');
  expect(
    screen.getByRole('heading', { name: 'Sign in by link' }),
  ).toBeVisible();
});

test('a used link signs nobody out', async () => {
  const world = createWorld();
  const link = await mailLink(world, 'host@example.test');
  const phone = await openApp(world);
  await openLink(phone, link);
  await openLink(phone, link);
  await press('Close');

  expect(screen.getByText('No keys yet')).toBeVisible();
});

test('a link opened offline can be tried again', async () => {
  const world = createWorld();
  const phone = await openApp(world, { before: goOffline });
  await openLink(phone, await mailLink(world, 'host@example.test'));
  expect(screen.getByText(/Can’t reach Keygreet/)).toBeOnTheScreen();

  phone.offline.set(false);
  await press('Try again');
  expect(screen.getByText('No keys yet')).toBeVisible();
});

test('a link still signs in when the phone learns meanwhile that its session has ended', async () => {
  const world = createWorld();
  const earlier = await openApp(world, { as: world.owner });
  const link = await mailLink(world, 'host@example.test');
  world.server.endSessions(world.owner.user.id);

  let release;
  await restartApp(world, earlier, ({ line, links }) => {
    release = line.holdReply('redeemLink');
    links.open(link);
  });
  await happen(release);

  expect(screen.getByText('No keys yet')).toBeVisible();
});

test('an unproven address is proven by Send again, and keeps its password', async () => {
  const world = createWorld();
  const owner = world.server.addOwner({
    emailProven: false,
    password: PASSWORD,
  });
  const phone = await openApp(world, { as: owner });
  await press('Send again');
  await openLink(phone, lastLink(world));

  expect(screen.queryByText('Confirm your e-mail address')).toBeNull();
  const token = phone.push.token.get();
  expect(await world.call({ token }, 'getAccount')).toMatchObject({
    emailProven: true,
    hasPassword: true,
  });
  expect(stored(phone, 'keychain')).toContain(token);
  expect(endedTokens(phone)).toEqual([owner.token]);
});

describe('a link for another account', () => {
  async function askedToSwitch() {
    const world = createWorld();
    await world.addKey('Beach flat');
    await world.addKey(
      'Office',
      world.server.addOwner({
        email: 'second@example.test',
        password: PASSWORD,
      }),
    );
    const phone = await openApp(world, { as: world.owner });
    await openLink(phone, await mailLink(world, 'second@example.test'));
    expect(
      screen.getByText(/This link is for second@example.test/),
    ).toBeOnTheScreen();
    return { world, phone };
  }

  test('switches on a yes, and ends the first session', async () => {
    const { world, phone } = await askedToSwitch();
    await press('Switch account');

    expect(screen.getByText('Office')).toBeVisible();
    expect(stored(phone, 'cache')).not.toContain('Beach flat');
    expect(stored(phone, 'keychain')).toContain(phone.push.token.get());
    expect(endedTokens(phone)).toEqual([world.owner.token]);

    await restartApp(world, phone, goOffline);
    expect(screen.getByText('Office')).toBeVisible();
  });

  test('changes nothing on a no, and ends the session that it gave', async () => {
    const { world, phone } = await askedToSwitch();
    await press('Stay signed in');
    await openTab('Account');

    expect(screen.getByText('host@example.test')).toBeVisible();
    expect(endedTokens(phone)).toHaveLength(1);
    expect(endedTokens(phone)).not.toContain(world.owner.token);
  });
});
