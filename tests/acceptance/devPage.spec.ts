import { seed } from '../../dev/seed';
import { Phone } from './support/Phone';
import { expect, test } from './support/fixtures';
import { sampleFob } from './support/given';
import {
  createCode,
  enterCode,
  enterCredentials,
  expectVerdict,
} from './support/moves';

test.use({ viewport: { width: 1440, height: 900 } });
test.beforeEach(({ server }) => seed(server));

async function openDevPage(page) {
  await page.goto('/');
  const panel = page.getByRole('complementary', { name: 'Development panel' });
  await expect(panel.getByText('Test logins')).toBeVisible();
  return {
    phone: new Phone(page.frame('Owner')),
    counter: new Phone(page.frame('Counter')),
    section: (name) => panel.getByRole('region', { name }),
    click: (name) => panel.getByRole('button', { name }).click(),
  };
}

test('a key is added, deposited, shared, collected and returned', async ({
  page,
}) => {
  const fob = await sampleFob();
  const { phone, counter, section, click } = await openDevPage(page);
  await click('New owner');
  await click('Café Aurora staff');

  async function handOver(code, instruction, push) {
    await click(`Scan ${fob} with Counter’s phone`);
    await enterCode(counter, code);
    await counter.press('Confirm');
    await expectVerdict(counter, instruction);
    await counter.press('Next visitor');
    await expect(phone.banner).toContainText(push);
    await phone.press('Dismiss');
  }

  await phone.press('Add key');
  await click(`Scan ${fob} with Owner’s phone`);
  await phone.field('Label').fill('Beach flat');
  await phone.press('Add key', 'Choose partner');
  await phone.role('radio', /^Café Aurora/).click();
  await phone.press('Use Café Aurora', 'Deposit code');
  const [depositCode] = await createCode(phone);
  await handOver(depositCode, 'Keep the key', 'Beach flat deposited');

  await phone.press('Done', 'New access code');
  await phone.role('switch', /^Allow return/).click();
  await phone.press('Create code', 'Share', 'Done');
  const message = await section('Shared messages')
    .getByRole('listitem')
    .innerText();
  expect(message).toContain(`${fob} at Café Aurora, Rua das Flores 12`);
  expect(message).not.toMatch(/Beach flat|owner@/);

  const [pickupCode, returnCode] = message.match(/(?<=: )\w{4} \w{4}$/gm);
  await handOver(pickupCode, 'Hand over the key', 'Beach flat picked up');
  await phone.isOn('With recipient');
  await phone.press('Back');
  await handOver(returnCode, 'Keep the key', 'Beach flat returned');

  await click('Tap Beach flat returned');
  await phone.isOn('At Café Aurora');
  await phone.sees('Deposited', 'Picked up', 'Returned');
});

test('a link in the caught mail signs the right phone in, once', async ({
  page,
}) => {
  const { phone, counter, section } = await openDevPage(page);
  await counter.field('E-mail').fill('norte@example.test');
  await counter.press('E-mail me a sign-in link');
  await counter.isOn('Check your mail');

  const letter = section('Caught mail')
    .getByRole('listitem')
    .filter({ hasText: 'norte@example.test' });
  await letter.getByRole('button', { name: 'Read' }).click();
  await page
    .getByTitle('Message')
    .contentFrame()
    .getByRole('link', { name: 'Sign in' })
    .click();
  await counter.isOn('Scan the fob');
  await expect(phone.button('Sign in')).toBeVisible();

  await letter.getByRole('button', { name: 'Open link' }).click();
  await counter.sees('This link has expired or was already used');
});

test('the printed password works, and the switches reach their own phone', async ({
  page,
}) => {
  const { phone, counter, section, click } = await openDevPage(page);
  const password = await section('Test logins').locator('code').innerText();
  await enterCredentials(phone, 'host@example.test', password);
  await phone.press('Sign in');
  await phone.sees('Studio 3B');

  await page.getByLabel('Camera on Counter’s phone').selectOption('Blocked');
  await page
    .getByRole('region', { name: 'Owner’s phone' })
    .getByRole('switch', { name: 'Offline' })
    .check();
  await phone.sees('Offline – last updated');
  await click('Café Aurora staff');
  await counter.sees('The camera is turned off');
});

test('a narrow window shows one phone at a time', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const { click } = await openDevPage(page);
  const shown = page.locator('iframe:visible');
  await expect(shown).toHaveAttribute('name', 'Owner');
  await click('Café Aurora staff');
  await expect(shown).toHaveAttribute('name', 'Counter');
  await page.getByRole('button', { name: 'Owner', exact: true }).click();
  await expect(shown).toHaveAttribute('name', 'Owner');
});
