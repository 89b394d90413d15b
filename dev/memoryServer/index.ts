import type { Services } from '../../src/services';
import { accountHandlers } from './account';
import { createAdapter, type Handlers } from './adapter';
import { codeHandlers } from './codes';
import { counterHandlers } from './counter';
import { expireCodes } from './endCodes';
import { keyHandlers } from './keys';
import { movementHandlers } from './movements';
import { notificationHandlers } from './notifications';
import { createOperator, type Operator } from './operator';
import { partnerHandlers } from './partners';
import { planHandlers } from './plans';
import { signInHandlers } from './signIn';
import { createStore, type Store } from './store';

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...codeHandlers,
  ...counterHandlers,
  ...keyHandlers,
  ...movementHandlers,
  ...notificationHandlers,
  ...partnerHandlers,
  ...planHandlers,
  ...signInHandlers,
  health: () => ({ status: 'ok' }),
};

export interface MemoryServer
  extends Operator, Pick<Store, 'links' | 'applications'> {
  /** Hand it to the app as `Services.server`, or to axios. */
  connection: Services['server'];
  /** One run of the expiry job. It never runs by itself. */
  expireCodes: () => void;
  /** Stands where the real server has its `PushSender`. */
  onNotice: Store['pushes']['listen'];
}

/**
 * Keygreet's API without a socket or a database, for the screen tests. It takes
 * its rules from core, and tests/contract holds it to the real server's replies.
 */
export function createMemoryServer(
  clock = (): number => Date.now(),
): MemoryServer {
  const store = createStore(clock);
  return {
    ...createOperator(store),
    connection: {
      baseURL: 'https://keygreet.test',
      adapter: createAdapter(store, HANDLERS),
    },
    links: store.links,
    applications: store.applications,
    expireCodes: () => expireCodes(store),
    onNotice: store.pushes.listen,
  };
}
