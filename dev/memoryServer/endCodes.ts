import { statusAt } from '../../core/codes';
import { expiryNotice } from '../../core/notices';
import { dormantReturnOf } from './find';
import { notify } from './notifications';
import type { Code, Key, Store } from './store';

/** Ends the matching codes for good. One that has run out ends as expired. */
export function revokeCodes(
  store: Store,
  which: (code: Code) => boolean,
): void {
  for (const code of store.codes.filter(which)) {
    const status = statusAt(code, store.now());
    code.status =
      status === 'used' || status === 'expired' ? status : 'revoked';
    code.lockedOut = false;
  }
}

export function revokeWithReturn(store: Store, code: Code): void {
  const dormant = dormantReturnOf(store, code);
  revokeCodes(store, (each) => each === code || each === dormant);
}

/** The dormant return codes of later guests are left alone. */
export function revokeLeftoverReturn(store: Store, key: Key): void {
  revokeCodes(
    store,
    (code) => code.key === key && code.type === 'return' && code.listed,
  );
}

export function expireCodes(store: Store): void {
  for (const code of store.codes) {
    const status = statusAt(code, store.now());
    if (status === code.status) continue;
    code.status = status;
    if (code.listed) notify(store, code, expiryNotice);
  }
}
