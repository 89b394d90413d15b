import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import type { Remote } from '../../hooks/useRemote';
import { EmptyView, LoadingView } from '../ui';

interface Props {
  of: Remote<unknown>;
}

/** A spinner, or the failure with a retry. Once there is data, it draws nothing. */
export function NotLoaded({
  of: { loading, failure, offline, refresh },
}: Props): ReactNode {
  const { t } = useTranslation();
  const textOf = useFailureText();
  if (!failure) return loading && <LoadingView />;

  return (
    <EmptyView
      icon={offline ? WifiOff : CircleAlert}
      tone={offline ? 'warning' : 'danger'}
      title={t(offline ? 'failed.offlineTitle' : 'failed.title')}
      body={textOf(failure)}
      action={{ label: t('tryAgain'), icon: RotateCw, onPress: refresh }}
    />
  );
}
