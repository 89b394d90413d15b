import { fireEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  createWorld,
  fill,
  happen,
  HOUR_MS,
  inHours,
  openApp,
  pass,
  press,
  restartApp,
  screen,
} from '../support';
import { button, heading, text } from './steps';

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T14:00Z')));

const listedFobs = () =>
  screen.queryAllByText(/^KG-/).map((fob) => fob.props.children);

test('a new account is invited to add its first key', async () => {
  const world = createWorld();
  await openApp(world, { as: world.owner });

  expect(heading('No keys yet')).toBeOnTheScreen();
  await press('Add key');
  expect(heading('Add key')).toBeOnTheScreen();
});

test('a card follows its key from hand to hand', async () => {
  const world = createWorld();
  const key = await world.addKey();
  await openApp(world, { as: world.owner });
  const card = () =>
    screen.getByRole('button', { name: new RegExp(key.fobCode) });
  expect(card()).toHaveTextContent(
    /Free key.*With you.*Ready to drop off at Café Aurora/,
  );

  await world.handOver(key, 'deposit');
  await happen();
  expect(card()).toHaveTextContent(/At partner.*Café Aurora · since \d\d:\d\d/);

  await world.handOver(key, 'pickup', { allowReturn: true });
  await happen();
  expect(card()).toHaveTextContent(/With recipient.*Due back Sat 9 Jan, 14:00/);
});

test('a key rises to the top as it becomes overdue', async () => {
  const world = createWorld({ plan: 'host' });
  const home = await world.addKey('Beach flat');
  const out = await world.addKey('Studio 3B');
  await world.handOver(out, 'deposit');
  await world.handOver(out, 'pickup', {
    allowReturn: true,
    expiresAt: inHours(0.1),
  });
  await openApp(world, { as: world.owner });
  expect(listedFobs()).toEqual([home.fobCode, out.fobCode]);

  await pass(0.2 * HOUR_MS);
  await pass(60_000);
  expect(listedFobs()).toEqual([out.fobCode, home.fobCode]);
  expect(button(/Studio 3B/)).toHaveTextContent(/Overdue.*Was due back/);
});

test('a long list is searched as people type', async () => {
  const world = createWorld({ plan: 'pro' });
  const loft = await world.addKey('Graça loft');
  for (const flat of 'ABCDE') await world.addKey(`Flat ${flat}`);
  await openApp(world, { as: world.owner });

  await fill('Search keys', ' LOFT graca cafe');
  expect(listedFobs()).toEqual([loft.fobCode]);
  await fill('Search keys', loft.fobCode.replace(/-/g, '').toLowerCase());
  expect(listedFobs()).toEqual([loft.fobCode]);
  await fill('Search keys', 'castle');
  expect(heading('No key matches')).toBeOnTheScreen();
  await press('Clear');
  expect(listedFobs()).toHaveLength(6);
  await fill('Search keys', 'castle');
  await press('Show all keys');
  expect(listedFobs()).toHaveLength(6);
});

test('pulling down fetches a key that another phone added', async () => {
  const world = createWorld();
  await openApp(world, { as: world.owner });
  const key = await world.addKey();

  await happen(() =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );
  expect(listedFobs()).toEqual([key.fobCode]);
});

test('offline, the saved keys show under a banner', async () => {
  const world = createWorld();
  const key = await world.addKey();
  const phone = await openApp(world, { as: world.owner });

  await restartApp(world, phone, ({ offline }) => offline.set(true));
  expect(text(/^Offline – last updated \d\d:\d\d$/)).toBeOnTheScreen();
  expect(listedFobs()).toEqual([key.fobCode]);
});

test('offline with nothing saved, it offers a retry and doesn’t claim there are no keys', async () => {
  const world = createWorld();
  const key = await world.addKey();
  const phone = await openApp(world, {
    as: world.owner,
    before: ({ offline }) => offline.set(true),
  });
  expect(heading('No connection')).toBeOnTheScreen();
  expect(heading('No keys yet')).toBeNull();

  phone.offline.set(false);
  await press('Try again');
  expect(listedFobs()).toEqual([key.fobCode]);
});
