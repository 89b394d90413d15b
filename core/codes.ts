import type { Code, CodeStatus } from './api/codes';
import type { KeyState } from './api/keys';
import { archivedRefusal } from './keys';
import { refusal, type Refusal } from './refusals';
import type { CodeWindow } from './window';

export const MAX_FAILED_ATTEMPTS = 5;
const MAX_ACTIVE_CODES = 100;
/** How many used, expired and revoked codes a key lists after its active ones. */
export const ENDED_CODES_LISTED = 20;

/** A return code is `dormant`, and never listed, until its pickup is confirmed. */
export type StoredCodeStatus = CodeStatus | 'dormant';

export interface CodeStanding {
  status: StoredCodeStatus;
  expiresAt: Date;
  /** Failed attempts or the operator revoked it, so the owner may still replace it. */
  lockedOut: boolean;
}

/** What a code promises, whatever its characters. */
export type CodeTerms = CodeWindow &
  Pick<Code, 'type' | 'parentCodeId' | 'allowReturn' | 'recipientNickname'>;

/** A return code shares its pickup code's window and recipient. */
export function returnTerms<Terms extends CodeTerms>(
  pickup: Terms,
  pickupId: string,
): Terms {
  return {
    ...pickup,
    type: 'return',
    parentCodeId: pickupId,
    allowReturn: false,
  };
}

/** A code expires by the clock, whether or not the expiry job has marked it. */
export function statusAt<Status extends StoredCodeStatus>(
  code: { status: Status; expiresAt: Date },
  now: Date,
): Status | 'expired' {
  const live = code.status === 'active' || code.status === 'dormant';
  return live && code.expiresAt <= now ? 'expired' : code.status;
}

/** The partner that a key's codes name: the one that holds it, else its home. */
export function partnerFor<Partner>(key: {
  currentPartner: Partner | null;
  homePartner: Partner | null;
}): Partner | null {
  return key.currentPartner ?? key.homePartner;
}

/** Any state will do: hosts prepare next week's codes while a guest has the key. */
export function issueRefusal(
  key: {
    state: KeyState;
    homePartner: { name: string; active: boolean } | null;
  },
  activeCodes: number,
): Refusal | null {
  return (
    archivedRefusal(key.state) ??
    (key.state === 'at_partner' ? null : homeRefusal(key.homePartner)) ??
    crowdingRefusal(activeCodes)
  );
}

function homeRefusal(
  home: { name: string; active: boolean } | null,
): Refusal | null {
  if (!home) return refusal('no_partner');
  return home.active
    ? null
    : refusal(
        'no_partner',
        `${home.name} is no longer taking keys. Choose another partner`,
      );
}

function crowdingRefusal(activeCodes: number): Refusal | null {
  return activeCodes < MAX_ACTIVE_CODES
    ? null
    : refusal(
        'too_many_codes',
        `A key can have ${MAX_ACTIVE_CODES} active codes. Revoke one first`,
      );
}

/** Revoking twice is fine: the owner has what they asked for. */
export function revokeRefusal(code: CodeStanding, now: Date): Refusal | null {
  switch (statusAt(code, now)) {
    case 'used':
      return refusal('wrong_state', 'This code has already been used');
    case 'expired':
      return refusal('wrong_state', 'This code has already expired');
    default:
      return null;
  }
}

export function canReplace(code: CodeStanding, now: Date): boolean {
  return (code.status === 'active' || code.lockedOut) && now < code.expiresAt;
}

export function replaceRefusal(
  code: CodeStanding,
  activeCodes: number,
  now: Date,
): Refusal | null {
  if (!canReplace(code, now)) {
    return (
      revokeRefusal(code, now) ??
      refusal('wrong_state', 'This code can no longer be replaced')
    );
  }
  return code.lockedOut ? crowdingRefusal(activeCodes) : null;
}
