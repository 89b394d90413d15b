import { Settings } from 'luxon';
import { createWorld, pass, press, type Phone } from '../support';
import { button, heading, openForm, pick, text } from './steps';

const requests = ({ line }: Phone) =>
  line.callsTo('issueCode').map(({ data }) => JSON.parse(data));

describe('a phone in New York and a shop in Prague', () => {
  beforeEach(() => {
    jest.setSystemTime(new Date('2027-03-20T12:00Z'));
    Settings.defaultZone = 'America/New_York';
  });
  afterEach(() => {
    Settings.defaultZone = 'system';
  });

  function openPragueForm() {
    const world = createWorld();
    world.server.updatePartner(world.shop.id, { timeZone: 'Europe/Prague' });
    return openForm(world);
  }

  test('15:00 on 28 March 2027 is 13:00 UTC, and reads 15:00 Prague time everywhere', async () => {
    const { phone } = await openPragueForm();
    await pick('Valid from', '2027-03-28T15:00');
    expect(button('Valid from, time: 15:00')).toBeOnTheScreen();
    expect(text(/^Times are Prague time/)).toBeOnTheScreen();

    await press('Create code');
    expect(requests(phone)).toMatchObject([
      { validFrom: '2027-03-28T13:00:00.000Z' },
    ]);
    const window = 'Sun 28 Mar, 15:00 – Mon 29 Mar, 15:00';
    expect(text(window)).toBeOnTheScreen();
    expect(text('Prague time')).toBeOnTheScreen();

    await press('Share');
    expect(phone.share.messages.get()[0]).toContain(
      'Valid Sun 28 Mar, 15:00 to Mon 29 Mar, 15:00, Prague time.',
    );

    await press('Done');
    expect(text(window)).toBeOnTheScreen();
    expect(text(/Prague time/)).toBeOnTheScreen();
  });

  test.each(['Valid from', 'Expires'])(
    '“%s” 02:30 on that day doesn’t exist in Prague',
    async (field) => {
      const { phone } = await openPragueForm();
      await pick(field, '2027-03-28T02:30');
      expect(button(`${field}, time: 02:30`)).toBeOnTheScreen();
      expect(text(/doesn’t exist in Prague/)).toBeOnTheScreen();
      await press('Create code');
      expect(requests(phone)).toEqual([]);

      await pick(field, '2027-03-28T03:30');
      expect(text(/doesn’t exist/)).toBeNull();
    },
  );

  test('a day across the change of clocks ends at the same time of day', async () => {
    await openPragueForm();
    await pick('Valid from', '2027-03-27T15:00');
    expect(button('Expires, day: Sun 28 Mar')).toBeOnTheScreen();
    expect(button('Expires, time: 15:00')).toBeOnTheScreen();
  });
});

describe('a form opened at 14:00', () => {
  beforeEach(() => jest.setSystemTime(new Date('2027-01-08T14:00Z')));

  test('valid from 14:00, submitted at 14:03, is created', async () => {
    const { phone } = await openForm(createWorld());
    await pick('Valid from', '2027-01-08T14:00');
    await pass(3 * 60_000);
    await press('Create code');

    expect(heading('Code ready')).toBeOnTheScreen();
    expect(requests(phone)).toMatchObject([
      { validFrom: '2027-01-08T14:00:00.000Z' },
    ]);
  });

  test('a start that is left at now is the server’s to set', async () => {
    const { phone } = await openForm(createWorld());
    await pick('Valid from', '2027-01-09T09:00');
    await press('Start now instead');
    await press('4 hours', 'radio');
    await pass(3 * 60_000);
    await press('Create code');

    expect(requests(phone)[0]).not.toHaveProperty('validFrom');
    expect(text('Fri 8 Jan, 14:03 – Fri 8 Jan, 18:03')).toBeOnTheScreen();
  });

  test('the expiry is judged whenever either end changes', async () => {
    await openForm(createWorld());
    await pick('Expires', '2027-01-08T13:00');
    expect(text('The expiry must be in the future')).toBeOnTheScreen();
    await pick('Expires', '2027-02-07T15:00');
    expect(text(/at most 30 days from now/)).toBeOnTheScreen();
    await pick('Expires', '2027-01-10T11:00');
    expect(text(/^The expiry/)).toBeNull();
    await pick('Valid from', '2027-01-11T09:00');
    expect(text('The expiry must come after the start')).toBeOnTheScreen();
  });

  test('the server’s word on the expiry stays on the form', async () => {
    const { phone } = await openForm(createWorld());
    phone.line.answerWith('issueCode', 400, {
      error: 'invalid',
      reason: 'expiresAt: The expiry must be in the future',
    });
    await press('Create code');
    await pass(10_000);
    expect(text('The expiry must be in the future')).toBeOnTheScreen();
  });
});
