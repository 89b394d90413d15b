import { refusal, type Refusal } from './refusals';

/** How many wrong passwords one address is allowed, and within how long. */
export const WRONG_PASSWORDS = { attempts: 10, seconds: 15 * 60 };

export const WRONG_CURRENT_PASSWORD = refusal(
  'invalid',
  'currentPassword: This is not your current password',
);

export const IDENTITY_UNPROVEN = refusal(
  'invalid',
  'currentPassword: Enter your current password, or sign in by link first',
);

/** Keyboards differ in how they compose the same letters. */
export function normalised(password: string): string {
  return password.normalize('NFKC');
}

/** Refuses what is on the list, or only one entry or a few characters over and over. */
export function commonPasswordRefusal(
  password: string,
  common: ReadonlySet<string>,
): Refusal | null {
  const whole = normalised(password).toLowerCase();
  const repeated = /^(.+?)\1+$/s.exec(whole)?.[1] ?? whole;
  return common.has(whole) || common.has(repeated) || repeated.length <= 4
    ? refusal(
        'invalid',
        'password: This password is too common. Choose another',
      )
    : null;
}
