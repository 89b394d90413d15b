import { randomUUID } from 'node:crypto';
import { Movement, Notification } from '../../server/src/db/models';
import { clientFor, ok, outcome } from './support/client';
import { useDeployment } from './support/deployment';
import { eventually } from './support/eventually';
import { waitingForLocks, whileShut } from './support/locks';
import { spawnServer } from './support/processes';
import { proxyDatabase } from './support/proxy';
import { keyWithOwner, tally, times } from './support/stage';
import { issue, shown } from './support/steps';

const deployment = useDeployment();
let line, server;

const start = (PORT = '0') =>
  spawnServer({ ...deployment.environment, DATABASE_URL: line.url, PORT });

async function crashAndRestart() {
  await server.kill();
  server = await start(server.port);
}

beforeEach(async () => {
  line = await proxyDatabase(deployment.environment.DATABASE_URL);
  server = await start();
});
afterEach(() => server.kill());

/** Presses Confirm once, then Try again for as long as there is no answer. */
function confirmUntilAnswered(staff, entered) {
  const press = randomUUID();
  return eventually(async () => {
    const answer = await outcome(staff.confirmCode({ ...entered, press }));
    expect(answer).not.toBe('unavailable');
    return answer;
  });
}

test.each([
  ['the server is killed', crashAndRestart],
  ['its database connections are cut', () => line.cut()],
  [
    'the database ends its sessions',
    () =>
      deployment.db.query(`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND xact_start IS NOT NULL
          AND backend_type = 'client backend' AND pid <> pg_backend_pid()`),
  ],
])(
  'nothing is lost, doubled or wrongly refused when %s',
  async (_fault, strike) => {
    const counters = await times(8, async () => {
      const stage = await keyWithOwner(server);
      const codes = [];
      for (let n = 0; n < 20; n++) {
        codes.push(
          await issue(stage.owner, stage.key, n % 2 ? 'pickup' : 'deposit'),
        );
      }
      return { ...stage, codes };
    });

    const answers = [];
    let strikes = Promise.resolve();
    await Promise.all(
      counters.map(async ({ staff, key, codes }) => {
        for (const code of codes) {
          const answer = await confirmUntilAnswered(staff, shown(key, code));
          // The other seven counters are in mid-call at this moment.
          if (answers.push(answer) % 30 === 0) strikes = strikes.then(strike);
        }
      }),
    );
    await strikes;

    expect(tally(answers)).toEqual({ ok: 160 });
    for (const { owner, staff, key } of counters) {
      const where = { keyId: key.id };
      expect(await Movement.count({ where })).toBe(20);
      expect(await Notification.count({ where })).toBe(20);
      expect((await ok(owner.getPlan())).transactionsUsed).toBe(20);
      expect((await ok(staff.getAccount())).partner.freeSlots).toBe(30);
    }
  },
  180_000,
);

test('one wrong fob, then the server restarts: one failed attempt', async () => {
  const { owner, staff, key } = await keyWithOwner(server);
  const { code } = await issue(owner, key, 'deposit');
  const wrong = { fobCode: 'KG-2222-2222', code, press: 'one press' };

  expect(await outcome(staff.validateCode(wrong))).toBe('fob_mismatch');
  await crashAndRestart();
  expect(await outcome(staff.validateCode(wrong))).toBe('fob_mismatch');

  const { codes } = await ok(owner.getKey({ id: key.id }));
  expect(codes).toMatchObject([{ failedAttempts: 1 }]);
});

test.each([
  ['refuses connections', 'refuse'],
  ['goes silent', 'stall'],
])(
  'while the database %s, calls get 503; then the server recovers',
  async (_how, fail) => {
    const { owner, staff, key } = await keyWithOwner(server);
    const code = await issue(owner, key, 'deposit');
    // They give up at the promised five seconds, and one more for a busy machine.
    const impatient = ({ token }) =>
      clientFor({ baseURL: server.baseURL, timeout: 6000 }, token);

    line[fail]();
    const answers = await times(6, () =>
      Promise.all([
        outcome(impatient({}).health()),
        outcome(impatient({}).signIn({ email: owner.email, password: 'any' })),
        outcome(impatient(owner).listKeys()),
        outcome(impatient(staff).validateCode(shown(key, code))),
      ]),
    );
    expect(tally(answers.flat())).toEqual({ unavailable: 24 });

    line.restore();
    expect(await confirmUntilAnswered(staff, shown(key, code))).toBe('ok');
  },
);

test('a shutdown lets a Confirm under way finish, also when npm repeats the signal', async () => {
  const { owner, staff, key } = await keyWithOwner(server);
  const code = await issue(owner, key, 'deposit');

  let confirming, stopping;
  await whileShut(deployment.db, 'movements', async () => {
    confirming = outcome(staff.confirmCode(shown(key, code)));
    await waitingForLocks(deployment.db, 1);
    stopping = server.stop();
    await eventually(() => expect(owner.health()).rejects.toThrow());
    void server.stop();
  });

  expect(await confirming).toBe('ok');
  expect(await stopping).toMatchObject({ status: 0, stderr: '' });
});
