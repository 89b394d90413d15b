import type { Code } from '../../../core/api/codes';
import { formatAtPartner } from '../../../core/partnerTime';
import { i18n } from '../../translations';

/** "Pickup and return · Weekend guest". For the owner's eyes only. */
export function nameOf({ type, allowReturn, recipientNickname }: Code): string {
  const kind = i18n.t(`codes:kind.${allowReturn ? 'pickupAndReturn' : type}`);
  return recipientNickname ? `${kind} · ${recipientNickname}` : kind;
}

/** "Fri 8 Jan, 15:00 – Sun 10 Jan, 11:00", which wraps only between its two ends. */
export function formatWindow(code: Code, timeZone: string): string {
  return [code.validFrom, code.expiresAt]
    .map((end) => formatAtPartner(end, timeZone).replace(/ /g, '\u00a0'))
    .join('\u00a0– ');
}
