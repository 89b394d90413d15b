import { formatAccessCode } from '../../../core/accessCode';
import type { Code } from '../../../core/api/codes';
import type { Key } from '../../../core/api/keys';
import { partnerFor } from '../../../core/codes';
import { formatAtPartner, zoneName } from '../../../core/partnerTime';
import type { PlainCode } from '../../hooks/usePlainCode';
import { i18n } from '../../translations';
import { timeZoneOf, type KeyPlace } from '../keys/keyTimes';

/**
 * What a recipient is sent. It is never stored, so it names the partner that
 * the key has now. Its parameters leave out the label and the nickname.
 */
export function sharedMessage(
  key: KeyPlace & Pick<Key, 'fobCode'>,
  {
    type,
    validFrom,
    expiresAt,
  }: Pick<Code, 'type' | 'validFrom' | 'expiresAt'>,
  { code, returnCode }: PlainCode,
): string {
  const t = i18n.getFixedT(null, 'codes', 'message');
  const partner = partnerFor(key);
  const timeZone = timeZoneOf(key);
  return [
    t(`code.${type}`, { code: formatAccessCode(code) }),
    partner &&
      t(type === 'pickup' ? 'collect' : 'bring', {
        fobCode: key.fobCode,
        partner: partner.name,
        address: partner.address,
        city: partner.city,
        hours: partner.hours,
      }),
    t('window', {
      from: formatAtPartner(validFrom, timeZone),
      to: formatAtPartner(expiresAt, timeZone),
      zone: zoneName(timeZone),
    }),
    returnCode && t('returnCode', { code: formatAccessCode(returnCode) }),
  ]
    .filter(Boolean)
    .join('\n');
}
