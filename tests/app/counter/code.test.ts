import { fireEvent } from '@testing-library/react-native';
import { inFours } from '../../../core/characters';
import { fill, happen, press, screen } from '../support';
import { CODE_FIELD, startVisit, verdict } from './visit';

const FULL_WIDTH_OFFSET = 0xfee0;
const fullWidth = (code) =>
  code.replace(/./g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );

const field = () => screen.getByLabelText(CODE_FIELD);

test.each([
  [
    'in lower case among spaces',
    (code) => ` ${inFours(code, ' ').toLowerCase()} `,
  ],
  ['with a dash', (code) => inFours(code, '–')],
  ['in full-width characters', fullWidth],
])('a code typed %s matches', async (_, typed) => {
  const { issued, present } = await startVisit();
  await present(typed(issued.code));
  expect(verdict()).toHaveTextContent(/^OK/);
});

test.each([
  [' ', 'Codes have 8 characters, and this one has 0'],
  ['T7MK4W', 'Codes have 8 characters, and this one has 6'],
  ['T77MK4WQ9', 'Codes have 8 characters, and this one has 9'],
  ['T7MK4WO9', 'Codes never contain 0, O, 1, I or L'],
  ['T7MK4WQ?', 'Codes contain only the letters A to Z and digits'],
])(
  '%j is malformed: it is told why, and nothing is sent',
  async (typed, cause) => {
    const { phone, scan } = await startVisit();
    await scan();
    await fill(CODE_FIELD, typed);
    await happen(() => fireEvent(field(), 'submitEditing'));

    expect(screen.getByRole('alert')).toHaveTextContent(cause);
    expect(screen.getByRole('button', { name: 'Check code' })).toBeDisabled();
    expect(phone.line.callsTo('validateCode')).toEqual([]);
  },
);

test('a forbidden character is named as soon as it is typed', async () => {
  const { scan } = await startVisit();
  await scan();
  await fill(CODE_FIELD, 't7');
  expect(screen.queryByRole('alert')).toBeNull();

  await fill(CODE_FIELD, 'T7l');
  expect(screen.getByRole('alert')).toHaveTextContent(/never contain/);
  await press('Clear');
  expect(field()).toHaveDisplayValue('');
});

test('changing the fob keeps what was typed', async () => {
  const { scan } = await startVisit();
  await scan('KG-3XWN-8TPA');
  await fill(CODE_FIELD, 't7mk');
  await press('Change fob');
  await scan();
  expect(field()).toHaveDisplayValue('T7MK');
});
