import { expect, test } from './support/fixtures';
import { codeOnRecord, keyAtPartner } from './support/given';
import { createCode, openKey } from './support/moves';
import { pretendDate } from './support/pretendDate';

const PRAGUE_SHOP = { shop: { timeZone: 'Europe/Prague' } };

test.use({ timezoneId: 'America/New_York' });
test.beforeEach(({ context }) => pretendDate(context, '2027-03-20T12:00:00Z'));
test.afterEach(({ context }) =>
  context.unrouteAll({ behavior: 'ignoreErrors' }),
);

async function startOn28March(phone, time) {
  await openKey(phone);
  await phone.press('New access code', /^Valid from, day/);
  await phone.frame
    .getByTestId('react-native-paper-dates-day-2027-2-28')
    .click();
  await phone.press(/^Valid from, time/, 'Type the time');
  await phone.field('Time').fill(time);
  await phone.press('Done');
}

test('from New York, 15:00 on the day that Prague’s clocks change is 13:00 UTC', async ({
  server,
  openPhone,
}) => {
  const { owner } = await keyAtPartner(server, PRAGUE_SHOP);
  const phone = await openPhone(owner);
  await startOn28March(phone, '15:00');
  await phone.sees('Sun 28 Mar', '15:00', 'Prague time');

  const request = phone.page.waitForRequest('**/keys/*/codes');
  await createCode(phone);
  expect((await request).postDataJSON().validFrom).toBe(
    '2027-03-28T13:00:00.000Z',
  );
  await phone.sees('Sun 28 Mar, 15:00', 'Prague time');
  await phone.press('Share');
  expect(await phone.lastShared()).toMatch(/Sun 28 Mar, 15:00.*Prague time/);
  await phone.press('Done');
  await phone.isOn('Beach flat');
  await phone.sees('Sun 28 Mar, 15:00', 'Prague time');
});

test('from New York, 02:30 on that day doesn’t exist in Prague', async ({
  server,
  openPhone,
}) => {
  const { owner, key } = await keyAtPartner(server, PRAGUE_SHOP);
  const phone = await openPhone(owner);
  await startOn28March(phone, '02:30');
  await phone.press('Create code');

  await phone.sees('This time doesn’t exist in Prague');
  expect(await codeOnRecord(owner, key, 'pickup')).toBeUndefined();
});
