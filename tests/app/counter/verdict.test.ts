import { AccessibilityInfo } from 'react-native';
import { HOUR_MS, press, screen } from '../support';
import { CODE_FIELD, startVisit, verdict } from './visit';

test('a pickup is recorded by Confirm, and only then is the key handed over', async () => {
  const { present, scan, onRecord } = await startVisit();
  expect(screen.getByText('1 of 30 held')).toBeVisible();
  await present();
  expect(verdict()).toHaveTextContent(/^OK/);
  expect(screen.getByText('Pickup')).toBeVisible();
  expect(screen.queryByText(/Beach flat|Weekend guest|host@/)).toBeNull();

  await press('Confirm');
  expect(verdict()).toHaveTextContent(/^Hand over the key/);
  expect(screen.getByText('0 of 30 held')).toBeVisible();
  expect(await onRecord()).toMatchObject({ status: 'used', movements: 1 });

  await press('Next visitor');
  await scan();
  expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue('');
});

test('a deposit’s receipt says to keep the key', async () => {
  const { present } = await startVisit({ type: 'deposit' });
  await present();
  await press('Confirm');
  expect(verdict()).toHaveTextContent(/^Keep the key.*Deposit recorded/);
});

test('pickup, return, then the pickup code again: already used', async () => {
  const { world, key, issued, present } = await startVisit();
  await world.confirm(key, issued.code);
  await present(issued.returnCode);
  await press('Confirm');
  expect(verdict()).toHaveTextContent(/^Keep the key.*Return recorded/);

  await press('Next visitor');
  await present();
  expect(verdict()).toHaveTextContent(/^Code already used/);
  expect(screen.queryByText('Confirm')).toBeNull();

  await press('Try another code');
  expect(screen.getByText(key.fobCode)).toBeVisible();
  expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue('');
});

test('Validate, Cancel, validate: still active, no movement', async () => {
  const { present, onRecord } = await startVisit();
  await present();
  await press('Cancel');
  await present();
  expect(verdict()).toHaveTextContent(/^OK/);
  expect(await onRecord()).toEqual({
    status: 'active',
    failedAttempts: 0,
    movements: 0,
  });
});

test('a code revoked after its OK is refused at Confirm', async () => {
  const { world, issued, present, onRecord } = await startVisit();
  await present();
  await world.call(world.owner, 'revokeCode', { id: issued.id });
  await press('Confirm');
  expect(verdict()).toHaveTextContent(/^Code revoked/);
  expect(await onRecord()).toMatchObject({ movements: 0 });
});

test('a refusal is spoken, with what to do about it', async () => {
  const { present } = await startVisit();
  jest.setSystemTime(Date.now() + 25 * HOUR_MS);
  await present();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Code expired. The visitor needs a new code from the key’s owner.',
  );
});

test('after the wrong fob, the code is kept for the right one', async () => {
  const { issued, present, scan, onRecord } = await startVisit();
  await present(issued.code, 'KG-3XWN-8TPA');
  expect(verdict()).toHaveTextContent(/^Fob does not match code/);

  await press('Try another fob');
  await scan();
  await press('Check code');
  expect(verdict()).toHaveTextContent(/^OK/);
  expect(await onRecord()).toMatchObject({ failedAttempts: 1 });
});

test('a code that isn’t recognised comes back to be corrected', async () => {
  const { present } = await startVisit();
  await present('T7MK4WQ9');
  expect(verdict()).toHaveTextContent(/^Code not recognised/);
  await press('Correct the code');
  expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue('T7MK4WQ9');
});

test('a shop that takes no keys is told to give this one back', async () => {
  const { world, present } = await startVisit({ type: 'deposit' });
  world.server.updatePartner(world.shop.id, { active: false });
  await present();
  expect(verdict()).toHaveTextContent(
    /^This location is not taking keys.*Give the key back/,
  );
  await press('Next visitor');
  expect(screen.getByText('Scan the fob')).toBeVisible();
});

test('the visitor’s code is never written to the phone', async () => {
  const { phone, issued, present } = await startVisit();
  await present();
  await press('Confirm');
  const written = [...phone.storage.values()].join();
  expect(written).toContain('staff@example.test');
  expect(written).not.toContain(issued.code);
});
