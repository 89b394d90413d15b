import { handOver, issue } from '../server/support/steps';
import { expect, test } from './support/fixtures';
import { keyAtPartner, movementTypes } from './support/given';
import { check, createCode, expectVerdict, openKey } from './support/moves';

const OFFLINE_BANNER = /^Offline – last updated .*\d\d:\d\d$/;

test('a Confirm whose reply is lost gets the same success on Try again', async ({
  server,
  openPhone,
}) => {
  const { owner, staff, key } = await keyAtPartner(server);
  const { code } = await issue(owner, key, 'pickup');
  const counter = await openPhone(staff);
  await counter.page.route(
    '**/codes/confirm',
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  await check(counter, key.fobCode, code);
  await counter.press('Confirm');
  await expectVerdict(counter, 'Result unknown');
  expect(await movementTypes(owner)).toEqual(['deposit', 'pickup']);

  await counter.press('Try again');
  await expectVerdict(counter, 'Hand over the key');
  expect(await movementTypes(owner)).toEqual(['deposit', 'pickup']);
});

test('a cold start offline shows what was saved, and catches up by itself', async ({
  server,
  openPhone,
}) => {
  const { owner, staff, key } = await keyAtPartner(server);
  const phone = await openPhone(owner);
  await openKey(phone);
  await phone.sees('Deposited');
  await phone.press('New access code');
  await phone.field(/^Recipient nickname/).fill('Cleaner');
  const [code] = await createCode(phone);
  await expect.poll(() => phone.cache()).toContain('Cleaner');
  expect(await phone.cache()).not.toContain(code.replace(/\s/, ''));

  await phone.set('offline', true);
  await phone.restart();
  await phone.sees('Beach flat', OFFLINE_BANNER);
  await phone.openTab('History');
  await phone.sees('Beach flat deposited', OFFLINE_BANNER);
  await phone.openTab('Keys');
  await openKey(phone);
  await phone.sees('At Café Maré', code, 'Deposited', OFFLINE_BANNER);
  await phone.press('New access code', 'Create code');
  await phone.sees('Cannot verify – no connection');
  await phone.press('Back');

  await handOver(owner, staff, key, 'pickup');
  await phone.set('offline', false);
  await phone.isOn('With recipient');
  await expect(phone.text(OFFLINE_BANNER)).toBeHidden();
});
