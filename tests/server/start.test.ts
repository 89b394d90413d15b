import { withConnection } from '../../dev/database';
import { AccessCode } from '../../server/src/db/models';
import { outcome } from './support/client';
import { createTestDatabase, dropDatabase } from './support/database';
import { useDeployment } from './support/deployment';
import {
  endProcesses,
  failToStart,
  runOperator,
  spawnServer,
} from './support/processes';
import { proxyDatabase } from './support/proxy';
import { keyAtShop, via } from './support/stage';
import { issue, shown } from './support/steps';

const deployment = useDeployment();
afterEach(endProcesses);

const OLD = 'the-old-secret-0123456789-0123456789';
const NEW = 'the-new-secret-0123456789-0123456789';
const withSecret = (CODE_SECRET) => ({
  ...deployment.environment,
  CODE_SECRET,
});

function expectOneLineAbout(setting, { status, stderr }) {
  expect(status).toBe(1);
  expect(stderr).toMatch(new RegExp(`^${setting}: .+\n$`));
}

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://127.0.0.1/keygreet'],
  ['CODE_SECRET', 'too-short'],
  ['CODE_SECRET', `${NEW},`],
  ['SMTP_URL', '127.0.0.1:25'],
  ['MAIL_FROM', 'Keygreet'],
  ['PUBLIC_URL', 'keygreet.test'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['PUBLIC_RATE_LIMIT', '0'],
])(
  '%s=%j stops the start with one line that names it',
  async (setting, value) => {
    expectOneLineAbout(
      setting,
      await failToStart({ ...deployment.environment, [setting]: value }),
    );
  },
);

test('so does a database that can’t be reached', async () => {
  const line = await proxyDatabase(deployment.environment.DATABASE_URL);
  line.refuse();
  expectOneLineAbout(
    'DATABASE_URL',
    await failToStart({ ...deployment.environment, DATABASE_URL: line.url }),
  );
});

test('so does a database that can’t be migrated', async () => {
  const DATABASE_URL = await createTestDatabase();
  await withConnection(DATABASE_URL, (client) =>
    client.query('CREATE TABLE users ()'),
  );
  const refused = await failToStart({
    ...deployment.environment,
    DATABASE_URL,
  });
  await dropDatabase(DATABASE_URL);
  expectOneLineAbout('DATABASE_URL', refused);
  expect(refused.stderr).toContain('"users" already exists');
});

test('so does a port that is taken', async () => {
  const { port } = await spawnServer(deployment.environment);
  expectOneLineAbout(
    'HOST, PORT',
    await failToStart({ ...deployment.environment, PORT: port }),
  );
});

test('an idle connection stays open for longer than a proxy keeps it', async () => {
  const { baseURL } = await spawnServer(deployment.environment);
  const { headers } = await fetch(`${baseURL}/health`);
  expect(headers.get('Keep-Alive')).toBe('timeout=75');
});

test('live codes and lost replies survive a rotation of CODE_SECRET', async () => {
  const before = await spawnServer(withSecret(OLD));
  const { owner, staff, key } = await keyAtShop(before);
  const pickup = await issue(owner, key, 'pickup', { allowReturn: true });
  const press = { ...shown(key, pickup), press: 'before the rotation' };
  expect(await outcome(staff.confirmCode(press))).toBe('ok');

  const during = await spawnServer(withSecret(`${NEW},${OLD}`));
  const next = await issue(via(during, owner), key, 'pickup');
  const back = shown(key, { code: pickup.returnCode });
  expect(await outcome(via(during, staff).confirmCode(press))).toBe('ok');
  expect(await outcome(via(during, staff).confirmCode(back))).toBe('ok');

  const after = await spawnServer(withSecret(NEW));
  expect(await outcome(via(after, staff).confirmCode(shown(key, next)))).toBe(
    'ok',
  );
});

test('a wrong CODE_SECRET stops the start, until its codes are revoked', async () => {
  const { owner, key } = await keyAtShop(await spawnServer(withSecret(OLD)));
  const { id } = await issue(owner, key, 'pickup');

  const refused = await failToStart(withSecret(NEW));
  expectOneLineAbout('CODE_SECRET', refused);
  expect(refused.stderr).toContain('codes revoke-all');

  await runOperator(deployment.environment, 'codes', 'revoke-all', '--yes');
  await spawnServer(withSecret(NEW));
  expect((await AccessCode.findByPk(id)).status).toBe('revoked');
});
