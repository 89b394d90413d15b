import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import type { Key, KeyState } from '../../../core/api/keys';
import type { Tone } from '../../theme';

/** A key's state as its owner thinks of it: one that is late is a case of its own. */
type Standing = KeyState | 'overdue';

export function standingOf({ state, dueBackAt }: Key, now: Date): Standing {
  return dueBackAt && new Date(dueBackAt) <= now ? 'overdue' : state;
}

export const STANDING_LOOKS: Record<
  Standing,
  { icon: LucideIcon; tone: Tone }
> = {
  with_owner: { icon: House, tone: 'neutral' },
  at_partner: { icon: Store, tone: 'accent' },
  with_recipient: { icon: Footprints, tone: 'warning' },
  overdue: { icon: ClockAlert, tone: 'danger' },
  archived: { icon: Archive, tone: 'neutral' },
};
