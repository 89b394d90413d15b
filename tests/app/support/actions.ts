import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Long enough for a screen's transition, and shorter than any toast. */
const SETTLE_MS = 600;
const DOUBLE_TAP_MS = 250;

/** Lets time pass on the fake clock, which the app and the server share. */
export async function pass(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Makes something happen around the phone, and lets the app respond. */
export async function happen(event: () => unknown = () => {}) {
  await act(async () => void (await event()));
  // React renders as each act ends, and what it renders may start more work.
  for (let step = 0; step < 4; step++) await pass(SETTLE_MS / 4);
}

/** Presses the button of that name, in the open dialog if there is one. */
export async function press(name: string | RegExp, role = 'button') {
  const [dialog] = screen.UNSAFE_queryAllByProps({ 'aria-modal': true });
  const control = await (dialog ? within(dialog) : screen).findByRole(role, {
    name,
  });
  await happen(() => void fireEvent.press(control));
}

/** A double tap on `first`, whose second touch lands on the button that took its place. */
export async function doubleTap(first: string, second: string) {
  for (const name of [first, second]) {
    const button = screen.getByRole('button', { name });
    await act(async () => void fireEvent.press(button));
    await pass(DOUBLE_TAP_MS);
  }
  await happen();
}

export const openTab = (name: string) => press(new RegExp(`^${name}, tab`));

/** Replaces the text of the field with that label. */
export async function fill(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await happen(() => fireEvent.changeText(field, text));
}

/** The app returns from the background. */
export const comeToFront = () =>
  happen(() => {
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    calls.forEach(([, listener], index) => {
      const removed = results[index]?.value.remove.mock.calls.length > 0;
      if (!removed) listener('active');
    });
  });
