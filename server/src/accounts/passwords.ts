import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { Sequelize } from 'sequelize';
import {
  commonPasswordRefusal,
  normalised,
  WRONG_PASSWORDS,
} from '../../../core/passwords';
import { enforce } from '../../../core/refusals';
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
export function createPasswordCheck(db: Sequelize): PasswordCheck {
  const limit = createRateLimit(db, { name: 'password', ...WRONG_PASSWORDS });
  // An address with no password takes as long to refuse as any other.
  const decoy = hash(randomUUID());

  return async ({ email, passwordHash }, password) => {
    await limit.spend(email);
    const right = await verify(
      passwordHash ?? (await decoy),
      normalised(password),
    );
    if (right) await limit.refund(email);
    return right;
  };
}
