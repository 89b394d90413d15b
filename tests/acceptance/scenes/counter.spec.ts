import { TEST_LOGINS } from '../../../dev/logins';
import { ok } from '../../server/support/client';
import { addFob, addOwner } from '../../server/support/rows';
import { handOver, homedKey, issue } from '../../server/support/steps';
import { expect } from '../support/fixtures';
import { keyAtPartner, keyWithOwner } from '../support/given';
import { check, enterCode } from '../support/moves';
import { test } from '../support/scenes';
import { waitingLooks } from '../support/waitingLooks';

test('Counter', async ({ server, openPhone, scene }) => {
  const { owner, staff, key } = await keyAtPartner(server);
  const { code } = await issue(owner, key, 'pickup');
  const counter = await openPhone(staff);
  await scene(counter, 'counter-scan', 'Scan the fob', '1 of 30 held');
  await counter.press('Type the fob code');
  await counter.field('Fob code').fill(key.fobCode);
  await scene(counter, 'counter-type-fob');
  await counter.press('Continue');
  await counter.field('Visitor’s code').fill(code.slice(0, 6));
  await scene(counter, 'counter-code');
  await enterCode(counter, code);
  await scene(counter, 'counter-ok', 'Confirm, then hand over');

  await counter.set('offline', true);
  await counter.press('Confirm');
  await scene(counter, 'counter-unknown', 'Result unknown');
  await counter.press('Start over');
  await scene(counter, 'counter-leave', 'Leave without a result?');
  await counter.set('offline', false);
  await counter.press('Stay', 'Try again');
  await scene(counter, 'counter-receipt', 'Pickup recorded');

  await counter.press('Next visitor');
  await counter.set('offline', true);
  await check(counter, key.fobCode, code);
  await scene(counter, 'counter-offline', 'Cannot verify – no connection');
  await counter.set('offline', false);
  await counter.press('Try again');
  await scene(counter, 'counter-refused', 'Code already used');

  await counter.set('scanner.permission', 'blocked');
  await counter.press('Start over');
  await scene(counter, 'counter-no-camera', 'The camera is turned off');
});

test('Held here, at a new shop', async ({ server, openPhone, scene }) => {
  const { staff } = await keyWithOwner(server);
  const counter = await openPhone(staff);
  await waitingLooks(counter, scene, {
    name: 'held',
    call: '**/api/counter/fobs*',
    async open() {
      await counter.restart();
      await counter.openTab('Held here');
    },
  });
  await scene(counter, 'held-empty', 'No keys held');
});

test('Held here, with 40 fobs', async ({ server, openPhone, scene }) => {
  const { staff } = await keyWithOwner(server, { shop: { capacity: 60 } });
  for (const owner of [await addOwner(server), await addOwner(server)]) {
    for (let count = 0; count < 20; count++) {
      const key = await homedKey(owner, staff, await addFob());
      await handOver(owner, staff, key, 'deposit');
    }
  }
  const { fobs } = await ok(staff.listHeldFobs());
  const [first, last] = [fobs[0].fobCode, fobs[39].fobCode];

  const counter = await openPhone(staff);
  await counter.openTab('Held here');
  await scene(counter, 'held-many', '40 of 60 held', first);

  // The list draws its rows as it is scrolled.
  await counter.text(first).hover();
  await expect(async () => {
    await counter.page.mouse.wheel(0, 4000);
    await expect(counter.text(last)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await scene(counter, 'held-many-end', last);

  await counter.field('Search by fob code').fill(last.slice(-6));
  await expect(counter.text(first)).toBeHidden();
  await expect(counter.text(last)).toBeInViewport();
  await scene(counter, 'held-found', last);
});

test('Held here and Account, at a busy shop', async ({ openPhone, scene }) => {
  const counter = await openPhone({ email: TEST_LOGINS.auroraStaff });
  await counter.openTab('Held here');
  await scene(counter, 'held', 'Since');
  await counter.field('Search by fob code').fill('ZZZZZZ');
  await scene(counter, 'held-no-match', 'No such fob here');
  await counter.openTab('Account');
  await scene(counter, 'account-staff', 'Your shop');
});
