import { appLinkFor } from '../../../core/signIn';
import { unmailedLink } from '../../../dev/server/backstageRoutes';
import { newEmail } from '../../server/support/rows';
import { enterCredentials } from '../support/moves';
import { test } from '../support/scenes';

test('Sign in and Sign up', async ({ openPhone, scene }) => {
  const phone = await openPhone();
  await scene(phone, 'sign-in', 'Hand over keys');
  await phone.press('Sign in');
  await scene(phone, 'sign-in-invalid', 'Enter your password');
  await enterCredentials(phone, 'nobody@example.test', 'not the password');
  await phone.press('Sign in');
  await scene(phone, 'sign-in-refused', 'Wrong e-mail or password');
  await phone.set('offline', true);
  await phone.press('Sign in');
  await scene(phone, 'sign-in-offline', 'Can’t reach Keygreet');

  await phone.restart();
  await phone.press('Create an account');
  await scene(phone, 'sign-up', 'Your first key is free');
  await enterCredentials(phone, 'new@example', 'short');
  await phone.press('Create account');
  await scene(phone, 'sign-up-invalid', 'Use at least 12 characters');
});

test('Sign-in by link', async ({ server, openPhone, scene }) => {
  const phone = await openPhone();
  const openLinkFor = async (email) =>
    phone.openLink(appLinkFor(await unmailedLink(server, email)));

  await phone.openLink(appLinkFor('spent'));
  await scene(phone, 'link-expired', 'This link has expired');
  await phone.press('Send a new link');
  await scene(phone, 'link-request', 'Sign in by link');
  await phone.field('E-mail').fill('new@example.test');
  await phone.press('Send link');
  await scene(phone, 'link-check-mail', 'Check your mail');

  await phone.set('offline', true);
  await openLinkFor(newEmail());
  await scene(phone, 'link-offline', 'Couldn’t sign you in');
  await phone.set('offline', false);
  await phone.press('Try again');
  await scene(phone, 'link-offer-password', 'Set a password?');
  await phone.press('Set a password');
  await scene(phone, 'password-set', 'New password');
  await openLinkFor('other@example.test');
  await scene(phone, 'link-switch-account', 'Switch account?');
});

test('Become a partner', async ({ openPhone, scene }) => {
  const phone = await openPhone();
  await phone.press('Become a partner');
  await scene(phone, 'become-partner', 'Business name');
  await phone.field('Business name').fill('Papelaria Central');
  await phone.press('Send application');
  await scene(phone, 'become-partner-invalid', 'Enter a city');
  await phone.press('Back');
  await scene(phone, 'become-partner-discard', 'Discard what you typed?');
  await phone.press('Keep editing');

  await phone.field('City').fill('Coimbra');
  await phone.field('Contact e-mail').fill('papelaria@example.test');
  await phone.field('Contact phone').fill('+351 239 000 000');
  await phone.field('Opening hours').fill('Mon–Sat 9–19');
  await phone.press('Send application');
  await scene(phone, 'become-partner-sent', 'Application sent');
});
