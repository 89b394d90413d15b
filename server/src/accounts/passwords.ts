import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { Sequelize } from 'sequelize';
import { refuse } from '../../../core/refusals';
import { createRateLimit } from '../http/rateLimit';

const COMMON = new Set(dictionary['passwords-common']);

// Keyboards differ in how they compose the same letters.
const normalised = (password: string): string => password.normalize('NFKC');

/** On the list, or only one of its entries or a few characters over and over. */
function isCommon(password: string): boolean {
  const whole = normalised(password).toLowerCase();
  const repeated = /^(.+?)\1+$/s.exec(whole)?.[1] ?? whole;
  return COMMON.has(whole) || COMMON.has(repeated) || repeated.length <= 4;
}

/** Argon2id, at the library's defaults: 19 MiB and two passes. */
export async function hashNewPassword(password: string): Promise<string> {
  if (isCommon(password)) {
    refuse('invalid', 'password: This password is too common. Choose another');
  }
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
  const limit = createRateLimit(db, {
    name: 'password',
    attempts: 10,
    seconds: 15 * 60,
  });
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
