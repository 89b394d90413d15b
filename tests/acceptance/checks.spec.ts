import { AccessCode } from '../../server/src/db/models';
import { ok } from '../server/support/client';
import { addFob, addOwner, newEmail } from '../server/support/rows';
import { handOver, inHours, issue } from '../server/support/steps';
import { expect, test } from './support/fixtures';
import {
  codeOnRecord,
  keyAtPartner,
  keyWithOwner,
  movementTypes,
  sampleFob,
} from './support/given';
import {
  check,
  createCode,
  enterCredentials,
  expectVerdict,
  openKey,
} from './support/moves';

test('1. New account, no keys', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.press('Create an account');
  await phone.isOn('Create an account');
  await enterCredentials(phone, newEmail(), 'tide pool ladder');
  await phone.press('Create account');
  await phone.openTab('Keys');

  await phone.sees('No keys yet');
  await expect(phone.button('Add key')).toBeVisible();
});

test('2. Free account with no keys', async ({ server, openPhone }) => {
  const owner = await addOwner(server, { plan: 'free' });
  const phone = await openPhone(owner);
  await phone.press('Add key');
  await phone.scan(await sampleFob());
  await phone.field('Label').fill('Beach flat');
  await phone.press('Add key');

  await phone.isOn('Beach flat');
  await phone.sees('With you', 'Free key', 'KG-7HQ2-M4RD');
  expect(await ok(owner.listKeys())).toMatchObject({
    keys: [{ state: 'with_owner', isFreeKey: true }],
  });
});

test('3. Free account with one key', async ({ server, openPhone }) => {
  const { owner } = await keyWithOwner(server, { plan: { plan: 'free' } });
  const phone = await openPhone(owner);
  await phone.press('Add key');
  await phone.scan(await addFob());
  await phone.field('Label').fill('Garage');
  await phone.press('Add key');

  await phone.isOn('Plans');
  await phone.sees('The Free plan covers 1 key');
  expect((await ok(owner.listKeys())).keys).toHaveLength(1);
});

test('4. Key with_owner and home partner set', async ({
  server,
  openPhone,
}) => {
  const { owner, staff, key } = await keyWithOwner(server);
  const phone = await openPhone(owner);
  await openKey(phone);
  await phone.press('Deposit code');
  const [code] = await createCode(phone);
  await phone.press('Done');

  const counter = await openPhone(staff);
  await check(counter, key.fobCode, code);
  await expectVerdict(counter, 'OK');
  await counter.press('Confirm');
  await expectVerdict(counter, 'Keep the key');

  await phone.isOn('At Café Maré');
  await expect(phone.banner).toContainText('Beach flat deposited');
  await phone.press('Dismiss', 'Back');
  await phone.sees('At partner');
  await phone.openTab('History');
  await phone.sees('Beach flat deposited');
});

test('5. Key at_partner', async ({ server, openPhone }) => {
  const { owner, staff, key } = await keyAtPartner(server);
  const phone = await openPhone(owner);
  await openKey(phone);
  await phone.press('New access code');
  await phone.role('switch', /^Allow return/).click();
  const [code] = await createCode(phone);
  await phone.press('Done');
  expect(await codeOnRecord(owner, key, 'return')).toBeUndefined();

  const counter = await openPhone(staff);
  await check(counter, key.fobCode, code);
  await counter.press('Confirm');
  await expectVerdict(counter, 'Hand over the key');

  await phone.isOn('With recipient');
  await expect(phone.button('Share again: Return')).toBeVisible();
  expect(await codeOnRecord(owner, key, 'return')).toMatchObject({
    status: 'active',
  });
});

test('6. A used code', async ({ server, openPhone }) => {
  const { owner, staff, key } = await keyAtPartner(server);
  const { code } = await handOver(owner, staff, key, 'pickup');
  const counter = await openPhone(staff);
  await check(counter, key.fobCode, code);

  await expectVerdict(counter, 'Code already used');
  await expect(counter.button('Confirm')).toBeHidden();
  expect(await movementTypes(owner)).toEqual(['deposit', 'pickup']);
});

