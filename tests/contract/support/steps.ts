import { ok, outcome } from '../../server/support/client';
import { inHours, shown } from '../../server/support/steps';

/** Well-formed, and never issued or minted. */
export const UNKNOWN_CODE = 'ZZZZZZZZ';
export const UNKNOWN_FOB = 'KG-ZZZZ-ZZZZ';

/** One after the other. Resolves to their results. */
export async function repeat(count, step) {
  const results = [];
  for (let index = 0; index < count; index++) results.push(await step(index));
  return results;
}

export const idsOf = (rows) => rows.map(({ id }) => id);

/** The `{ error, reason }` of a call that has to be refused. */
export async function refused(call) {
  const { status, body } = await call;
  expect(status).toBeGreaterThanOrEqual(400);
  return body;
}

/** An `invalid` refusal that names this field and holds these words. */
export const invalid = (field, cause) => ({
  error: 'invalid',
  reason: expect.stringMatching(`^${field}: .*${cause}`),
});

export const isJustNow = (time) =>
  Math.abs(Date.parse(time) - Date.now()) < 60_000;

export const nextWeek = () => ({
  validFrom: inHours(7 * 24),
  expiresAt: inHours(9 * 24),
});

/** A pickup code for 24 hours, unless `terms` say otherwise. It may be refused. */
export const askForCode = (owner, { id }, terms?) =>
  owner.issueCode({ id, type: 'pickup', expiresAt: inHours(24), ...terms });

export const revoke = (owner, { id }) => owner.revokeCode({ id });
export const replace = (owner, { id }) => owner.replaceCode({ id });

/** The return code that came with a pickup code. */
export const returnOf = (pickup) => ({
  id: pickup.returnCodeId,
  code: pickup.returnCode,
});

/** These two resolve to `ok`, or to the name of the refusal. */
export const validate = (staff, key, issued) =>
  outcome(staff.validateCode(shown(key, issued)));
export const confirm = (staff, key, issued) =>
  outcome(staff.confirmCode(shown(key, issued)));

export const showWithWrongFob = (staff, issued) =>
  validate(staff, { fobCode: UNKNOWN_FOB }, issued);

export const lockOut = (staff, issued) =>
  repeat(5, () => showWithWrongFob(staff, issued));

/** Failed attempts that count against the staff account, and against no code. */
export const guessBlindly = (staff, count) =>
  repeat(count, () => showWithWrongFob(staff, { code: UNKNOWN_CODE }));

export const keyNow = (owner, { id }) => ok(owner.getKey({ id }));

/** The code as its key lists it now, if it does. */
export const codeNow = async (owner, key, issued) =>
  (await keyNow(owner, key)).codes.find(({ id }) => id === issued.id);

export const failedAttempts = async (owner, key, issued) =>
  (await codeNow(owner, key, issued)).failedAttempts;

export const keysOf = async (owner, filter?) =>
  (await ok(owner.listKeys(filter))).keys;

export const movementsOf = async (owner, filter?) =>
  (await ok(owner.listMovements(filter))).movements;

export async function noticesOf(owner, event?) {
  const { notifications } = await ok(owner.listNotifications());
  return notifications.filter((notice) => !event || notice.event === event);
}

export const planOf = (owner) => ok(owner.getPlan());

export const fobsAt = async (staff) => (await ok(staff.listHeldFobs())).fobs;

export const freeSlotsAt = async (staff) =>
  (await ok(staff.getAccount())).partner.freeSlots;
