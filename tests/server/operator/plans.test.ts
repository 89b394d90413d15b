import { ok } from '../support/client';
import { addOwner, addStaff, newEmail } from '../support/rows';
import { useServer } from '../support/server';
import { operatorOf } from './operator';

const server = useServer();
const operator = operatorOf(server);

const host = () => addOwner(server, { plan: 'host', transactionsUsed: 7 });

test('another plan starts a new period', async () => {
  const owner = await host();
  const before = await ok(owner.getPlan());
  const plan = await operator.json(
    'plans',
    'set',
    owner.email.toUpperCase(),
    'Pro',
  );
  expect(plan).toMatchObject({
    plan: 'pro',
    status: 'active',
    transactionsUsed: 0,
  });
  expect(plan.periodStart > before.periodStart).toBe(true);
  expect(await ok(owner.getPlan())).toEqual(plan);
});

test('another status keeps the period and its usage', async () => {
  const owner = await host();
  const before = await ok(owner.getPlan());
  const table = await operator.text(
    'plans',
    'set',
    owner.email,
    'host',
    '--status',
    'past_due',
  );
  expect(table).toMatch(
    /Host[^]*past due[^]*7 used, 0 held by codes, limit 40/,
  );
  expect(await ok(owner.getPlan())).toEqual({ ...before, status: 'past_due' });
  expect(await operator.json('plans', 'set', owner.email, 'host')).toEqual(
    before,
  );
});

test('only an owner gets a plan', async () => {
  const staff = await addStaff(server);
  expect(await operator.mistake('plans', 'set', newEmail(), 'pro')).toContain(
    'has no account',
  );
  expect(await operator.mistake('plans', 'set', staff.email, 'pro')).toContain(
    'only owners',
  );
});
