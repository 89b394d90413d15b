import {
  createWorld,
  fill,
  happen,
  openApp,
  openTab,
  pass,
  PASSWORD,
  press,
  screen,
} from '../support';
import { goOffline, lastLink, openLink } from '../support/session';

const NEW_PASSWORD = 'seven green shop doors';

async function onPasswordScreen(world = createWorld(), as = world.owner) {
  const phone = await openApp(world, { as });
  await openTab('Account');
  await press(/^Password/);
  const signsIn = (password: string) =>
    world
      .call(null, 'signIn', { input: { email: as.user.email, password } })
      .then(
        () => true,
        () => false,
      );
  return { world, phone, signsIn };
}

async function submit(current: string, next: string) {
  await fill('Current password', current);
  await fill('New password', next);
  await press('Save password');
}

test('the current password changes it', async () => {
  const { signsIn } = await onPasswordScreen();
  await submit(PASSWORD, NEW_PASSWORD);

  expect(screen.getByRole('heading', { name: 'Account' })).toBeVisible();
  expect(await signsIn(NEW_PASSWORD)).toBe(true);
});

test.each([
  ['', NEW_PASSWORD, 'Enter your password'],
  [PASSWORD, 'short', 'Use at least 12 characters'],
  ['not the password', NEW_PASSWORD, 'This is not your current password'],
])('%j and %j get "%s"', async (current, next, problem) => {
  const { signsIn } = await onPasswordScreen();
  await submit(current, next);
  // Long after any toast has gone.
  await pass(10_000);

  expect(screen.getByText(problem)).toBeVisible();
  expect(await signsIn(PASSWORD)).toBe(true);
});

test('a forgotten password is replaced by way of a link, keeping what was typed', async () => {
  const { world, phone, signsIn } = await onPasswordScreen();
  await submit('a wrong guess', NEW_PASSWORD);
  await press('Forgot your password?');
  expect(screen.getByText('Check your mail')).toBeVisible();

  await openLink(phone, lastLink(world));
  expect(screen.queryByLabelText('Current password')).toBeNull();
  await press('Save password');
  expect(await signsIn(NEW_PASSWORD)).toBe(true);
});

test('once the link is too old, the current password is asked for again', async () => {
  const { world, phone } = await onPasswordScreen();
  await press('Forgot your password?');
  await openLink(phone, lastLink(world));
  await fill('New password', NEW_PASSWORD);
  jest.setSystemTime(Date.now() + 16 * 60_000);
  await press('Save password');

  expect(screen.getByLabelText('Current password')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Forgot your password?' }),
  ).toBeVisible();
});

test('an account with no password proves itself by link first', async () => {
  const world = createWorld();
  const { phone, signsIn } = await onPasswordScreen(
    world,
    world.server.addStaff(world.shop.id),
  );
  expect(screen.getByRole('button', { name: 'Save password' })).toBeDisabled();

  await press('E-mail me a link');
  await openLink(phone, lastLink(world));
  await fill('New password', NEW_PASSWORD);
  await press('Save password');
  expect(await signsIn(NEW_PASSWORD)).toBe(true);
});

test('offline, it says so and keeps what was typed', async () => {
  const { phone } = await onPasswordScreen();
  await happen(() => goOffline(phone));
  await submit(PASSWORD, NEW_PASSWORD);

  expect(screen.getByText(/Can’t reach Keygreet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    NEW_PASSWORD,
  );
});

test('Back asks before typed text is lost', async () => {
  await onPasswordScreen();
  await fill('New password', NEW_PASSWORD);
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    NEW_PASSWORD,
  );

  await press('Back');
  await press('Discard');
  expect(screen.getByRole('heading', { name: 'Account' })).toBeVisible();
});
