import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/logins';
import { Key } from '../../../server/src/db/models';
import { ok } from '../../server/support/client';
import { addFob, addOwner, newEmail } from '../../server/support/rows';
import { handOver, inHours, issue } from '../../server/support/steps';
import { keyAtPartner, sampleFob } from '../support/given';
import { enterCredentials, openKey } from '../support/moves';
import { test } from '../support/scenes';
import { waitingLooks } from '../support/waitingLooks';

const LONGEST_LABEL = 'Travessa do Abarracamento de Peniche, 12';

test('Keys, for a new account', async ({ openPhone, scene }) => {
  const phone = await openPhone();
  await phone.press('Create an account');
  await phone.isOn('Create an account');
  await enterCredentials(phone, newEmail(), TEST_PASSWORD);
  await waitingLooks(phone, scene, {
    name: 'keys',
    call: '**/api/keys*',
    open: () => phone.press('Create account'),
  });
  await scene(phone, 'keys-unproven', 'Confirm your e-mail', 'No keys yet');
});

test('Keys and Key detail, for a host', async ({ openPhone, scene }) => {
  const phone = await openPhone({ email: TEST_LOGINS.host });
  await scene(phone, 'keys', 'Studio 3B');
  await openKey(phone, 'Studio 3B');
  await scene(phone, 'key-with-recipient', 'Due back', 'Picked up');
  await phone.press('I have this key');
  await scene(phone, 'key-reclaim', 'Do you have this key?');
  await phone.press('Cancel', 'Back');

  await openKey(phone, 'Alfama loft');
  await scene(phone, 'key-at-partner', 'Weekend guest', 'Returned');
  await phone.press(/^Code actions/);
  await scene(phone, 'code-menu', 'Revoke code');
  await phone.press('Revoke code');
  await scene(phone, 'code-revoke', 'Revoke this code?');
  await phone.press('Cancel', /^Replace code/);
  await scene(phone, 'code-replace', 'Replace this code?');
  await phone.press('Cancel');

  await phone.set('offline', true);
  await scene(phone, 'key-offline', 'Offline – last updated');
  await phone.press('Back');
  await scene(phone, 'keys-offline', 'Offline – last updated', 'Delivery van');
});

test('Keys, for an agency', async ({ openPhone, scene }) => {
  const phone = await openPhone({ email: TEST_LOGINS.agency });
  await scene(phone, 'keys-many', 'Chiado flat 1');
  await phone.field('Search keys').fill('Cellar');
  await scene(phone, 'keys-no-match', 'No key matches');
});

test('Add key, and a key’s first and last days', async ({
  server,
  openPhone,
  scene,
}) => {
  const phone = await openPhone(await addOwner(server, { plan: 'free' }));
  await scene(phone, 'keys-empty', 'No keys yet');
  await phone.press('Add key');
  await scene(phone, 'add-key', 'Hold the fob’s QR');
  await phone.scan('KG-2222-2222');
  await phone.field('Label').fill(LONGEST_LABEL);
  await scene(phone, 'add-key-scanned');
  await phone.press('Add key');
  await scene(phone, 'add-key-refused', 'not a known Keygreet fob');
  await phone.field('Fob code').fill(await sampleFob());
  await phone.press('Add key');
  await scene(phone, 'key-new', 'No hand-overs yet');

  await phone.set('scanner.permission', 'blocked');
  await phone.press('Back', 'Add key');
  await scene(
    phone,
    'add-key-no-camera',
    'The camera is turned off',
    'no room',
  );
  await phone.press('Back');

  await openKey(phone, LONGEST_LABEL);
  await phone.press('Key actions');
  await scene(phone, 'key-menu', 'Archive key');
  await phone.press('Rename');
  await scene(phone, 'key-rename', 'Rename key');
  await phone.press('Back', 'Key actions', 'Archive key');
  await scene(phone, 'key-archive', 'This can’t be undone');
});

test('Key detail, after a lock-out', async ({ server, openPhone, scene }) => {
  const { owner, staff, key } = await keyAtPartner(server);
  const { code } = await issue(owner, key, 'pickup');
  const phone = await openPhone(owner);
  const fobCode = await addFob();
  for (let attempt = 1; attempt <= 5; attempt++) {
    await staff.validateCode({ fobCode, code });
  }
  await phone.banner.waitFor();
  await scene(phone, 'keys-push');
  await phone.banner.getByText('was revoked').first().click();
  await scene(phone, 'key-locked-out', 'Revoked after 5 failed attempts');
});

test('Key detail, overdue and archived', async ({
  server,
  openPhone,
  scene,
}) => {
  const { owner, staff, key } = await keyAtPartner(server);
  const { id } = key;
  await ok(owner.updateAccount({ notify: { pickup: false } }));
  await handOver(owner, staff, key, 'pickup');
  await Key.update({ dueBackAt: inHours(-1) }, { where: { id } });
  const phone = await openPhone(owner);
  await openKey(phone);
  await scene(phone, 'key-overdue', 'This key has not come back');

  await ok(owner.reclaimKey({ id }));
  await ok(owner.archiveKey({ id }));
  await phone.restart();
  await phone.press(/^Archived keys/);
  await scene(phone, 'keys-archived', 'Beach flat');
  await openKey(phone);
  await scene(phone, 'key-archived', 'Its history is kept');
});

test('Key detail, with nothing saved', async ({ server, openPhone, scene }) => {
  const owner = await addOwner(server);
  const phone = await openPhone(owner);
  await phone.sees('No keys yet');
  await waitingLooks(phone, scene, {
    name: 'key',
    call: /\/api\/keys/,
    async open() {
      const { id } = await ok(
        owner.addKey({ label: 'Garage', fobCode: await addFob() }),
      );
      await phone.frame.evaluate(
        (keyId) => window.standInPhone.notifier.tap({ keyId }),
        id,
      );
    },
  });
  await phone.isOn('Garage');
});
