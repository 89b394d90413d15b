import type { NotifySwitches } from '../../../core/api/notifications';
import type { JudgedCode, JudgedKey, Visit } from '../../../core/verdict';
import type { AccessCode, Key } from '../db/models';

/** The code that the visitor's characters match, and what hangs on it. */
export interface Shown {
  code: JudgedCode &
    Pick<AccessCode, 'id' | 'allowReturn' | 'recipientNickname'>;
  key: JudgedKey &
    Pick<
      Key,
      | 'id'
      | 'ownerId'
      | 'label'
      | 'dueBackAt'
      | 'homePartnerId'
      | 'lastPartnerId'
    >;
  /** Of the period that the owner's usage is counted in. */
  periodEnd: Date;
  notify: NotifySwitches;
}

/** All that a verdict and its consequences depend on, read under lock. */
export interface Scene {
  shown: Shown | null;
  /** For an unknown code: the key on the scanned fob, if there is one. */
  scannedKey: Key | null;
  visit: Visit & { partner: { name: string } };
  pausedUntil: Date | null;
}

/** How much longer the staff account is paused for. Zero if it isn't. */
export function pauseLeftMs({ pausedUntil, visit }: Scene): number {
  return Math.max(0, (pausedUntil?.getTime() ?? 0) - visit.now.getTime());
}
