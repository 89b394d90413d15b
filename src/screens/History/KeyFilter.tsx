import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Chip } from '../../components/ui';
import { useKeys } from '../../hooks/useKeys';

interface Props {
  keyId: string | undefined;
  onChange: (keyId: string | undefined) => void;
}

export function KeyFilter({ keyId, onChange }: Props): ReactElement {
  const { t } = useTranslation('history');
  const [open, setOpen] = useState(false);
  const { data: live = [] } = useKeys();
  const { data: archived = [] } = useKeys({ archived: true });

  const keys = [...live, ...archived];
  const choice =
    keys.find(({ id }) => id === keyId)?.label ??
    t(keyId ? 'key.one' : 'key.all');

  return (
    <>
      <Chip
        icon={KeyRound}
        label={choice}
        aria-label={t('key.chip', { choice })}
        selected={!!keyId}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        title={t('key.title')}
        onDismiss={() => setOpen(false)}
        actions={[
          {
            label: t('key.all'),
            selected: !keyId,
            onPress: () => onChange(undefined),
          },
          ...keys.map(({ id, label, fobCode, state }) => ({
            id,
            label,
            subtitle:
              state === 'archived' ? t('key.archived', { fobCode }) : fobCode,
            selected: id === keyId,
            onPress: () => onChange(id),
          })),
        ]}
      />
    </>
  );
}
