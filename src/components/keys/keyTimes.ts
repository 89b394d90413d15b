import type { Key } from '../../../core/api/keys';
import { partnerFor } from '../../../core/codes';
import { formatAtPartner, zoneName } from '../../../core/partnerTime';
import {
  clocksAgree,
  formatClock,
  formatDay,
  onPhone,
} from '../../lib/phoneTime';

export type KeyPlace = Pick<Key, 'currentPartner' | 'homePartner'>;

/** The zone of a key's codes. A key that never had a partner has no codes. */
export function timeZoneOf(key: KeyPlace): string {
  return partnerFor(key)?.timeZone ?? 'UTC';
}

/** "09:42" today, else "3 Jan": on the phone's clock, like the timeline. */
export function formatSince({ stateSince }: Key, now: Date): string {
  const since = onPhone(stateSince);
  const today = since.hasSame(onPhone(now), 'day');
  return today ? formatClock(since) : formatDay(since);
}

/** In the partner's time, as the recipient was told it, and saying so where the phone's differs. */
export function formatDue(key: Key): string | null {
  if (!key.dueBackAt) return null;
  const timeZone = timeZoneOf(key);
  const due = formatAtPartner(key.dueBackAt, timeZone);
  return clocksAgree(key.dueBackAt, timeZone)
    ? due
    : `${due}, ${zoneName(timeZone)}`;
}
