import { linkRedemptionSchema } from '../../core/api/accounts';
import { email, instant, wholeNumberText } from '../../core/api/fields';
import { keyLabel } from '../../core/api/keys';
import { movementFilterSchema } from '../../core/api/movements';

const problemWith = (schema, value) =>
  schema.safeParse(value).error?.issues[0].message;

const TWO_PM = new Date('2027-01-08T14:00:00Z');

test.each([
  '2027-01-08T14:00Z',
  '2027-01-08T15:00:00+01:00',
  '2027-01-08T19:30:00+0530',
  '2027-01-08T09:00:00.000-0500',
  '2027-01-08T09:00-05',
  ' 2027-01-08 15:00:00+01 ',
])('%j is 14:00 UTC', (written) => {
  expect(instant.parse(written)).toEqual(TWO_PM);
});

test.each([
  '2027-01-08',
  '2027-01-08 15:00',
  '2027-01-08T15:00 18:00',
  '08-01-2027',
])('%j names no instant', (written) => {
  expect(problemWith(instant, written)).toMatch('with its offset');
});

test.each(['2027-01-08T15:00:00+01:00', '2027-01-08T15:00:00.000+0100'])(
  'a query may hold %s unescaped',
  (time) => {
    const query = new URLSearchParams(`from=${time}&to=${time}`);
    expect(movementFilterSchema.parse(Object.fromEntries(query))).toMatchObject(
      { from: TWO_PM, to: TWO_PM },
    );
  },
);

test.each(['1.000', '1,000'])('%s is not taken for one', (typed) => {
  expect(problemWith(wholeNumberText(1, 5000), typed)).toBe(
    'Use a whole number from 1 to 5000, in digits alone',
  );
});

test('what rides along with a pasted address or token is dropped', () => {
  expect(email.parse('\u202aHost@example.test\u202c')).toBe(
    'host@example.test',
  );
  expect(linkRedemptionSchema.parse({ token: 'a-token\n' })).toEqual({
    token: 'a-token',
  });
});

test('a label may hold invisible marks, but not only those', () => {
  expect(keyLabel.parse('👩\u200d🔧')).toBe('👩\u200d🔧');
  expect(problemWith(keyLabel, '\u200b \u200e')).toBe('Enter a label');
});
