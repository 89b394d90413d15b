import { appLinkFor } from '../../../core/signIn';
import {
  fill,
  happen,
  openTab,
  PASSWORD,
  press,
  screen,
  type Phone,
  type World,
} from '.';

export const SHOWN_CODE = /^[2-9A-Z]{4} [2-9A-Z]{4}$/;

export const isSignedOut = () =>
  screen.queryByRole('button', { name: 'Sign in' }) !== null;

/** All that the phone has written to its cache or to its keychain. */
export const stored = ({ storage }: Phone, place: 'cache' | 'keychain') =>
  [...storage]
    .filter(([name]) => name.startsWith(`${place}/`))
    .map(([, value]) => value)
    .join('\n');

export async function signIn(email: string) {
  await fill('E-mail', email);
  await fill('Password', PASSWORD);
  await press('Sign in');
}

/** Says yes if the app asks first. */
export async function signOut() {
  await openTab('Account');
  await press('Sign out');
  if (screen.queryByText('Sign out?')) await press('Sign out');
}

/** From Keys, makes a pickup code with a return code, and stays on its key. */
export async function makeCodes(label: string) {
  await press(new RegExp(label));
  await press('New access code');
  const allowReturn = { name: 'Allow return', checked: false };
  if (screen.queryByRole('switch', allowReturn))
    await press('Allow return', 'switch');
  await press('Create code');
  const [code, returnCode] = screen
    .getAllByText(SHOWN_CODE)
    .map((text) => String(text.props.children).replace(' ', ''));
  await press('Done');
  return { code, returnCode };
}

export const lastLink = ({ server }: World) =>
  appLinkFor(server.links.at(-1).token);

export async function mailLink(world: World, email: string) {
  await world.call(null, 'requestLink', { input: { email } });
  return lastLink(world);
}

export const openLink = (phone: Phone, link: string) =>
  happen(() => phone.links.open(link));

export const goOffline = (phone: Phone) => phone.offline.set(true);
