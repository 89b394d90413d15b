import { checkSecrets } from '../../../server/src/codes/checkSecrets';
import { createHasher } from '../../../server/src/codes/hasher';
import { revokeAllCodes } from '../../../server/src/codes/revokeAll';
import { ok, outcome } from '../support/client';
import { useServer } from '../support/server';
import { keyWithOwner } from '../support/stage';
import { handOver, issue, shown } from '../support/steps';
import { inTurn } from './inTurn';
import { operatorOf } from './operator';

const server = useServer();
const operator = operatorOf(server);

const revokeAll = () => revokeAllCodes(server.context.db);
beforeEach(revokeAll);

async function awaitedGuest() {
  const { owner, staff, key } = await keyWithOwner(server);
  const deposit = await handOver(owner, staff, key, 'deposit');
  const pickup = await issue(owner, key, 'pickup', { allowReturn: true });
  const confirm = (code) => outcome(staff.confirmCode(shown(key, { code })));
  return { owner, key, deposit, pickup, confirm };
}

test('revoke-all ends every owner’s live codes, so a new secret can start', async () => {
  const guests = [await awaitedGuest(), await awaitedGuest()];
  const withNewSecret = { ...server.context, hasher: createHasher(['new']) };
  await expect(checkSecrets(withNewSecret)).rejects.toThrow('revoke-all');

  expect(await operator.json('codes', 'revoke-all', '--yes')).toEqual({
    revoked: 2,
  });
  await checkSecrets(withNewSecret);
  for (const { deposit, pickup, confirm } of guests) {
    expect(await confirm(pickup.code)).toBe('code_revoked');
    expect(await confirm(pickup.returnCode)).toBe('code_revoked');
    expect(await confirm(deposit.code)).toBe('code_used');
  }
  expect(await operator.text('codes', 'revoke-all', '--yes')).toContain(
    'Revoked 0 codes',
  );
});

test('an owner can replace what it revoked, once, but not what they revoked', async () => {
  const { owner, key, pickup, confirm } = await awaitedGuest();
  const unwanted = await issue(owner, key, 'pickup');
  await ok(owner.revokeCode({ id: unwanted.id }));
  await revokeAll();

  const replacement = await ok(owner.replaceCode({ id: pickup.id }));
  expect(await confirm(replacement.code)).toBe('ok');
  expect(await confirm(replacement.returnCode)).toBe('ok');
  for (const { id } of [pickup, unwanted]) {
    expect(await outcome(owner.replaceCode({ id }))).toBe('wrong_state');
  }
});

test('a Confirm just behind it is refused', async () => {
  const { owner, pickup, confirm } = await awaitedGuest();
  expect(
    await inTurn(server, owner, revokeAll, () => confirm(pickup.code)),
  ).toEqual([1, 'code_revoked']);
});

test('it catches the return code that a Confirm just ahead of it woke', async () => {
  const { owner, pickup, confirm } = await awaitedGuest();
  expect(
    await inTurn(server, owner, () => confirm(pickup.code), revokeAll),
  ).toEqual(['ok', 1]);
  expect(await confirm(pickup.returnCode)).toBe('code_revoked');

  const replacement = await ok(owner.replaceCode({ id: pickup.returnCodeId }));
  expect(await confirm(replacement.code)).toBe('ok');
});
