import { fireEvent, render } from '@testing-library/react-native';
import { DateTimeField } from '../../../src/components/ui';
import { readTimeOfDay } from '../../../src/lib/timeOfDay';
import { ThemeProvider } from '../../../src/theme';
import { fill, happen, press, screen } from '../support';

const VALUE = { year: 2027, month: 3, day: 27, hour: 2, minute: 30 };

function showField() {
  const onChange = jest.fn();
  render(<DateTimeField label="Expires" value={VALUE} onChange={onChange} />, {
    wrapper: ThemeProvider,
  });
  return onChange;
}

test.each(['9:30', '09:30', '930', '0930', '9.30', '9h30', ' ９：３０ '])(
  '%j is half past nine',
  (typed) => {
    expect(readTimeOfDay(typed)).toEqual({ hour: 9, minute: 30 });
  },
);

test.each(['', '24:00', '25', '9:60', '9:3', '9:30 pm', '12345'])(
  '%j is no time',
  (typed) => {
    expect(readTimeOfDay(typed)).toBeNull();
  },
);

test('a new day keeps the time, even one that some zones skip that night', async () => {
  const onChange = showField();
  await press('Expires, day: Sat 27 Mar');
  // The calendar draws no days until it is measured, which only a real screen does.
  await happen(() =>
    fireEvent(screen.UNSAFE_getByProps({ mode: 'single' }), 'change', {
      date: new Date(2027, 2, 28, 23, 59),
    }),
  );
  expect(onChange.mock.calls).toEqual([[{ ...VALUE, day: 28 }]]);
});

test('a typed time that can’t be is refused, not rounded', async () => {
  const onChange = showField();
  await press('Expires, time: 02:30');
  await press('Type the time');
  await fill('Time', '25');
  await press('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a time from 00:00 to 23:59',
  );

  await fill('Time', '15');
  await press('Done');
  expect(onChange.mock.calls).toEqual([[{ ...VALUE, hour: 15, minute: 0 }]]);
});
