import {
  createWorld,
  happen,
  HOUR_MS,
  openApp,
  openTab,
  pass,
  press,
  restartApp,
  screen,
} from '../support';
import savedByVersion1 from './cacheVersion1.json';
import { goOffline } from '../support/session';

/** Last online at 14:12, having opened nothing but Keys. */
async function hostWhoWasOnline() {
  jest.setSystemTime(new Date(2027, 0, 5, 9, 30));
  const world = createWorld({ plan: 'host' });
  const flat = await world.addKey('Beach flat');
  const van = await world.addKey('Delivery van');
  await world.handOver(van, 'deposit');

  jest.setSystemTime(new Date(2027, 0, 7, 14, 12));
  await world.handOver(flat, 'deposit');
  await world.issueCode(flat, { recipientNickname: 'Weekend guest' });
  return { world, flat, phone: await openApp(world, { as: world.owner }) };
}

test('Keys opens from the cache, under the time of its last update', async () => {
  const { world, phone } = await hostWhoWasOnline();
  jest.setSystemTime(Date.now() + HOUR_MS);
  await restartApp(world, phone, goOffline);

  expect(screen.getByText('Beach flat')).toBeVisible();
  expect(screen.getByText('Offline – last updated 14:12')).toBeVisible();
});

test('the banner names the day when it isn’t today', async () => {
  const { world, phone } = await hostWhoWasOnline();
  jest.setSystemTime(Date.now() + 24 * HOUR_MS);
  await restartApp(world, phone, goOffline);

  expect(
    screen.getByText('Offline – last updated Thu 7 Jan, 14:12'),
  ).toBeVisible();
});

test('a key that was never opened shows its codes and timeline offline', async () => {
  const { world, phone } = await hostWhoWasOnline();
  await restartApp(world, phone, goOffline);
  await press(/Beach flat/);

  expect(screen.getByText(/Weekend guest/)).toBeVisible();
  expect(screen.getByText('Deposited')).toBeVisible();
  expect(screen.getByText('Offline – last updated 14:12')).toBeVisible();
});

test('History opens and filters offline', async () => {
  const { world, phone } = await hostWhoWasOnline();
  await restartApp(world, phone, goOffline);
  await openTab('History');
  expect(screen.getAllByText(/deposited$/)).toHaveLength(2);

  await press(/Filter by key/);
  await press(/Delivery van/, 'radio');
  expect(screen.getByText(/deposited$/)).toHaveTextContent(/Delivery van/);

  await press(/Filter by date/);
  await press('Today', 'radio');
  expect(screen.getByText('No hand-overs match')).toBeVisible();
});

test('online too, the cache shows before the server answers', async () => {
  const { world, phone } = await hostWhoWasOnline();
  await restartApp(world, phone, ({ line }) => line.holdReply('listKeys'));

  expect(screen.getByText('Beach flat')).toBeVisible();
  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('the app recovers by itself, even with no push line to say so', async () => {
  const { world, flat, phone: earlier } = await hostWhoWasOnline();
  const phone = await restartApp(world, earlier, (starting) => {
    goOffline(starting);
    starting.services.push.register = () => () => {};
  });
  await world.handOver(flat, 'pickup');
  await pass(60_000);
  await happen(() => phone.offline.set(false));
  await pass(5000);

  expect(screen.queryByText(/Offline/)).toBeNull();
  expect(screen.getByText('With recipient')).toBeVisible();

  const calls = phone.line.callsTo('listKeys').length;
  await pass(60_000);
  expect(phone.line.callsTo('listKeys')).toHaveLength(calls);
});

test('a cache of format version 1 opens', async () => {
  jest.setSystemTime(new Date('2027-01-07T15:00:00Z'));
  const { cache, session, codes } = savedByVersion1;
  // redux-persist stores each top-level value as JSON of its own.
  const parts = Object.entries(cache).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ]);
  const storage = new Map([
    ['cache/persist:saved', JSON.stringify(Object.fromEntries(parts))],
    ['keychain/session', JSON.stringify(session)],
    ['keychain/codes', JSON.stringify(codes)],
  ]);
  await openApp(createWorld(), { storage, before: goOffline });

  await press(/Beach flat/);
  expect(screen.getByText('At Café Aurora')).toBeVisible();
  expect(screen.getByText('T7MK 4WQ9')).toBeVisible();
  expect(screen.getByText('Deposited')).toBeVisible();
  await press('Back');
  await openTab('History');
  expect(screen.getByText('Beach flat deposited')).toBeVisible();
});
