import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyDetail as DetailedKey } from '../../../core/api/keys';
import { KeyLoader } from '../../components/keys/KeyLoader';
import { KeyTimeline } from '../../components/movements/KeyTimeline';
import { OfflineBanner } from '../../components/remote/OfflineBanner';
import {
  ActionSheet,
  Button,
  ConfirmDialog,
  IconButton,
  Screen,
  SectionTitle,
} from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import type { Remote } from '../../hooks/useRemote';
import type { ScreenProps } from '../../lib/screenParams';
import { CodeList } from './CodeList';
import { offersFor } from './offers';
import { useKeyActions } from './useKeyActions';
import { Whereabouts } from './Whereabouts';

export function KeyDetail({ route }: ScreenProps<'KeyDetail'>): ReactElement {
  const { t } = useTranslation('keys');
  const { keyId } = route.params;
  return (
    // A notice can turn this screen to another key: no open question may carry over.
    <KeyLoader key={keyId} keyId={keyId} title={t('detail.title')}>
      {(key, remote) => <LoadedKey of={key} remote={remote} />}
    </KeyLoader>
  );
}

interface Props {
  of: DetailedKey;
  remote: Remote<DetailedKey>;
}

function LoadedKey({ of: key, remote }: Props): ReactElement {
  const { t } = useTranslation('keys');
  const now = useNow();
  const [menuOpen, setMenuOpen] = useState(false);
  const { actions, question } = useKeyActions(key);
  const { next, shortcut, menu } = offersFor(key, now);

  return (
    <Screen
      title={key.label}
      actions={
        menu.length > 0 && (
          <IconButton
            icon={Ellipsis}
            label={t('detail.menu')}
            onPress={() => setMenuOpen(true)}
          />
        )
      }
      banner={<OfflineBanner of={remote} />}
      footer={next && <Button {...actions[next]} />}
      onRefresh={remote.refresh}
      refreshing={remote.refreshing}
    >
      <Whereabouts
        of={key}
        now={now}
        shortcut={shortcut && actions[shortcut]}
      />
      <CodeList of={key} now={now} />
      <SectionTitle>{t('detail.timeline')}</SectionTitle>
      <KeyTimeline keyId={key.id} />

      <ActionSheet
        visible={menuOpen}
        title={key.label}
        actions={menu.map((name) => actions[name])}
        onDismiss={() => setMenuOpen(false)}
      />
      {question && <ConfirmDialog {...question} />}
    </Screen>
  );
}
