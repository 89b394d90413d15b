import type { KeyDetail } from '../../../core/api/keys';
import { issueRefusal } from '../../../core/codes';
import { archiveRefusal, reclaimRefusal } from '../../../core/keys';
import { standingOf } from '../../components/keys/standing';

export type KeyAction =
  | 'choosePartner'
  | 'depositCode'
  | 'accessCode'
  | 'reclaim'
  | 'rename'
  | 'archive';

interface Offers {
  /** The one primary button. */
  next?: KeyAction;
  /** Beside where the key is. */
  shortcut?: KeyAction;
  menu: KeyAction[];
}

/** What can be done with a key as it stands, and where each action goes. */
export function offersFor(key: KeyDetail, now: Date): Offers {
  if (key.state === 'archived') return { menu: [] };

  const active = key.codes.filter(({ status }) => status === 'active');
  const hasPartner = issueRefusal(key, active.length)?.error !== 'no_partner';
  const needsDeposit =
    ['with_owner', 'overdue'].includes(standingOf(key, now)) &&
    !active.some(({ type }) => type === 'deposit');
  const canReclaim = !reclaimRefusal(key.state);

  const menu: KeyAction[] = hasPartner ? ['accessCode', 'depositCode'] : [];
  menu.push('choosePartner');
  if (canReclaim) menu.push('reclaim');
  menu.push('rename');
  if (!archiveRefusal(key.state)) menu.push('archive');

  if (!hasPartner) return { next: 'choosePartner', menu };
  return {
    next: needsDeposit ? 'depositCode' : 'accessCode',
    shortcut: canReclaim ? 'reclaim' : 'choosePartner',
    menu,
  };
}
