import { refusal } from '../../../core/refusals';
import {
  comeToFront,
  createWorld,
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
  makeCodes,
  signIn,
  signOut,
  stored,
} from '../support/session';

/** A host on Keys, with a key at the shop, a notice in the tray and codes in the keychain. */
async function busyHost() {
  const world = createWorld({ plan: 'host' });
  const key = await world.addKey('Beach flat');
  const phone = await openApp(world);
  await signIn('host@example.test');
  await world.handOver(key, 'deposit');
  await happen();
  const codes = await makeCodes('Beach flat');
  await press('Back');
  return { world, key, phone, ...codes };
}

const addSecondOwner = ({ server }) =>
  server.addOwner({ email: 'second@example.test', password: PASSWORD });

test('the token and plain codes are in the keychain, and never in the cache', async () => {
  const { phone, code, returnCode } = await busyHost();

  expect(stored(phone, 'cache')).toContain('Beach flat');
  for (const secret of [phone.push.token.get(), code, returnCode]) {
    expect(stored(phone, 'keychain')).toContain(secret);
    expect(stored(phone, 'cache')).not.toContain(secret);
  }
  expect([...phone.storage.values()].join()).not.toContain(PASSWORD);
});

test('one owner signs out, another signs in and goes offline: nothing of the first', async () => {
  const { world, phone } = await busyHost();
  addSecondOwner(world);
  await signOut();
  await signIn('second@example.test');
  await restartApp(world, phone, goOffline);

  expect(screen.getByText('No keys yet')).toBeVisible();
  await openTab('History');
  expect(screen.getByText('No hand-overs yet')).toBeVisible();
  expect(stored(phone, 'cache')).not.toMatch(/Beach flat|host@|Aurora/);
  expect(phone.storage.has('keychain/codes')).toBe(false);
});

test('reinstalled with the keychain surviving: signed out, keychain cleared', async () => {
  const { world, phone } = await busyHost();
  await restartApp(world, phone, ({ storage }) => {
    for (const name of storage.keys()) {
      if (name.startsWith('cache/')) storage.delete(name);
    }
  });

  expect(isSignedOut()).toBe(true);
  expect(stored(phone, 'keychain')).toBe('');
});

test.each([
  ['an unreadable keychain', 'keychain/session', '{'],
  ['another account’s token', 'keychain/session', '{"userId":"x","token":"y"}'],
  ['an unreadable cache', 'cache/persist:saved', '{'],
])('%s starts signed out, with nothing left', async (_, name, value) => {
  const world = createWorld();
  await world.addKey('Beach flat');
  const phone = await openApp(world, { as: world.owner });
  // redux-persist logs what it can't parse.
  jest.spyOn(console, 'log').mockImplementationOnce(() => {});
  await restartApp(world, phone, ({ storage }) => storage.set(name, value));

  expect(isSignedOut()).toBe(true);
  expect([...phone.storage]).toEqual([]);
});

test('signing out offline empties the cache, the keychain and the tray', async () => {
  const { phone } = await busyHost();
  expect(phone.notifier.tray.get()).toHaveLength(1);
  await happen(() => goOffline(phone));
  await signOut();

  expect(isSignedOut()).toBe(true);
  expect([...phone.storage]).toEqual([]);
  expect(phone.notifier.tray.get()).toEqual([]);
});

test('Sign out asks first while this phone alone can show a code', async () => {
  const { phone, code } = await busyHost();
  await openTab('Account');
  await press('Sign out');
  expect(screen.getByText(/won’t be able to show or share them/)).toBeVisible();
  await press('Cancel');

  expect(stored(phone, 'keychain')).toContain(code);
});

test('when the server ends the sign-in, the phone is purged and says why', async () => {
  const { world, phone } = await busyHost();
  world.server.endSessions(world.owner.user.id);
  await comeToFront();

  expect(isSignedOut()).toBe(true);
  expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
  expect([...phone.storage]).toEqual([]);
  expect(phone.push.token.get()).toBeNull();
});

test('a late reply to the first owner shows nothing to the second', async () => {
  const { world, phone } = await busyHost();
  addSecondOwner(world);
  const release = phone.line.holdReply('listKeys');
  await comeToFront();
  await signOut();
  await signIn('second@example.test');
  await happen(release);

  expect(screen.getByText('No keys yet')).toBeVisible();
  expect(stored(phone, 'cache')).not.toContain('Beach flat');
});

test('a late refusal of an earlier session doesn’t end this one', async () => {
  const world = createWorld();
  const phone = await openApp(world, { as: world.owner });
  const release = phone.line.holdReply('getAccount');
  world.server.endSessions(world.owner.user.id);
  await comeToFront();
  await signIn('host@example.test');
  await happen(release);

  expect(isSignedOut()).toBe(false);
});

test('lists still follow the server after a sign-out that cut calls short', async () => {
  const world = createWorld();
  const phone = await openApp(world, { as: world.owner });
  phone.line.holdReply('listKeys');
  phone.line.answerWith('getAccount', 401, refusal('unauthenticated'));
  await comeToFront();
  await signIn('host@example.test');
  await world.addKey('Beach flat');
  await comeToFront();

  expect(screen.getByText('Beach flat')).toBeVisible();
});

test('staff open at the counter after a cold start offline', async () => {
  const world = createWorld();
  await restartApp(world, await openApp(world, { as: world.staff }), goOffline);

  expect(screen.getByRole('heading', { name: 'Counter' })).toBeVisible();
});
