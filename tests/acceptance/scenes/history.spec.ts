import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/logins';
import { ok, clientFor } from '../../server/support/client';
import { newEmail } from '../../server/support/rows';
import { enterCredentials } from '../support/moves';
import { test } from '../support/scenes';
import { waitingLooks } from '../support/waitingLooks';

test('History, for a new account', async ({ server, openPhone, scene }) => {
  const email = newEmail();
  await ok(
    clientFor({ baseURL: server.baseURL }).signUp({
      email,
      password: TEST_PASSWORD,
    }),
  );
  const phone = await openPhone();
  await enterCredentials(phone, email, TEST_PASSWORD);
  await waitingLooks(phone, scene, {
    name: 'history',
    call: '**/api/movements*',
    async open() {
      await phone.press('Sign in');
      await phone.openTab('History');
    },
  });
  await scene(phone, 'history-empty', 'No hand-overs yet');
});

test('History, for a host', async ({ openPhone, scene }) => {
  const phone = await openPhone({ email: TEST_LOGINS.host });
  await phone.openTab('History');
  await scene(phone, 'history', 'Studio 3B picked up');

  await phone.press(/^Filter by date/);
  await scene(phone, 'history-by-date', 'Last 7 days');
  await phone.role('radio', /^Choose days/).click();
  await scene(phone, 'history-calendar', 'Tap the first day');
  await phone.press('Close', /^Filter by key/);
  await scene(phone, 'history-by-key', 'Delivery van');
  await phone.role('radio', /^Delivery van/).click();
  await scene(phone, 'history-no-match', 'No hand-overs match');

  await phone.press('Clear filters');
  await phone.set('offline', true);
  await scene(phone, 'history-offline', 'Offline – last updated');
});
