import { render, screen } from '@testing-library/react-native';
import type { SignedIn } from '../../../core/api/accounts';
import { createStandInPhone } from '../../../dev/standIns/phone';
import { createMemoryStorage } from '../../../dev/standIns/storage';
import { App } from '../../../src/App';
import { createStore } from '../../../src/store';
import { signedIn } from '../../../src/store/session';
import { happen } from './actions';
import { createLine } from './line';
import type { World } from './world';

// On a fake clock no test depends on the machine's speed.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function createPhone({ server }: World, storage: Map<string, string>) {
  const line = createLine(server.connection);
  const phone = createStandInPhone({
    server: line.connection,
    storage: createMemoryStorage(storage),
  });
  server.onNotice(({ notice, tokens }) => {
    if (tokens.includes(phone.push.token.get() ?? '')) phone.push.send(notice);
  });
  return { ...phone, line, storage };
}

export type Phone = ReturnType<typeof createPhone>;

interface Start {
  /** Left out, the phone is as its storage left it: a new one is signed out. */
  as?: SignedIn;
  /** Holds `cache/…` and `keychain/…`. */
  storage?: Map<string, string>;
  /** Sets the phone's switches or services before the app starts. */
  before?: (phone: Phone) => void;
}

/** Starts the real app on a stand-in phone. */
export async function openApp(
  world: World,
  { as, storage = new Map(), before }: Start = {},
) {
  const phone = createPhone(world, storage);
  if (as) {
    const earlierLaunch = createStore(phone.services);
    await happen();
    await happen(() => earlierLaunch.dispatch(signedIn(as)));
  }
  before?.(phone);
  render(<App services={phone.services} />);
  await happen();
  return phone;
}

/** A cold start: only the phone's storage carries over. */
export function restartApp(
  world: World,
  { storage }: Phone,
  before?: Start['before'],
) {
  screen.unmount();
  return openApp(world, { storage, before });
}
