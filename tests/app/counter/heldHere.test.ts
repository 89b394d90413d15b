import { ALPHABET } from '../../../core/characters';
import {
  createWorld,
  fill,
  happen,
  inHours,
  openApp,
  openTab,
  PASSWORD,
  press,
  screen,
} from '../support';

const SEARCH = 'Search by fob code';

const listed = () =>
  screen.queryAllByText(/^KG-/).map(({ props }) => props.children);

/** Each fob is on the key of an owner of its own. */
async function deposit(world, fobCode) {
  const owner = world.server.addOwner({ password: PASSWORD });
  const input = { label: 'Flat', fobCode: world.server.addFob(fobCode) };
  const { id } = await world.call(owner, 'addKey', { input });
  const key = await world.call(owner, 'updateKey', {
    id,
    input: { homePartnerId: world.shop.id },
  });
  const { code } = await world.call(owner, 'issueCode', {
    id,
    input: { type: 'deposit', expiresAt: inHours(1) },
  });
  await world.confirm(key, code);
  return owner;
}

async function openHeldHere(world, before?) {
  const phone = await openApp(world, { as: world.staff, before });
  await openTab('Held here');
  return phone;
}

test('an empty shelf says how keys get there', async () => {
  await openHeldHere(createWorld());
  expect(screen.getByText('No keys held')).toBeVisible();
  expect(screen.queryByLabelText(SEARCH)).toBeNull();
});

test('one fob among 63 is found as people type it', async () => {
  const world = createWorld();
  world.server.updatePartner(world.shop.id, { capacity: 70 });
  for (const last of ALPHABET) {
    await deposit(world, `KG-2222-222${last}`);
    await deposit(world, `KG-3333-333${last}`);
  }
  await deposit(world, 'KG-7HQ2-M4RD');
  await openHeldHere(world);
  expect(screen.getByText('63 of 70 held')).toBeVisible();

  for (const typed of ['m4rd', 'q2 m4', 'kg-7', 'ＫＧ－７ＨＱ２－Ｍ４ＲＤ']) {
    await fill(SEARCH, typed);
    expect(listed()).toEqual(['KG-7HQ2-M4RD']);
  }

  await fill(SEARCH, '7HO2');
  expect(
    screen.getByText('Fob codes never contain 0, O, 1, I or L'),
  ).toBeVisible();
  expect(screen.getByText('No such fob here')).toBeVisible();
  await press('Show all fobs');
  expect(listed()[0]).toBe('KG-2222-2222');
});

test('a fob says since when it is held, by the shop’s clock', async () => {
  jest.setSystemTime(new Date('2027-03-28T13:00:00Z'));
  const world = createWorld();
  world.server.updatePartner(world.shop.id, { timeZone: 'Europe/Prague' });
  await deposit(world, 'KG-7HQ2-M4RD');
  await openHeldHere(world);
  expect(screen.getByText('Since Sun 28 Mar, 15:00')).toBeVisible();
});

test('the fob of a deleted account stays, marked retired', async () => {
  const world = createWorld();
  await deposit(world, 'KG-3XWN-8TPA');
  const owner = await deposit(world, 'KG-7HQ2-M4RD');
  await world.call(owner, 'deleteAccount', {
    input: { currentPassword: PASSWORD, abandonKeys: true },
  });
  await openHeldHere(world);
  expect(listed()).toEqual(['KG-3XWN-8TPA', 'KG-7HQ2-M4RD']);
  expect(screen.getAllByText('Retired')).toHaveLength(1);
});

test('a list that can’t be loaded offers a retry, and one that was stays offline', async () => {
  const world = createWorld();
  await deposit(world, 'KG-7HQ2-M4RD');
  const phone = await openHeldHere(world, ({ offline }) => offline.set(true));
  expect(screen.getByText('No connection')).toBeVisible();

  phone.offline.set(false);
  await press('Try again');
  expect(listed()).toEqual(['KG-7HQ2-M4RD']);

  await happen(() => phone.offline.set(true));
  await openTab('Counter');
  await openTab('Held here');
  expect(screen.getByText(/^Offline – last updated/)).toBeVisible();
  expect(listed()).toEqual(['KG-7HQ2-M4RD']);
});