test('7. A code whose expiry has passed', async ({ server, openPhone }) => {
  const { owner, staff, key } = await keyAtPartner(server);
  const { id, code } = await issue(owner, key, 'pickup', {
    validFrom: inHours(-2),
  });
  const counter = await openPhone(staff);
  await AccessCode.update({ expiresAt: inHours(-1) }, { where: { id } });
  await check(counter, key.fobCode, code);

  await expectVerdict(counter, 'Code expired');
  await expect(counter.button('Confirm')).toBeHidden();
});

test('8. A valid code', async ({ server, openPhone }) => {
  const { owner, staff, key } = await keyAtPartner(server);
  const { code } = await issue(owner, key, 'pickup');
  const wrongFob = await addFob();
  const phone = await openPhone(owner);
  const counter = await openPhone(staff);
  for (let attempt = 1; attempt <= 5; attempt++) {
    await check(counter, wrongFob, code);
    await expectVerdict(counter, 'Fob does not match code');
    await counter.press('Start over');
  }

  await check(counter, key.fobCode, code);
  await expectVerdict(counter, 'Code revoked');
  await phone.banner.getByText('A code for Beach flat was revoked').click();
  await phone.isOn('Beach flat');
  await phone.sees('Revoked after 5 failed attempts');
  await expect(phone.button(/^Replace code/)).toBeVisible();
});

test('9. Partner staff signed in', async ({ server, openPhone }) => {
  const { owner, staff, key } = await keyAtPartner(server);
  const { id, code } = await issue(owner, key, 'pickup', {
    recipientNickname: 'Weekend guest',
  });
  const counter = await openPhone(staff);
  const reply = counter.page.waitForResponse('**/codes/validate');
  await check(counter, key.fobCode, code);

  await expectVerdict(counter, 'OK');
  await counter.sees(key.fobCode, 'Pickup');
  const shownOrSent =
    (await counter.page.content()) + (await (await reply).text());
  const { address } = staff.partner;
  for (const secret of [
    owner.email,
    owner.id,
    key.label,
    key.id,
    id,
    address,
    'Weekend guest',
  ]) {
    expect(shownOrSent).not.toContain(secret);
  }
});

test('10. Host plan at 40 transactions this period', async ({
  server,
  openPhone,
}) => {
  const { owner, key } = await keyAtPartner(server, {
    plan: { transactionsUsed: 39 },
  });
  const phone = await openPhone(owner);
  await openKey(phone);
  await phone.press('New access code', 'Create code');

  await phone.isOn('Plans');
  await phone.sees('The Host plan has 40 transactions a month: 40 used');
  expect(await codeOnRecord(owner, key, 'pickup')).toBeUndefined();
});

test('11. Partner device offline', async ({ server, openPhone }) => {
  const { owner, staff, key } = await keyAtPartner(server);
  const { code } = await issue(owner, key, 'pickup');
  const before = await ok(owner.getKey({ id: key.id }));
  const counter = await openPhone(staff);
  await counter.page.context().setOffline(true);
  await check(counter, key.fobCode, code);

  await expectVerdict(counter, 'Cannot verify – no connection');
  await expect(counter.button('Confirm')).toBeHidden();

  await counter.page.context().setOffline(false);
  await counter.press('Try again');
  await expectVerdict(counter, 'OK');
  expect(await ok(owner.getKey({ id: key.id }))).toEqual(before);
  expect(await movementTypes(owner)).toEqual(['deposit']);
});

test('12. Location permission denied', async ({ server, openPhone }) => {
  const { owner } = await keyWithOwner(server);
  const phone = await openPhone(owner);
  await phone.set('location.permission', 'blocked');
  await openKey(phone);
  await phone.press('Choose partner');

  await phone.field('City').fill('Praha');
  await expect(phone.role('radio')).toHaveText([
    /Pekárna Na Rohu/,
    /Trafika U Klíče/,
  ]);
  await phone.field('City').fill('tromso');
  await expect(phone.role('radio')).toHaveText([/Nordlys Kiosk/]);
});
