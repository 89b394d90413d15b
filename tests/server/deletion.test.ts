import { hash } from 'node:crypto';
import { Movement } from '../../server/src/db/models';
import { ok } from './support/client';
import { dumpDatabase } from './support/database';
import { addFob } from './support/rows';
import { useServer } from './support/server';
import { keyAtShop } from './support/stage';
import { handOver, homedKey, issue } from './support/steps';

const server = useServer();

test('after a deletion, a dump of the database holds nothing of that owner', async () => {
  const { owner, staff, key } = await keyAtShop(server);
  const bystander = await keyAtShop(server, staff);
  await ok(owner.updateKey({ id: key.id, label: 'Hidden cottage' }));
  const pickup = await handOver(owner, staff, key, 'pickup', {
    allowReturn: true,
    recipientNickname: 'Night guest',
  });
  const archived = await homedKey(owner, staff, await addFob(), 'Old garage');
  await issue(owner, archived, 'deposit');
  await ok(owner.archiveKey({ id: archived.id }));
  await ok(owner.requestLink({ email: owner.email }));
  await owner.signIn({ email: owner.email, password: 'a wrong password' });

  const traces = [
    owner.id,
    owner.email,
    key.id,
    archived.id,
    pickup.id,
    pickup.returnCodeId,
    'Hidden cottage',
    'Old garage',
    'Night guest',
  ];
  const tracesLeft = async () => {
    const dump = await dumpDatabase(server.databaseUrl);
    return traces.filter((trace) => dump.includes(trace));
  };
  expect(await tracesLeft()).toEqual(traces);

  await ok(owner.deleteAccount({ abandonKeys: true }));

  expect(await tracesLeft()).toEqual([]);
  expect(await dumpDatabase(server.databaseUrl)).not.toContain(
    hash('sha256', owner.email),
  );
  const anonymous = {
    ownerId: null,
    keyId: null,
    codeId: null,
    staffUserId: null,
    partnerId: staff.partner.id,
  };
  expect(await Movement.findAll({ order: ['at'], raw: true })).toMatchObject([
    { ...anonymous, type: 'deposit' },
    { ownerId: bystander.owner.id, staffUserId: staff.id },
    { ...anonymous, type: 'pickup' },
  ]);
});
