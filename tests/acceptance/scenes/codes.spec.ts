import { ok } from '../../server/support/client';
import { keyAtPartner, keyWithOwner } from '../support/given';
import { createCode, openKey } from '../support/moves';
import { test } from '../support/scenes';

test('A pickup code', async ({ server, openPhone, scene }) => {
  const { owner } = await keyAtPartner(server);
  const phone = await openPhone(owner);
  await openKey(phone);
  await phone.press('New access code');
  await phone.role('switch', /^Allow return/).click();
  await phone.field(/^Recipient nickname/).fill('Weekend guest');
  await scene(phone, 'new-code');

  await phone.press(/^Valid from, day/);
  await phone.frame
    .getByTestId(/paper-dates-day/)
    .first()
    .waitFor();
  await scene(phone, 'new-code-calendar');
  await phone.press('Close', /^Valid from, time/);
  await scene(phone, 'new-code-time', 'Done');
  await phone.press('Close');

  const [code] = await createCode(phone);
  await scene(phone, 'code-ready', 'Return code');
  await phone.press('Done');
  await scene(phone, 'key-with-code', 'Active codes', code);
  await phone.press('New access code');
  await scene(phone, 'new-code-overlap', 'Overlaps another pickup code');
  await phone.set('offline', true);
  await scene(phone, 'new-code-offline', 'Cannot verify – no connection');

  await phone.press('Back');
  await phone.isOn('Beach flat');
  await phone.press('Back');
  await phone.openTab('Account');
  await phone.press('Sign out');
  await scene(phone, 'account-sign-out', 'Sign out?');
});

test('A deposit code, the plan’s last', async ({
  server,
  openPhone,
  scene,
}) => {
  const plan = { plan: 'free', transactionsUsed: 3 };
  const { owner, staff, key } = await keyWithOwner(server, { plan });
  const phone = await openPhone(owner);
  await openKey(phone);
  await scene(phone, 'key-with-owner', 'Drop it off at');
  await phone.press('Deposit code');
  await scene(phone, 'new-code-deposit', 'Uses your last transaction');
  const [code] = await createCode(phone);
  await scene(phone, 'code-ready-deposit', 'Where to go');
  await ok(staff.confirmCode({ fobCode: key.fobCode, code }));
  await phone.press('Dismiss');
  await scene(phone, 'code-used', 'Code used');
});
