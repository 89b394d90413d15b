import { formatAccessCode } from '../../../core/accessCode';
import {
  comeToFront,
  createWorld,
  happen,
  HOUR_MS,
  openApp,
  press,
  restartApp,
  screen,
} from '../support';
import { goOffline, makeCodes, stored } from '../support/session';

async function keyAtShop() {
  const world = createWorld({ plan: 'host' });
  const key = await world.addKey('Beach flat');
  await world.handOver(key, 'deposit');
  return { world, key, phone: await openApp(world, { as: world.owner }) };
}

const isShown = (code: string) =>
  screen.queryByText(formatAccessCode(code)) !== null;

test('a code is shown again after a cold start, even offline', async () => {
  const { world, phone } = await keyAtShop();
  const { code } = await makeCodes('Beach flat');
  await restartApp(world, phone, goOffline);
  await press(/Beach flat/);

  expect(isShown(code)).toBe(true);
});

test('the return code outlives its pickup code, until it is used too', async () => {
  const { world, key, phone } = await keyAtShop();
  const { code, returnCode } = await makeCodes('Beach flat');
  await comeToFront();

  await world.confirm(key, code);
  await happen();
  expect(stored(phone, 'keychain')).not.toContain(code);
  expect(isShown(returnCode)).toBe(true);

  await world.confirm(key, returnCode);
  await happen();
  expect(stored(phone, 'keychain')).not.toContain(returnCode);
});

test('expired codes are dropped without their key being opened', async () => {
  const { phone } = await keyAtShop();
  await makeCodes('Beach flat');
  await press('Back');
  jest.setSystemTime(Date.now() + 10 * 24 * HOUR_MS);
  await comeToFront();

  expect(phone.storage.get('keychain/codes')).toBe('[]');
});

test('a code revoked on another phone is dropped, with its return code', async () => {
  const { world, key, phone } = await keyAtShop();
  await makeCodes('Beach flat');
  const { codes } = await world.call(world.owner, 'getKey', { id: key.id });
  await world.call(world.owner, 'revokeCode', { id: codes[0].id });
  await comeToFront();

  expect(phone.storage.get('keychain/codes')).toBe('[]');
});

test('a reply from before a code was issued doesn’t drop it', async () => {
  const { phone } = await keyAtShop();
  const release = phone.line.holdReply('getKey');
  const { code, returnCode } = await makeCodes('Beach flat');
  await happen(release);

  expect(isShown(code)).toBe(true);
  expect(stored(phone, 'keychain')).toContain(returnCode);
});
