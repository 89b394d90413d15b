import { ok } from '../server/support/client';
import { addFob } from '../server/support/rows';
import { expect, test } from './support/fixtures';
import { keyWithOwner } from './support/given';

test('a purchase leads back to the refused form, as it was typed', async ({
  server,
  openPhone,
}) => {
  const { owner } = await keyWithOwner(server, { plan: { plan: 'free' } });
  const phone = await openPhone(owner);
  await phone.press('Add key');
  await phone.scan(await addFob());
  await phone.field('Label').fill('Garage');
  await phone.press('Add key', 'Subscribe to Host');

  await expect(phone.field('Label')).toHaveValue('Garage');
  await phone.press('Add key');
  await phone.isOn('Garage');
  expect(await ok(owner.getPlan())).toMatchObject({
    plan: 'host',
    keysUsed: 2,
  });
});
