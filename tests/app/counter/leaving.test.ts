import { BackHandler, Platform } from 'react-native';
import { happen, press, screen } from '../support';
import { CODE_FIELD, startVisit, verdict } from './visit';

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

/** Android's back button. As on a phone, the latest listener that takes the press ends it. */
function backButton() {
  const listeners = new Set<() => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return async () => {
    let taken = false;
    await happen(() => (taken = [...listeners].reverse().some((ask) => ask())));
    return taken;
  };
}

test('a code kept for another fob needn’t be left for the next visitor', async () => {
  const { issued, present, scan } = await startVisit();
  await present(issued.code, 'KG-3XWN-8TPA');
  await press('Try another fob');
  await press('Start over');
  await scan();

  expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue('');
});

describe('Android’s back button', () => {
  test('ends a visit with nothing spent, and only then leaves the app', async () => {
    const pressBack = backButton();
    const { present, onRecord } = await startVisit();
    await present();

    expect(await pressBack()).toBe(true);
    expect(screen.getByText('Scan the fob')).toBeVisible();
    expect(await onRecord()).toMatchObject({ status: 'active' });
    expect(await pressBack()).toBe(false);
  });

  test('asks before it leaves an unknown result', async () => {
    const pressBack = backButton();
    const { phone, present } = await startVisit();
    await present();
    phone.line.loseReply('confirmCode');
    await press('Confirm');
    await pressBack();

    expect(screen.getByText('Leave without a result?')).toBeOnTheScreen();
  });

  test('returns from another tab to the visit as it was', async () => {
    const pressBack = backButton();
    const { present } = await startVisit();
    await present();
    await press('Held here');
    await pressBack();

    expect(verdict()).toHaveTextContent(/^OK/);
  });
});
