import {
  comeToFront,
  createWorld,
  happen,
  openApp,
  openTab,
  press,
  screen,
} from '../support';
import { goOffline } from '../support/session';

const PHONE_IS_SILENT = 'Notifications are off on this phone';

async function onSettings(permission = 'granted') {
  const world = createWorld();
  const phone = await openApp(world, { as: world.owner });
  phone.notifier.permission.set(permission);
  await openTab('Account');
  await press('Notifications');
  return { world, phone };
}

test.each([
  ['Deposit', 'deposit'],
  ['Pickup', 'pickup'],
  ['Return', 'return'],
  ['Code expired', 'code_expired'],
  ['Failed attempts', 'failed_attempts'],
])('the %s switch is kept on the server', async (name, event) => {
  const { world } = await onSettings();
  await press(name, 'switch');

  const { notify } = await world.call(world.owner, 'getAccount');
  expect(Object.keys(notify).filter((each) => !notify[each])).toEqual([event]);
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

test('a switch moves before the server answers', async () => {
  const { phone } = await onSettings();
  phone.line.holdReply('updateAccount');
  await press('Pickup', 'switch');

  expect(screen.getByRole('switch', { name: 'Pickup' })).not.toBeChecked();
});

test('a switch that can’t be saved moves back, and says why', async () => {
  const { phone } = await onSettings();
  await happen(() => goOffline(phone));
  await press('Pickup', 'switch');

  expect(screen.getByRole('switch', { name: 'Pickup' })).toBeChecked();
  expect(screen.getByText(/Can’t reach Keygreet/)).toBeOnTheScreen();
});

test('a permission that can still be asked for is asked for here', async () => {
  const { phone } = await onSettings('askable');
  await press('Allow notifications');

  expect(phone.notifier.permission.get()).toBe('granted');
  expect(screen.queryByText(PHONE_IS_SILENT)).toBeNull();
});

test('a blocked permission leads to the phone’s settings, and is looked at again after', async () => {
  const { phone } = await onSettings('blocked');
  expect(screen.getByText(PHONE_IS_SILENT)).toBeVisible();
  await press('Open Settings');
  expect(phone.links.settingsOpened.get()).toBe(1);

  phone.notifier.permission.set('granted');
  await comeToFront();
  expect(screen.queryByText(PHONE_IS_SILENT)).toBeNull();
});
