import { once } from 'node:events';
import { createServer } from 'node:http';
import { waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { Server } from 'socket.io';
import { PUSH_EVENT } from '../../core/api/notifications';
import { createSocketPush } from '../../src/device/push';
import type { PushService } from '../../src/services/push';
import { notice } from './support/notice';

/** Longer than any pause before a retry. Only the tests that expect none wait it out. */
const RETRY_WINDOW_MS = 3500;

let server: Server;
let port: number;
let push: PushService;
let unregister: () => void;
let handshakes: string[];
let refusals: string[];
let changes: boolean[];

async function startServer(on: number) {
  const http = createServer();
  server = new Server(http).use((socket, next) => {
    handshakes.push(socket.handshake.auth.token);
    const refusal = refusals.shift();
    next(refusal ? new Error(refusal) : undefined);
  });
  await once(http.listen(on, '127.0.0.1'), 'listening');
  port = http.address().port;
}

const until = (check: () => void) => waitFor(check, { timeout: 30_000 });
const changesAre = (...expected: boolean[]) =>
  until(() => expect(changes).toEqual(expected));
const phones = () => [...server.sockets.sockets.values()];
const retryWindow = () =>
  new Promise((resolve) => setTimeout(resolve, RETRY_WINDOW_MS));
const moveApp = (state: AppStateStatus) =>
  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

function signIn(token = 'token-1') {
  unregister = push.register(token);
}

beforeEach(async () => {
  [handshakes, refusals, changes] = [[], [], []];
  await startServer(0);
  AppState.currentState = 'active';
  push = createSocketPush(`http://127.0.0.1:${port}`);
  push.onConnectionChange((connected) => changes.push(connected));
});

afterEach(async () => {
  unregister();
  await server.close();
});

test('a notice reaches the handler and is acknowledged', async () => {
  const handler = jest.fn();
  push.onMessage(handler);
  signIn();
  await changesAre(true);
  await phones()[0].emitWithAck(PUSH_EVENT, notice);

  expect(handshakes).toEqual(['token-1']);
  expect(handler.mock.calls).toEqual([[notice]]);
});

test('a notice that nobody takes is not acknowledged', async () => {
  push.onMessage(jest.fn())();
  signIn();
  await changesAre(true);

  await expect(
    phones()[0].timeout(500).emitWithAck(PUSH_EVENT, notice),
  ).rejects.toThrow('timed out');
});

test('the next sign-in takes the place of the last', async () => {
  signIn();
  await changesAre(true);
  unregister();
  signIn('token-2');

  await changesAre(true, true);
  await until(() =>
    expect(phones().map((phone) => phone.handshake.auth)).toEqual([
      { token: 'token-2' },
    ]),
  );
});

test('it leaves in the background, which is no outage, and returns in front', async () => {
  signIn();
  await changesAre(true);
  moveApp('inactive');
  moveApp('background');
  await until(() => expect(phones()).toHaveLength(0));
  moveApp('inactive');
  moveApp('active');

  await changesAre(true, true);
  expect(handshakes).toHaveLength(2);
});

test('it comes back after the server restarts', async () => {
  signIn();
  await changesAre(true);
  await server.close();
  await changesAre(true, false);
  await startServer(port);

  await changesAre(true, false, true);
});

test('it comes back after the server sends it away', async () => {
  signIn();
  await changesAre(true);
  server.disconnectSockets(true);

  await changesAre(true, false, true);
});

test('it keeps trying while the database is away, and reports that once', async () => {
  refusals = ['unavailable', 'unavailable'];
  signIn();

  await changesAre(false, true);
  expect(handshakes).toHaveLength(3);
});

test('a sign-in that has ended is reported, even during an outage, and not tried again', async () => {
  refusals = ['unavailable', 'unauthenticated'];
  signIn();
  await changesAre(false, false);
  await retryWindow();

  expect(handshakes).toHaveLength(2);
});

test('signing out cancels a retry', async () => {
  refusals = ['unavailable'];
  push.onConnectionChange(() => unregister());
  signIn();
  await changesAre(false);
  await retryWindow();

  expect(handshakes).toHaveLength(1);
});
