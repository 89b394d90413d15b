import type { Action } from './api/codes';
import type { KeyState } from './api/keys';
import { refusal, type Refusal } from './refusals';

export type FobStatus = 'unlinked' | 'linked' | 'retired';

export function stateAfter(action: Action): KeyState {
  return action === 'pickup' ? 'with_recipient' : 'at_partner';
}

/** A shop or a guest has it. */
export function isOut(state: KeyState): boolean {
  return state === 'at_partner' || state === 'with_recipient';
}

/** `status` is undefined for a fob that the operator never minted. */
export function linkRefusal(status: FobStatus | undefined): Refusal | null {
  switch (status) {
    case 'unlinked':
      return null;
    case 'linked':
      return refusal('fob_linked');
    case 'retired':
      return refusal('fob_retired');
    case undefined:
      return refusal('fob_unknown');
  }
}

export function archivedRefusal(state: KeyState): Refusal | null {
  return state === 'archived'
    ? refusal('wrong_state', 'This key is archived')
    : null;
}

export function archiveRefusal(state: KeyState): Refusal | null {
  return isOut(state)
    ? refusal('wrong_state', 'A key can be archived only while you hold it')
    : archivedRefusal(state);
}

/** "I have this key" is for a key that a recipient collected. */
export function reclaimRefusal(state: KeyState): Refusal | null {
  switch (state) {
    case 'with_owner':
      return refusal('wrong_state', 'This key is already with you');
    case 'at_partner':
      return refusal(
        'wrong_state',
        'This key is at a partner. Collect it with a pickup code first',
      );
    default:
      return archivedRefusal(state);
  }
}

export function homePartnerRefusal(
  partner: { active: boolean } | null | undefined,
): Refusal | null {
  if (!partner) return refusal('not_found', 'No such partner');
  return partner.active ? null : refusal('partner_inactive');
}

/** What stands in the way of deleting an account, until its owner insists. */
export function abandonRefusal(
  keys: { label: string; state: KeyState }[],
): Refusal | null {
  const labels = keys.filter((key) => isOut(key.state)).map((key) => key.label);
  if (labels.length === 0) return null;
  return refusal(
    'keys_still_out',
    `Still out: ${labels.join(', ')}. Once your account is deleted, guests can neither collect nor return ${labels.length === 1 ? 'this key' : 'these keys'}`,
  );
}
