import { refusal } from '../../../core/refusals';
import { createWorld, openApp, pass, press, screen } from '../support';
import { isSignedOut, signIn } from '../support/session';

const UNREACHABLE = /Can’t reach Keygreet/;

test('a call times out at 15 s, and offers a retry', async () => {
  const world = createWorld();
  await world.addKey('Beach flat');
  await openApp(world, {
    as: world.owner,
    before: ({ line }) => line.holdReply('listKeys'),
  });

  await pass(14_000);
  expect(screen.getByLabelText('Loading')).toBeVisible();
  await pass(1000);
  expect(screen.getByText(UNREACHABLE)).toBeVisible();

  await press('Try again');
  expect(screen.getByText('Beach flat')).toBeVisible();
});

test.each([
  ['a Wi-Fi login page', 200, '<html>Welcome</html>'],
  ['a proxy’s own refusal', 401, '<html>Unauthorized</html>'],
  ['a gateway’s error page', 502, '<html>Bad Gateway</html>'],
  ['a server without its database', 503, refusal('unavailable')],
])('%s counts as no connection', async (_, status, body) => {
  const phone = await openApp(createWorld());
  phone.line.answerWith('signIn', status, body);
  await signIn('host@example.test');

  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
  expect(isSignedOut()).toBe(true);
});

test('a proxy’s 401 signs nobody out', async () => {
  const world = createWorld();
  await openApp(world, {
    as: world.owner,
    before: ({ line }) => line.answerWith('getAccount', 401, 'Unauthorized'),
  });

  expect(screen.getByText('No keys yet')).toBeVisible();
});
