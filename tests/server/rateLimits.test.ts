import { clientFor, ok, outcome } from './support/client';
import { useDeployment } from './support/deployment';
import { eventually } from './support/eventually';
import { endProcesses, spawnServer } from './support/processes';
import { newEmail } from './support/rows';
import { tally, times } from './support/stage';

const deployment = useDeployment();
afterEach(endProcesses);

beforeEach(() => deployment.db.query('TRUNCATE rate_limits'));

const twoServers = (settings) =>
  times(2, () => spawnServer({ ...deployment.environment, ...settings }));

const redeemFrom = (address, { baseURL }) =>
  fetch(`${baseURL}/auth/magic-link/redeem`, {
    method: 'POST',
    headers: { 'X-Forwarded-For': address },
    body: '{"token":"a-guess"}',
  });

test('the limit on public calls holds across processes, whatever a caller claims to be', async () => {
  const servers = await twoServers({ PUBLIC_RATE_LIMIT: '5' });
  const replies = await times(12, (n) =>
    redeemFrom(`192.0.2.${n}`, servers[n % 2]),
  );

  expect(tally(replies.map(({ status }) => status))).toEqual({
    401: 5,
    429: 7,
  });
  const limited = replies.find(({ status }) => status === 429);
  expect(limited.headers.get('Retry-After')).toMatch(/^[1-9]\d?$/);
  expect(
    await outcome(clientFor({ baseURL: servers[0].baseURL }).health()),
  ).toBe('ok');
});

test('behind a trusted proxy, each address has its own allowance', async () => {
  const server = await spawnServer({
    ...deployment.environment,
    PUBLIC_RATE_LIMIT: '1',
    TRUST_PROXY: '1',
  });
  const statuses = [];
  for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.1']) {
    statuses.push((await redeemFrom(address, server)).status);
  }
  expect(statuses).toEqual([401, 401, 429]);
});

test('an address gets ten wrong passwords across processes, and any number of right ones', async () => {
  const clients = (await twoServers()).map(({ baseURL }) =>
    clientFor({ baseURL }),
  );
  const account = { email: newEmail(), password: 'a long enough password' };
  await ok(clients[0].signUp(account));
  await times(24, (n) => ok(clients[n % 2].signIn(account)));

  const guesses = await times(16, (n) =>
    outcome(clients[n % 2].signIn({ ...account, password: `guess ${n}` })),
  );
  expect(tally(guesses)).toEqual({ bad_credentials: 10, rate_limited: 6 });
  expect((await clients[1].signIn(account)).body).toEqual({
    error: 'rate_limited',
    reason: 'Too many attempts. Try again in 15 minutes',
  });
});

test('a limit that can’t be counted refuses the call, and the log says why', async () => {
  const { baseURL, log } = await spawnServer(deployment.environment);
  await deployment.db.query('ALTER TABLE rate_limits RENAME TO mislaid');
  const { status } = await redeemFrom('192.0.2.1', { baseURL });
  await deployment.db.query('ALTER TABLE mislaid RENAME TO rate_limits');

  expect(status).toBe(503);
  await eventually(() => expect(log()).toContain('"status":503'));
  expect(log()).toContain('does not exist');
});
