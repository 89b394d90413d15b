import { createWorld, fill, happen, press } from '../support';
import { openForm, pick, shownCodes, text } from './steps';

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T14:00Z')));

async function createWeekendCode() {
  await pick('Valid from', '2027-01-08T14:00');
  await pick('Expires', '2027-01-10T11:00');
  await fill('Recipient nickname (optional)', 'Weekend guest');
  await press('Create code');
  return shownCodes();
}

const SHOP = 'Café Aurora, Rua das Flores 12, Lisboa (Daily 07:30–23:00)';
const WINDOW = 'Valid Fri 8 Jan, 14:00 to Sun 10 Jan, 11:00, Lisbon time.';

test('deposit, pickup and return messages hold what a visitor needs, and never the label or nickname', async () => {
  const world = createWorld();
  const { phone, key } = await openForm(world);
  await press('Deposit', 'radio');
  const [deposit] = await createWeekendCode();
  await press('Share');
  await world.confirm(key, deposit!);
  await press('Done');

  await press('New access code');
  await press('Allow return', 'switch');
  const [pickup, returning] = await createWeekendCode();
  await press('Share');
  await world.confirm(key, pickup!);
  await press('Done');
  await press('Share again: Return · Weekend guest');

  const messages = phone.share.messages.get();
  expect(messages.map((message) => message.split('\n'))).toEqual([
    [
      `Your key deposit code: ${deposit}`,
      `Take key ${key.fobCode} to ${SHOP}.`,
      WINDOW,
    ],
    [
      `Your key pickup code: ${pickup}`,
      `Ask for key ${key.fobCode} at ${SHOP}.`,
      WINDOW,
      `Keep this return code to yourself until you bring the key back: ${returning}`,
    ],
    [
      `Your key return code: ${returning}`,
      `Take key ${key.fobCode} to ${SHOP}.`,
      WINDOW,
    ],
  ]);
  expect(messages.join()).not.toMatch(/Beach flat|Weekend guest|host@/);
});

test('what is sent is what was shown', async () => {
  const { phone } = await openForm(createWorld());
  await press('Create code');
  const preview = text(/^Your key pickup code/)?.props.children;
  expect(phone.share.messages.get()).toEqual([]);

  await press('Share');
  expect(phone.share.messages.get()).toEqual([preview]);
});

test('a tap on a listed code shows it large again', async () => {
  await openForm(createWorld());
  await press('Create code');
  const [code] = shownCodes();
  await press('Done');

  await press(new RegExp(code!));
  expect(text('Pickup code · works once')).toBeOnTheScreen();
  expect(shownCodes()).toEqual([code]);
});

test('Share again names the partner that has the key now, in its time', async () => {
  const world = createWorld();
  const { phone, key } = await openForm(world);
  const [code] = await createWeekendCode();
  await press('Done');

  const other = world.server.addPartner({
    name: 'Kiosko Sol',
    address: 'Calle Mayor 3',
    city: 'Madrid',
    hours: 'Always open',
    timeZone: 'Europe/Madrid',
  });
  const deposit = await world.issueCode(key, { type: 'deposit' });
  await world.call(world.server.addStaff(other.id), 'confirmCode', {
    input: { fobCode: key.fobCode, code: deposit.code },
  });
  await happen();

  await press(/^Share again/);
  expect(phone.share.messages.get()[0]?.split('\n')).toEqual([
    `Your key pickup code: ${code}`,
    `Ask for key ${key.fobCode} at Kiosko Sol, Calle Mayor 3, Madrid (Always open).`,
    'Valid Fri 8 Jan, 15:00 to Sun 10 Jan, 12:00, Madrid time.',
  ]);
});

test('a share sheet that fails to open is reported', async () => {
  const { phone } = await openForm(createWorld());
  await press('Create code');
  jest.spyOn(phone.services.share, 'send').mockRejectedValue(new Error());

  await press('Share');
  expect(text('Sharing didn’t open. Try again.')).toBeOnTheScreen();
});
