import { fireEvent } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import type { Key } from '../../../core/api/keys';
import { happen, openApp, press, screen, type World } from '../support';

/** Starts the app as the owner, on the detail of Beach flat. */
export async function openKey(world: World) {
  const phone = await openApp(world, { as: world.owner });
  await press(/Beach flat/);
  return phone;
}

export async function fromKeyMenu(action: string) {
  await press('Key actions');
  await press(action);
}

/** Starts the app on New access code, for this Beach flat or a new one. */
export async function openForm(world: World, key?: Key) {
  key ??= await world.addKey();
  const phone = await openKey(world);
  await fromKeyMenu('New access code');
  return { phone, key };
}

/** For a key that lists one code. */
export async function fromCodeMenu(action: string) {
  await press(/^Code actions/);
  await press(action);
}

/** Gives a date field what its pickers would, such as `2027-03-28T15:00`. */
export async function pick(label: string, clock: string) {
  const { year, month, day, hour, minute } = DateTime.fromISO(clock, {
    zone: 'utc',
  });
  const field = screen.getByLabelText(new RegExp(`^${label}.*, day:`));
  await happen(() =>
    fireEvent(field, 'change', { year, month, day, hour, minute }),
  );
}

/** The codes on the screen, from the top. */
export const shownCodes = (): string[] =>
  screen
    .queryAllByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/)
    .map((text) => text.props.children);

export const heading = (name: string) =>
  screen.queryByRole('heading', { name });
export const button = (name: string | RegExp) =>
  screen.queryByRole('button', { name });
export const text = (words: string | RegExp) => screen.queryByText(words);
