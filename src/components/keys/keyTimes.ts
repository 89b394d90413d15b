import type { Key } from '../../../core/api/keys';
import { partnerFor } from '../../../core/codes';
import {
  atPartner,
  formatAtPartner,
  zoneName,
} from '../../../core/partnerTime';
import { formatDay, onPhone } from '../../lib/phoneTime';

export type KeyPlace = Pick<Key, 'currentPartner' | 'homePartner'>;

/** The zone of a key's codes. A key that never had a partner has no codes. */
export function timeZoneOf(key: KeyPlace): string {
  return partnerFor(key)?.timeZone ?? 'UTC';
}

/** "09:42" today, else "3 Jan": on the phone's clock, like the timeline. */
export function formatSince({ stateSince }: Key, now: Date): string {
  const since = onPhone(stateSince);
  const today = since.hasSame(onPhone(now.toISOString()), 'day');
  return today ? since.toFormat('HH:mm') : formatDay(since);
}

/** In the partner's time, as the recipient was told it, and saying so where the phone's differs. */
export function formatDue(key: Key): string | null {
  if (!key.dueBackAt) return null;
  const timeZone = timeZoneOf(key);
  const due = formatAtPartner(key.dueBackAt, timeZone);
  const sameClock =
    atPartner(key.dueBackAt, timeZone).offset === onPhone(key.dueBackAt).offset;
  return sameClock ? due : `${due}, ${zoneName(timeZone)}`;
}
