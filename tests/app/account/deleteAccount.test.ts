import {
  comeToFront,
  createWorld,
  doubleTap,
  fill,
  happen,
  openApp,
  openTab,
  PASSWORD,
  press,
  screen,
} from '../support';
import { isSignedOut, stored } from '../support/session';

async function askToDelete(
  world,
  { as = world.owner, password = PASSWORD } = {},
) {
  const phone = await openApp(world, { as });
  await openTab('Account');
  await press('Delete account');
  await fill('Current password', password);
  await press('Delete account');
  return phone;
}

const exists = (world, who = world.owner) =>
  world.call(who, 'getAccount').then(
    () => true,
    () => false,
  );

test.each(['owner', 'staff'])(
  '%s: deletion asks first, then leaves nothing on the phone',
  async (role) => {
    const world = createWorld();
    const phone = await askToDelete(world, { as: world[role] });
    expect(await exists(world, world[role])).toBe(true);
    await press('Delete for good');

    expect(await exists(world, world[role])).toBe(false);
    expect(isSignedOut()).toBe(true);
    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
    expect(stored(phone, 'keychain')).toBe('');
    expect(stored(phone, 'cache')).not.toContain('@example.test');
  },
);

test('a wrong password deletes nothing', async () => {
  const world = createWorld();
  await askToDelete(world, { password: 'not the password' });
  await press('Delete for good');

  expect(screen.getByText('This is not your current password')).toBeVisible();
  expect(await exists(world)).toBe(true);
});

test.each([
  ['Keep my account', true],
  ['Delete anyway', false],
])('keys still out are named, and it asks again: %s', async (answer, kept) => {
  const world = createWorld({ plan: 'host' });
  await world.addKey('Garage');
  await world.handOver(await world.addKey('Beach flat'), 'deposit');
  await askToDelete(world);
  await press('Delete for good');
  expect(
    screen.getByText(/^Still out: Beach flat\. .* neither collect nor return/),
  ).toBeOnTheScreen();
  await press(answer);

  expect(await exists(world)).toBe(kept);
});

test('a double tap doesn’t answer the second question too', async () => {
  const world = createWorld();
  await world.handOver(await world.addKey(), 'deposit');
  await askToDelete(world);
  await doubleTap('Delete for good', 'Delete anyway');

  expect(await exists(world)).toBe(true);
});

test('a slow reply still ends with word of the deletion', async () => {
  const world = createWorld();
  const phone = await askToDelete(world);
  const release = phone.line.holdReply('deleteAccount');
  await press('Delete for good');
  await comeToFront();
  await happen(release);

  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
});
