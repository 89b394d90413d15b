import { startMailCatcher } from '../../../dev/server/mailCatcher';
import { writeDevReceipt } from '../../../dev/standIns/receipts';
import { clientFor, ok, outcome } from '../support/client';
import {
  createTestDatabase,
  dropDatabase,
  dumpDatabase,
} from '../support/database';
import { TEST_ENVIRONMENT } from '../support/environment';
import { eventually } from '../support/eventually';
import { spawnServer } from '../support/processes';
import { handOver, homedKey, shown } from '../support/steps';
import { FORM, operatorOf, PREMISES } from './operator';

const PASSWORD = 'the harbour at low tide';

let databaseUrl, mail, server;

beforeEach(async () => {
  databaseUrl = await createTestDatabase();
  mail = await startMailCatcher();
  server = await spawnServer({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.smtpUrl,
  });
});

afterEach(async () => {
  await server?.stop();
  await mail?.stop();
  await dropDatabase(databaseUrl);
});

const client = (token?) => clientFor({ baseURL: server.baseURL }, token);

async function signedIn(call) {
  const { token, user } = await ok(call);
  return { ...client(token), ...user, token };
}

const signUp = () =>
  signedIn(client().signUp({ email: 'host@example.test', password: PASSWORD }));

const mailedToken = (email) =>
  eventually(
    () =>
      /#token=([\w-]+)/.exec(
        mail.caught.find(({ to }) => to === email).text,
      )[1],
  );

test('an empty database reaches a hand-over, and keeps no plain code or token', async () => {
  const operator = operatorOf({ databaseUrl });
  await ok(client().applyAsPartner(FORM));
  const [{ id }] = await operator.json('applications', 'list');
  const { contactMadeStaff, ...partner } = await operator.json(
    'applications',
    'approve',
    id,
    ...PREMISES,
  );
  expect(contactMadeStaff).toBe(true);

  await ok(client().requestLink({ email: FORM.contactEmail }));
  const link = await mailedToken(FORM.contactEmail);
  const staff = await signedIn(client().redeemLink({ token: link }));
  expect(staff.partner).toEqual(partner);

  const [fobCode, otherFob] = await operator.json('fobs', 'mint', '2');
  const owner = await signUp();
  expect(
    await ok(owner.searchPartners({ lat: 38.71, lng: -9.14 })),
  ).toMatchObject({ partners: [partner] });
  const key = await homedKey(owner, staff, fobCode);
  const deposit = await handOver(owner, staff, key, 'deposit');
  const pickup = await handOver(owner, staff, key, 'pickup', {
    allowReturn: true,
  });
  const back = shown(key, { code: pickup.returnCode });
  expect(
    await outcome(staff.validateCode({ ...back, fobCode: otherFob })),
  ).toBe('fob_mismatch');
  await ok(staff.confirmCode({ ...back, press: 'the return' }));

  const { movements } = await ok(owner.listMovements());
  expect(movements.map(({ type }) => type)).toEqual([
    'return',
    'pickup',
    'deposit',
  ]);
  expect((await ok(staff.listHeldFobs())).fobs).toMatchObject([{ fobCode }]);

  const secrets = [
    owner.token,
    staff.token,
    link,
    await mailedToken(owner.email),
    PASSWORD,
    TEST_ENVIRONMENT.CODE_SECRET,
  ];
  await server.stop();
  const [dump, log] = [await dumpDatabase(databaseUrl), server.log()];
  expect(dump).toContain(fobCode);
  expect(log).toContain('/codes/confirm');
  for (const secret of secrets) expect(dump + log).not.toContain(secret);
  for (const code of [deposit.code, pickup.code, pickup.returnCode]) {
    const inAnyGrouping = new RegExp(
      `${code.slice(0, 4)}.?${code.slice(4)}`,
      'i',
    );
    expect(dump + log + JSON.stringify(mail.caught)).not.toMatch(inAnyGrouping);
  }
});

test('the production server refuses the receipts of development', async () => {
  const owner = await signUp();
  const receipt = writeDevReceipt({
    plan: 'pro',
    id: 'a',
    purchasedAt: new Date(),
  });
  expect(await owner.choosePlan({ plan: 'pro', receipt })).toMatchObject({
    status: 409,
    body: { error: 'bad_receipt', reason: 'Purchases aren’t available' },
  });
  expect(await ok(owner.getPlan())).toMatchObject({ plan: 'free' });
});
