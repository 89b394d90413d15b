import { TEST_LOGINS } from '../../../dev/logins';
import { Subscription } from '../../../server/src/db/models';
import { keyAtPartner } from '../support/given';
import { openKey } from '../support/moves';
import { test } from '../support/scenes';
import { waitingLooks } from '../support/waitingLooks';

test('Plans, for a host', async ({ openPhone, scene }) => {
  const phone = await openPhone({ email: TEST_LOGINS.host });
  await waitingLooks(phone, scene, {
    name: 'plans',
    call: '**/api/subscription*',
    async open() {
      await phone.openTab('Account');
      await phone.press(/^Plans/);
    },
  });
  await scene(phone, 'plans', 'This month on Host', '€19');
  await phone.set('billing.outcome', 'failure');
  await phone.press('Subscribe to Pro');
  await scene(phone, 'plans-purchase-failed', 'Your plan hasn’t changed');
  await phone.press(/^Switch to Free/);
  await scene(phone, 'plans-to-free', 'Switch to Free?');
  await phone.press('Keep Host');
  await phone.set('offline', true);
  await scene(phone, 'plans-offline', 'Offline – last updated');
});

test('Plans, with more keys than the new one covers', async ({
  openPhone,
  scene,
}) => {
  const phone = await openPhone({ email: TEST_LOGINS.agency });
  await phone.openTab('Account');
  await phone.press(/^Plans/, 'Subscribe to Host');
  await scene(phone, 'plans-fewer-keys', 'Host covers 5 of your 25 keys');
});

test('Plans, after a refusal', async ({ server, openPhone, scene }) => {
  const { owner } = await keyAtPartner(server);
  await Subscription.update(
    { status: 'past_due' },
    { where: { ownerId: owner.id } },
  );
  const phone = await openPhone(owner);
  await openKey(phone);
  await phone.press('New access code', 'Create code');
  await scene(phone, 'plans-past-due', 'This month on Host', 'Past due');
});
