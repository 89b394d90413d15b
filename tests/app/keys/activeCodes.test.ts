import type { Key } from '../../../core/api/keys';
import {
  comeToFront,
  createWorld,
  happen,
  inHours,
  press,
  screen,
  type World,
} from '../support';
import {
  button,
  fromCodeMenu,
  heading,
  openKey,
  shownCodes,
  text,
} from './steps';

async function depositedKey(world: World) {
  const key = await world.addKey();
  await world.handOver(key, 'deposit');
  return key;
}

async function showWithWrongFob(
  world: World,
  key: Key,
  code: string,
  times: number,
) {
  const wrong = { ...key, fobCode: world.server.addFob() };
  for (let attempt = 0; attempt < times; attempt++) {
    await expect(world.confirm(wrong, code)).rejects.toThrow('fob_mismatch');
  }
}

test('another phone’s code is listed without its characters, and can be replaced', async () => {
  const world = createWorld();
  const key = await depositedKey(world);
  const old = await world.issueCode(key, { recipientNickname: 'Cleaner' });
  const phone = await openKey(world);
  expect(text('Pickup · Cleaner')).toBeOnTheScreen();
  expect(shownCodes()).toEqual([]);
  expect(button(/^Share again/)).toBeNull();
  expect(text(/^Still valid/)).toBeOnTheScreen();

  await press('Replace code');
  expect(phone.line.callsTo('replaceCode')).toEqual([]);
  await press('Replace code');

  const [code] = shownCodes();
  await expect(world.confirm(key, old.code)).rejects.toThrow('code_revoked');
  expect(await world.confirm(key, code!)).toMatchObject({ action: 'pickup' });
});

test('failed attempts are counted, and one tap rescues a guest who is locked out', async () => {
  const world = createWorld();
  const key = await depositedKey(world);
  const old = await world.issueCode(key, { allowReturn: true });
  await showWithWrongFob(world, key, old.code, 2);
  await openKey(world);
  expect(text('2 of 5 failed attempts')).toBeOnTheScreen();

  await showWithWrongFob(world, key, old.code, 3);
  await happen();
  expect(text('Revoked after 5 failed attempts')).toBeOnTheScreen();
  expect(heading('Active codes')).toBeNull();

  await press('Replace code');
  const [code, returnCode] = shownCodes();
  await press('Done');
  expect(text('Revoked after 5 failed attempts')).toBeNull();
  await world.confirm(key, code!);
  expect(await world.confirm(key, returnCode!)).toMatchObject({
    action: 'return',
  });
});

test('revoking asks first', async () => {
  const world = createWorld();
  const key = await depositedKey(world);
  const { code } = await world.issueCode(key);
  const phone = await openKey(world);

  await fromCodeMenu('Revoke code');
  await press('Cancel');
  expect(phone.line.callsTo('revokeCode')).toEqual([]);

  await fromCodeMenu('Revoke code');
  await press('Revoke code');
  expect(heading('Active codes')).toBeNull();
  await expect(world.confirm(key, code)).rejects.toThrow('code_revoked');
});

test('a revocation that didn’t reach the server says so, and the code stays listed', async () => {
  const world = createWorld();
  await world.issueCode(await depositedKey(world));
  const phone = await openKey(world);
  await happen(() => phone.offline.set(true));

  await fromCodeMenu('Revoke code');
  await press('Revoke code');
  expect(text(/Can’t reach Keygreet/)).toBeOnTheScreen();
  expect(button('Code actions: Pickup')).toBeOnTheScreen();
});

test('offline, a saved code that has run out is marked', async () => {
  const world = createWorld();
  await world.issueCode(await depositedKey(world));
  const phone = await openKey(world);
  await happen(() => phone.offline.set(true));

  jest.setSystemTime(new Date(inHours(25)));
  await comeToFront();
  expect(text('This code has expired')).toBeOnTheScreen();
  expect(text(/^Still valid/)).toBeNull();
});

test('of 100 codes the soonest few show, then the rest on request', async () => {
  const world = createWorld({ plan: 'pro' });
  const key = await depositedKey(world);
  for (let guest = 100; guest > 0; guest--) {
    await world.issueCode(key, {
      validFrom: inHours(guest),
      expiresAt: inHours(guest + 1),
      recipientNickname: `Guest ${guest}`,
    });
  }
  await openKey(world);
  const guests = () => screen.getAllByText(/Guest \d+$/);
  expect(guests()).toHaveLength(4);
  expect(guests()[0]).toHaveTextContent('Pickup · Guest 1');

  await press('Show more (96 left)');
  expect(guests()).toHaveLength(28);
});
