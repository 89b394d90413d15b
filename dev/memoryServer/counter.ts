import type { HeldFob, Receipt } from '../../core/api/counter';
import { MAX_FAILED_ATTEMPTS } from '../../core/codes';
import { lockOutNotice } from '../../core/notices';
import type { StoredPartner } from '../../core/present';
import { refuse } from '../../core/refusals';
import {
  couldBeGuessed,
  isFailedAttempt,
  judge,
  STAFF_FAILURES_A_MINUTE,
  type JudgedKey,
  type Visit,
} from '../../core/verdict';
import type { Call, Handlers } from './adapter';
import { revokeWithReturn } from './endCodes';
import { enforceLimit } from './limits';
import { recordHandOver } from './movements';
import { notify } from './notifications';
import type { Code, Store, User } from './store';

const shopOf = (staff: User): StoredPartner =>
  staff.partner ?? refuse('forbidden');

function withKey(code: Code): { code: Code; key: JudgedKey } {
  const { fobCode, currentPartner } = code.key;
  return {
    code,
    key: { fobCode, currentPartnerId: currentPartner?.id ?? null },
  };
}

function enforcePause(store: Store, staff: User): void {
  const failures = [...store.presses.values()]
    .filter((press) => press.staff === staff && isFailedAttempt(press.outcome))
    .map((press) => press.at);
  enforceLimit(store, failures, {
    attempts: STAFF_FAILURES_A_MINUTE,
    seconds: 60,
  });
}

function strike(store: Store, code: Code): void {
  code.failedAttempts += 1;
  if (code.failedAttempts < MAX_FAILED_ATTEMPTS) return;
  revokeWithReturn(store, code);
  code.lockedOut = true;
  notify(store, code, lockOutNotice);
}

function countGuess(store: Store, guess: string, visit: Visit): void {
  for (const code of store.codes) {
    if (couldBeGuessed(withKey(code), visit) && !code.guesses.has(guess)) {
      code.guesses.add(guess);
      strike(store, code);
    }
  }
}

function attend(
  store: Store,
  button: 'validate' | 'confirm',
  { session, input, idempotencyKey }: Call<'validateCode' | 'confirmCode'>,
): Receipt {
  const staff = session.user;
  const { fobCode } = input;
  const press = [button, staff.id, fobCode, input.code, idempotencyKey].join();

  const earlier = store.presses.get(press);
  if (earlier && !isFailedAttempt(earlier.outcome)) {
    return { fobCode, action: earlier.outcome, at: earlier.at.toISOString() };
  }
  enforcePause(store, staff);

  const at = store.now();
  const visit = { scannedFob: fobCode, partner: shopOf(staff), now: at };
  const code = store.codes.find((each) => each.characters === input.code);
  const verdict = judge(code ? withKey(code) : null, visit);

  if (verdict !== 'ok') {
    if (earlier && isFailedAttempt(earlier.outcome)) refuse(earlier.outcome);
    if (isFailedAttempt(verdict)) {
      store.presses.set(press, { staff, outcome: verdict, at });
      if (code) strike(store, code);
      else countGuess(store, input.code, visit);
    }
    refuse(verdict);
  }
  if (!code) throw new Error('Only a known code can pass');

  if (button === 'confirm') {
    store.presses.set(press, { staff, outcome: code.type, at });
    recordHandOver(store, code, visit.partner, at);
  }
  return { fobCode, action: code.type, at: at.toISOString() };
}

function heldFobs(store: Store, shop: StoredPartner): HeldFob[] {
  const live = store.keys
    .filter((key) => key.currentPartner === shop)
    .map(({ fobCode, stateSince }) => ({
      fobCode,
      since: stateSince.toISOString(),
      retired: false,
    }));
  const retired = [...store.fobs].flatMap(([fobCode, { left }]) =>
    left?.at === shop
      ? { fobCode, since: left.since.toISOString(), retired: true }
      : [],
  );
  return [...live, ...retired].sort((a, b) => (a.fobCode < b.fobCode ? -1 : 1));
}

export const counterHandlers: Handlers<
  'validateCode' | 'confirmCode' | 'listHeldFobs'
> = {
  validateCode(store, call) {
    const { fobCode, action } = attend(store, 'validate', call);
    return { fobCode, action };
  },
  confirmCode: (store, call) => attend(store, 'confirm', call),
  listHeldFobs(store, { session }) {
    const shop = shopOf(session.user);
    return { capacity: shop.capacity, fobs: heldFobs(store, shop) };
  },
};
