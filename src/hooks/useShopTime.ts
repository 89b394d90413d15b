import { formatAtPartner } from '../../core/partnerTime';
import { useUser } from './useUser';

/** Writes an instant as the clock in the signed-in staff's shop shows it. */
export function useShopTime(): (instant: string) => string {
  const timeZone = useUser().partner?.timeZone ?? 'UTC';
  return (instant) => formatAtPartner(instant, timeZone);
}
