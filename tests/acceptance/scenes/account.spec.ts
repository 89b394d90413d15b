import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/logins';
import { seed } from '../../../dev/seed';
import { enterCredentials } from '../support/moves';
import { test } from '../support/scenes';

test('Account and its settings', async ({ server, openPhone, scene }) => {
  await seed(server);
  // After a sign-in by link, nothing would ask for the current password.
  const phone = await openPhone();
  await enterCredentials(phone, TEST_LOGINS.host, TEST_PASSWORD);
  await phone.press('Sign in');
  await phone.openTab('Account');
  await scene(phone, 'account', 'E-mail confirmed');

  await phone.press(/^Notifications/);
  await scene(phone, 'notifications', 'Failed attempts');
  await phone.set('notifier.permission', 'blocked');
  await phone.press('Back', /^Notifications/);
  await scene(phone, 'notifications-off', 'Notifications are off');

  await phone.press('Back', /^Password/);
  await scene(phone, 'password', 'Current password');
  await phone.press('Save password');
  await scene(phone, 'password-invalid', 'Use at least 12 characters');

  await phone.press('Back', 'Delete account');
  await scene(phone, 'delete-account', 'Keys still out');
  await phone.field('Current password').fill(TEST_PASSWORD);
  await phone.press('Delete account');
  await scene(phone, 'delete-account-confirm', 'Keep my account');
});
