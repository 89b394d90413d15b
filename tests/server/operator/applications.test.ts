import { randomUUID } from 'node:crypto';
import {
  Partner,
  PartnerApplication,
  User,
} from '../../../server/src/db/models';
import { approveApplication } from '../../../server/src/partners/review';
import { clientFor, ok } from '../support/client';
import { addOwner, newEmail } from '../support/rows';
import { useServer } from '../support/server';
import { times } from '../support/stage';
import { FORM, operatorOf, PREMISES } from './operator';

const server = useServer();
const operator = operatorOf(server);

beforeEach(() => PartnerApplication.destroy({ where: {} }));

const apply = (values = {}) =>
  ok(
    clientFor({ baseURL: server.baseURL }).applyAsPartner({
      ...FORM,
      ...values,
    }),
  );

test('a form sent many times, at once and later, is one application', async () => {
  const replies = await times(8, () => apply());
  const later = await apply({ contactEmail: ' Aurora@Example.test ' });
  expect(replies).toEqual(Array(8).fill(later));
  expect(await operator.json('applications', 'list')).toEqual([
    { ...FORM, id: later.id, status: 'pending', createdAt: expect.any(String) },
  ]);
});

test('a second branch, or a corrected form, is an application of its own', async () => {
  await apply();
  await apply({ city: 'Porto' });
  await apply({ contactPhone: '+351 21 000 0001' });
  expect(await PartnerApplication.count()).toBe(3);
});

test('the list shows all of a form, and lets none of it reverse the line', async () => {
  const { id } = await apply({ city: 'Lisboa\u202e' });
  const table = await operator.text('applications', 'list');
  for (const value of [id, 'pending', ...Object.values(FORM)])
    expect(table).toContain(value);
  expect(table).not.toContain('\u202e');
});

test('approval makes a partner, and a new address its staff', async () => {
  const email = newEmail();
  const { id } = await apply({ contactEmail: email });
  expect(
    await operator.text('applications', 'approve', id, ...PREMISES),
  ).toContain(`${email} is now its staff`);

  const { role, partnerId } = await User.findOne({ where: { email } });
  expect(role).toBe('partner_staff');
  expect((await Partner.findByPk(partnerId)).get()).toMatchObject({
    name: FORM.businessName,
    city: FORM.city,
    hours: FORM.hours,
    lng: -9.1437,
    active: true,
  });
  expect(await operator.mistake('applications', 'reject', id)).toContain(
    'already approved',
  );
});

test('approval leaves an existing account alone, and says so', async () => {
  const owner = await addOwner(server);
  const { id } = await apply({ contactEmail: owner.email });
  expect(
    await operator.text('applications', 'approve', id, ...PREMISES),
  ).toContain(`${owner.email} already has an account, and was not made staff`);
  expect(await ok(owner.getAccount())).toMatchObject({
    role: 'owner',
    partner: null,
  });
});

test('approvals that race make one partner', async () => {
  const { id } = await apply({
    businessName: 'Raced',
    contactEmail: newEmail(),
  });
  const premises = {
    address: 'Rua 1',
    lat: 0,
    lng: 0,
    timeZone: 'UTC',
    capacity: 1,
  };
  await Promise.allSettled(
    Array.from({ length: 6 }, () =>
      approveApplication(server.context.db, id, premises),
    ),
  );
  expect(await Partner.count({ where: { name: 'Raced' } })).toBe(1);
});

test('a rejection is final, but the business may apply again', async () => {
  const { id } = await apply();
  expect(await operator.json('applications', 'reject', id)).toMatchObject({
    ...FORM,
    id,
    status: 'rejected',
  });
  expect(
    await operator.mistake('applications', 'approve', id, ...PREMISES),
  ).toContain('already rejected');

  const again = await apply();
  expect(again.id).not.toBe(id);
  expect(await operator.text('applications', 'reject', again.id)).toContain(
    'rejected',
  );
});

test('an unknown application is named', async () => {
  const id = randomUUID();
  expect(await operator.mistake('applications', 'reject', id)).toContain(
    `No application has the id ${id}`,
  );
});
