import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import type { Key } from '../../../core/api/keys';
import { partnerFor } from '../../../core/codes';
import { Text } from '../../components/ui';
import type { Draft } from './draft';

/** What the code will let its holder do, and whether the key has to move first. */
export function Purpose({
  of: key,
  type,
}: {
  of: Key;
  type: Draft['type'];
}): ReactElement {
  const { t } = useTranslation('codes');
  const atPartner = key.state === 'at_partner';
  const waits = type === 'pickup' ? !atPartner : atPartner;
  return (
    <Text variant="small" tone="secondary">
      <Trans
        t={t}
        i18nKey={`form.purpose.${type}`}
        components={{
          label: <Name name={key.label} />,
          partner: <Name name={partnerFor(key)?.name} />,
        }}
      />
      {waits && ` ${t(`form.waits.${type}`)}`}
    </Text>
  );
}

/** Takes its words as a prop, so that Trans never reads them as markup. */
function Name({ name }: { name: string | undefined }): ReactElement {
  return <Text variant="smallStrong">{name}</Text>;
}
