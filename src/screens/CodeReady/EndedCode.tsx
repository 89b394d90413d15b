import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeStatus } from '../../../core/api/codes';
import {
  Button,
  EmptyView,
  Screen,
  useAnnouncement,
} from '../../components/ui';

const LOOKS = {
  used: { icon: Check, tone: 'accent' },
  expired: { icon: ClockAlert, tone: 'warning' },
  revoked: { icon: Ban, tone: 'danger' },
  missing: { icon: EyeOff, tone: 'neutral' },
} as const;

interface Props {
  /** Undefined for a code that its key no longer lists. */
  status: CodeStatus | undefined;
  onDone: () => void;
}

/** Why there are no characters to show any more. */
export function EndedCode({ status, onDone }: Props): ReactElement {
  const { t } = useTranslation(['codes', 'common']);
  const end = !status || status === 'active' ? 'missing' : status;
  const title = t(`ended.${end}.title`);
  useAnnouncement(title);
  return (
    <Screen
      title={t('ended.title')}
      footer={<Button label={t('common:done')} onPress={onDone} />}
    >
      <EmptyView {...LOOKS[end]} title={title} body={t(`ended.${end}.body`)} />
    </Screen>
  );
}
