import { CITY_CENTRES } from '../../../dev/cities';
import { TEST_LOGINS } from '../../../dev/logins';
import { openKey } from '../support/moves';
import { test } from '../support/scenes';
import { waitingLooks } from '../support/waitingLooks';

test('Partner map', async ({ openPhone, scene }) => {
  const phone = await openPhone({ email: TEST_LOGINS.host });
  await openKey(phone, 'Delivery van');
  await waitingLooks(phone, scene, {
    name: 'map',
    call: '**/api/partners*',
    open: () => phone.press('Choose partner'),
  });
  await scene(phone, 'map', 'Lavandaria Norte');
  await phone.role('radio', /^Pin of Quiosque do Rio/).click();
  await scene(phone, 'map-full-shop', 'This shop is full');

  await phone.set('location.position', { ...CITY_CENTRES.Lisboa, lat: 38.9 });
  await phone.press('Back', 'Choose partner');
  await scene(phone, 'map-empty', 'No partners within');

  await phone.set('location.permission', 'blocked');
  await phone.press('Back', 'Choose partner');
  await scene(phone, 'map-no-location', 'Where is the key needed?');
  await phone.field('City').fill('Praha');
  await scene(phone, 'map-city', 'Trafika U Klíče');
  await phone.field('City').fill('Atlantis');
  await scene(phone, 'map-city-empty', 'No partners in');
});
