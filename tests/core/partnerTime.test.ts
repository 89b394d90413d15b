import {
  formatAtPartner,
  fromWallClock,
  toWallClock,
  zoneName,
} from '../../core/partnerTime';

const PRAGUE = 'Europe/Prague';
const clocksGoForward = { year: 2027, month: 3, day: 28 };

test('15:00 in Prague on 28 March 2027 is 13:00 UTC, and reads as 15:00', () => {
  const clock = { ...clocksGoForward, hour: 15, minute: 0 };
  const instant = fromWallClock(clock, PRAGUE);
  expect(instant.toISOString()).toBe('2027-03-28T13:00:00.000Z');
  expect(formatAtPartner(instant, PRAGUE)).toBe('Sun 28 Mar, 15:00');
  expect(toWallClock(instant, PRAGUE)).toEqual(clock);
});

test('02:30 on that day does not exist in Prague', () => {
  const clock = { ...clocksGoForward, hour: 2, minute: 30 };
  expect(fromWallClock(clock, PRAGUE)).toBeNull();
});

test('a time that autumn repeats means its first occurrence', () => {
  const clock = { year: 2027, month: 10, day: 31, hour: 2, minute: 30 };
  expect(fromWallClock(clock, PRAGUE).toISOString()).toBe(
    '2027-10-31T00:30:00.000Z',
  );
});

test.each([
  ['Europe/Lisbon', 'Lisbon time'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
  ['Etc/GMT+5', 'UTC-5'],
  ['UTC', 'UTC'],
])('%s is called %s', (zone, name) => {
  expect(zoneName(zone)).toBe(name);
});

test('a zone that the phone does not know gives UTC, and says so', () => {
  expect(zoneName('Atlantis/Harbour')).toBe('UTC');
  expect(formatAtPartner('2027-03-28T13:00:00Z', 'Atlantis/Harbour')).toBe(
    'Sun 28 Mar, 13:00',
  );
});
