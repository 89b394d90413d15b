/** Every way that Keygreet says no: its HTTP status and its usual words. */
const REFUSALS = {
  invalid: [400, 'The request is not valid'],
  unauthenticated: [401, 'Please sign in again'],
  bad_credentials: [401, 'Wrong e-mail or password'],
  bad_link: [401, 'This link has expired or was already used'],
  key_limit: [402, 'Your plan has no room for this key'],
  transaction_limit: [402, 'Your plan has no transactions left this month'],
  past_due: [402, 'Your plan is past due. Renew it to make new codes'],
  forbidden: [403, 'This account is not allowed to do that'],
  not_found: [404, 'Not found'],

  code_unknown: [409, 'Code not recognised'],
  code_used: [409, 'Code already used'],
  code_revoked: [409, 'Code revoked'],
  code_expired: [409, 'Code expired'],
  code_not_yet_valid: [409, 'Code not valid yet'],
  fob_mismatch: [409, 'Fob does not match code'],
  key_not_here: [409, 'Key is not at this location'],
  key_already_held: [409, 'Key is already at a partner'],
  partner_inactive: [409, 'This location is not taking keys'],
  partner_full: [409, 'This location is full'],

  email_taken: [409, 'An account with this e-mail already exists'],
  fob_unknown: [409, 'This is not a known Keygreet fob. Check its code'],
  fob_linked: [409, 'This fob is already linked to a key'],
  fob_retired: [409, 'This fob has been retired and can’t be used again'],
  no_partner: [409, 'Choose a partner for this key first'],
  wrong_state: [409, 'That is no longer possible'],
  too_many_codes: [409, 'This key has too many active codes'],
  bad_receipt: [409, 'The purchase could not be verified'],
  keys_still_out: [409, 'Some of your keys are still out'],

  too_large: [413, 'The request is too large'],
  rate_limited: [429, 'Too many attempts. Wait a moment and try again'],
  internal: [500, 'Something went wrong on our side'],
  unavailable: [503, 'Keygreet is unavailable. Try again in a moment'],
} as const satisfies Record<string, readonly [status: number, reason: string]>;

export type RefusalName = keyof typeof REFUSALS;

export const REFUSAL_NAMES = Object.keys(REFUSALS) as RefusalName[];

export interface Refusal<Name extends RefusalName = RefusalName> {
  error: Name;
  /** Fit to show to a person. */
  reason: string;
}

export function refusal<Name extends RefusalName>(
  error: Name,
  reason: string = REFUSALS[error][1],
): Refusal<Name> {
  return { error, reason };
}

export function statusOf(error: RefusalName): number {
  return REFUSALS[error][0];
}

/** A refusal that another plan would lift. */
export function isPlanRefusal(error: RefusalName): boolean {
  return statusOf(error) === 402;
}

/** A refusal on its way out to whoever asked. Throwing it undoes the work so far. */
export class Refused extends Error {
  readonly refusal: Refusal;
  readonly retryAfterSeconds: number | undefined;

  constructor(refused: Refusal, retryAfterSeconds?: number) {
    super(refused.reason);
    this.refusal = refused;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function refuse(error: RefusalName, reason?: string): never {
  throw new Refused(refusal(error, reason));
}

/** Throws what a rule returned, unless it returned no refusal. */
export function enforce(outcome: Refusal | null): void {
  if (outcome) throw new Refused(outcome);
}

export function rateLimited(waitMs: number): Refused {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
  return new Refused(
    refusal('rate_limited', `Too many attempts. Try again in ${wait}`),
    seconds,
  );
}
