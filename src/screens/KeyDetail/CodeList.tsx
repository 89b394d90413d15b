import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyDetail } from '../../../core/api/keys';
import { zoneName } from '../../../core/partnerTime';
import { timeZoneOf } from '../../components/keys/keyTimes';
import { Button, SectionHeader, Text } from '../../components/ui';
import { CodeCard } from './CodeCard';

/** Few at first, so that the timeline stays within reach of a key with 100 codes. */
const FIRST_SHOWN = 4;
const MORE_SHOWN = 24;

/** Every locked-out code, since someone may be waiting at a counter; then the active ones, soonest first. */
export function CodeList({
  of: key,
  now,
}: {
  of: KeyDetail;
  now: Date;
}): ReactNode {
  const { t } = useTranslation('codes');
  const [limit, setLimit] = useState(FIRST_SHOWN);

  const lockedOut = key.codes.filter(
    ({ status, canReplace }) => status === 'revoked' && canReplace,
  );
  const active = key.codes
    .filter(({ status }) => status === 'active')
    .sort((a, b) => Date.parse(a.validFrom) - Date.parse(b.validFrom));
  const shown = [...lockedOut, ...active.slice(0, limit)];
  if (shown.length === 0 || key.state === 'archived') return null;

  return (
    <>
      <SectionHeader
        title={t(lockedOut.length > 0 ? 'list.mixedTitle' : 'list.title')}
      >
        <Text variant="small" tone="secondary">
          {zoneName(timeZoneOf(key))}
        </Text>
      </SectionHeader>
      {shown.map((code) => (
        <CodeCard key={code.id} of={key} code={code} now={now} />
      ))}
      {active.length > limit && (
        <Button
          compact
          variant="outline"
          label={t('list.showMore', { left: active.length - limit })}
          onPress={() => setLimit(limit + MORE_SHOWN)}
        />
      )}
    </>
  );
}
