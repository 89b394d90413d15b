import { dictionary } from '@zxcvbn-ts/language-common';
import {
  commonPasswordRefusal,
  normalised,
  WRONG_PASSWORDS,
} from '../../core/passwords';
import { enforce } from '../../core/refusals';
import { enforceLimit } from './limits';
import type { Store } from './store';
import { userAt } from './users';

const COMMON = new Set(dictionary['passwords-common']);

/** The password as it is to be stored. */
export function acceptPassword(password: string): string {
  enforce(commonPasswordRefusal(password, COMMON));
  return normalised(password);
}

export function checkPassword(
  store: Store,
  email: string,
  password: string,
): boolean {
  const wrong = store.wrongPasswords.filter((each) => each.email === email);
  enforceLimit(
    store,
    wrong.map(({ at }) => at),
    WRONG_PASSWORDS,
  );

  const right = userAt(store, email)?.password === normalised(password);
  if (!right) store.wrongPasswords.push({ email, at: store.now() });
  return right;
}
