import type { Action } from './api/codes';
import { statusAt, type StoredCodeStatus } from './codes';
import type { CodeWindow } from './window';

/** This many failed attempts within a minute pause a staff account. */
export const STAFF_FAILURES_A_MINUTE = 30;

export type CounterRefusalName =
  | 'code_unknown'
  | 'code_used'
  | 'code_revoked'
  | 'code_expired'
  | 'code_not_yet_valid'
  | 'fob_mismatch'
  | 'key_not_here'
  | 'key_already_held'
  | 'partner_inactive'
  | 'partner_full';

export type Verdict = 'ok' | CounterRefusalName;

export interface JudgedCode extends CodeWindow {
  type: Action;
  status: StoredCodeStatus;
}

export interface JudgedKey {
  fobCode: string;
  currentPartnerId: string | null;
}

/** Someone at a counter, with a fob in the staff's hand. */
export interface Visit {
  scannedFob: string;
  partner: { id: string; active: boolean; capacity: number; held: number };
  now: Date;
}

/**
 * The counter's verdict, for Validate and Confirm alike. `shown` is the code
 * that the visitor's characters match, with its key. The first refusal wins.
 */
export function judge(
  shown: { code: JudgedCode; key: JudgedKey } | null,
  { scannedFob, partner, now }: Visit,
): Verdict {
  if (!shown) return 'code_unknown';
  const { code, key } = shown;

  const status = statusAt(code, now);
  if (status === 'used') return 'code_used';
  if (status === 'revoked') return 'code_revoked';
  if (status === 'expired') return 'code_expired';
  if (status === 'dormant' || now < code.validFrom) return 'code_not_yet_valid';
  if (key.fobCode !== scannedFob) return 'fob_mismatch';

  // A shop that has stopped taking keys still hands out the ones it holds.
  if (code.type === 'pickup') {
    return key.currentPartnerId === partner.id ? 'ok' : 'key_not_here';
  }

  if (key.currentPartnerId !== null) return 'key_already_held';
  if (!partner.active) return 'partner_inactive';
  // A full shop still takes a return: the guest has nowhere else to leave it.
  if (code.type === 'deposit' && partner.held >= partner.capacity) {
    return 'partner_full';
  }
  return 'ok';
}

/** No others count: a visitor with the right code and the right fob is not guessing. */
export const FAILED_ATTEMPTS = ['code_unknown', 'fob_mismatch'] as const;
export type FailedAttempt = (typeof FAILED_ATTEMPTS)[number];

export function isFailedAttempt(outcome: string): outcome is FailedAttempt {
  return FAILED_ATTEMPTS.some((failure) => failure === outcome);
}

/**
 * Whether unknown characters count against this code of the scanned key: only
 * if the code itself would pass here and now. So a guesser can revoke neither
 * next week's codes nor a pickup at another shop.
 */
export function couldBeGuessed(
  target: { code: JudgedCode; key: JudgedKey },
  visit: Visit,
): boolean {
  const verdict = judge(target, visit);
  return (
    verdict === 'ok' ||
    verdict === 'partner_inactive' ||
    verdict === 'partner_full'
  );
}

export function freeSlots(partner: { capacity: number; held: number }): number {
  return Math.max(0, partner.capacity - partner.held);
}
