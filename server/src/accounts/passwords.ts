import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import {
  commonPasswordRefusal,
  normalised,
  WRONG_PASSWORDS,
} from '../../../core/passwords';
import { enforce } from '../../../core/refusals';
import type { Context } from '../context';
import { createRateLimit } from '../http/rateLimit';

const COMMON = new Set(dictionary['passwords-common']);

/** Argon2id, at the library's defaults: 19 MiB and two passes. */
export async function hashNewPassword(password: string): Promise<string> {
  enforce(commonPasswordRefusal(password, COMMON));
  return hash(normalised(password));
}

export type PasswordCheck = (
  account: { email: string; passwordHash: string | null },
  password: string,
) => Promise<boolean>;

/**
 * Allows ten wrong passwords an address in 15 minutes. An attempt is counted
 * before it is checked, so that a burst of guesses can't outrun the count.
 */
export function createPasswordCheck(context: Context): PasswordCheck {
  const limit = createRateLimit(context, {
    name: 'password',
    ...WRONG_PASSWORDS,
  });
  // An address with no password takes as long to refuse as any other.
  const decoy = hash(randomUUID());

  return oneAtATime(async ({ email, passwordHash }, password) => {
    await limit.spend(email);
    const right = await verify(
      passwordHash ?? (await decoy),
      normalised(password),
    );
    if (right) await limit.refund(email);
    return right;
  });
}

/** Checks of one address take turns, or right passwords under way would fill its count. */
function oneAtATime(check: PasswordCheck): PasswordCheck {
  const lastInLine = new Map<string, Promise<boolean>>();
  return (account, password) => {
    const { email } = account;
    const run = (): Promise<boolean> => check(account, password);
    const turn = lastInLine.get(email)?.then(run, run) ?? run();
    lastInLine.set(email, turn);
    return turn.finally(() => {
      if (lastInLine.get(email) === turn) lastInLine.delete(email);
    });
  };
}
