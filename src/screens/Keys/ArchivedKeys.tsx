import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Button } from '../../components/ui';
import { useKeys } from '../../hooks/useKeys';

/** The way to the keys that are no longer in use. With none, it draws nothing. */
export function ArchivedKeys({
  onOpen,
}: {
  onOpen: (keyId: string) => void;
}): ReactNode {
  const { t } = useTranslation('keys');
  const { data: keys = [] } = useKeys({ archived: true });
  const [open, setOpen] = useState(false);
  if (keys.length === 0) return null;

  return (
    <>
      <Button
        compact
        variant="text"
        icon={Archive}
        label={t('archivedKeys')}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        title={t('archivedKeys')}
        onDismiss={() => setOpen(false)}
        actions={keys.map(({ id, label, fobCode }) => ({
          id,
          label,
          subtitle: fobCode,
          icon: Archive,
          onPress: () => onOpen(id),
        }))}
      />
    </>
  );
}
