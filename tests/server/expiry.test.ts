import { expireCodes } from '../../server/src/codes/expire';
import { AccessCode, Notification } from '../../server/src/db/models';
import { useDeployment } from './support/deployment';
import { eventually } from './support/eventually';
import { spawnServer } from './support/processes';
import { expireIn, keyWithOwner, times } from './support/stage';
import { issue } from './support/steps';

const deployment = useDeployment();

test('a running server expires a code by itself, and its return code silently', async () => {
  const { owner, key } = await keyWithOwner(
    await spawnServer(deployment.environment),
  );
  await expireIn(-1, await issue(owner, key, 'pickup', { allowReturn: true }));

  const where = { keyId: key.id };
  await eventually(async () =>
    expect(await Notification.count({ where })).toBe(1),
  );
  expect(
    await AccessCode.count({ where: { ...where, status: 'expired' } }),
  ).toBe(2);
});

test('jobs that run together expire each of 1,000 codes once', async () => {
  const server = await spawnServer(deployment.environment);
  const keyId = await times(
    10,
    async () => (await keyWithOwner(server)).key.id,
  );
  await server.stop();
  await deployment.db.query(
    `INSERT INTO access_codes (key_id, code_hash, secret_id, type, status, valid_from, expires_at)
     SELECT key_id, gen_random_uuid(), '', 'deposit', 'active', 'epoch', now() - turn * interval '1 minute'
     FROM unnest($1::uuid[]) WITH ORDINALITY keys (key_id, turn), generate_series(1, 100)`,
    { bind: [keyId] },
  );

  await times(4, () => expireCodes(deployment.db));
  await expireCodes(deployment.db);

  expect(await AccessCode.count({ where: { keyId, status: 'expired' } })).toBe(
    1000,
  );
  expect(await Notification.count({ where: { keyId } })).toBe(1000);
});
