import type { Action } from './api/codes';
import type { Notice } from './api/notifications';
import { MAX_FAILED_ATTEMPTS } from './codes';

export type NoticeText = Pick<Notice, 'event' | 'title' | 'body'>;

/** What a notice may say of a code. Its characters are never among it. */
export interface NoticeSubject {
  keyLabel: string;
  type: Action;
  recipientNickname: string | null;
}

function theCode({ type, recipientNickname }: NoticeSubject): string {
  const holder = recipientNickname ? ` for ${recipientNickname}` : '';
  return `The ${type} code${holder}`;
}

const HAND_OVER_WORDS = {
  deposit: { done: 'deposited', where: 'Left at' },
  pickup: { done: 'picked up', where: 'Collected from' },
  return: { done: 'returned', where: 'Returned to' },
} as const;

export function handOverNotice(
  { keyLabel, type, recipientNickname }: NoticeSubject,
  place: { partnerName: string; codesNeedSharing: boolean },
): NoticeText {
  const { done, where } = HAND_OVER_WORDS[type];
  const by = recipientNickname ? ` by ${recipientNickname}` : '';
  const advice = place.codesNeedSharing
    ? ' Its pickup codes may name another partner, so share them again.'
    : '';
  return {
    event: type,
    title: `${keyLabel} ${done}`,
    body: `${where} ${place.partnerName}${by}.${advice}`,
  };
}

/** Whether messages sent before this arrival may send a guest to the wrong shop. */
export function arrivesSomewhereNew(
  key: { homePartnerId: string | null; lastPartnerId: string | null },
  partnerId: string,
): boolean {
  return [key.homePartnerId, key.lastPartnerId].some(
    (expected) => expected !== null && expected !== partnerId,
  );
}

export function expiryNotice(code: NoticeSubject): NoticeText {
  return code.type === 'return'
    ? {
        event: 'code_expired',
        title: `${code.keyLabel} has not come back`,
        body: `${theCode(code)} expired and the key has not come back. Send a deposit code so that it can be dropped off.`,
      }
    : {
        event: 'code_expired',
        title: `A code for ${code.keyLabel} expired`,
        body: `${theCode(code)} expired without being used.`,
      };
}

export function lockOutNotice(code: NoticeSubject): NoticeText {
  return {
    event: 'failed_attempts',
    title: `A code for ${code.keyLabel} was revoked`,
    body: `${theCode(code)} was revoked after ${MAX_FAILED_ATTEMPTS} failed attempts. Replace it if it is still needed.`,
  };
}
