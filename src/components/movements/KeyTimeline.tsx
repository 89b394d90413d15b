import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { useMovements } from '../../hooks/useMovements';
import { formatClock, onPhone } from '../../lib/phoneTime';
import { Banner, ListCard, LoadingView, Row } from '../ui';
import { ClockNote } from './ClockNote';
import { MovementRow } from './MovementRow';
import { useDayName } from './useDayName';

const LATEST = 5;

/** A key's latest movements, with a way to the rest. */
export function KeyTimeline({ keyId }: { keyId: string }): ReactElement {
  const { t } = useTranslation(['movements', 'common']);
  const navigation = useNavigation();
  const textOf = useFailureText();
  const dayName = useDayName();
  const { data, failure, offline, hasMore, refresh } = useMovements({ keyId });

  if (failure) {
    return (
      <Banner
        tone={offline ? 'neutral' : 'danger'}
        icon={offline ? WifiOff : undefined}
        message={textOf(failure)}
        action={{ label: t('common:tryAgain'), onPress: refresh }}
      />
    );
  }
  if (!data) {
    return (
      <ListCard>
        <LoadingView label={t('timeline.loading')} />
      </ListCard>
    );
  }

  return (
    <>
      <ListCard>
        {data.length === 0 && (
          <Row
            icon={History}
            title={t('timeline.empty')}
            subtitle={t('timeline.emptyBody')}
          />
        )}
        {data.slice(0, LATEST).map((movement) => {
          const at = onPhone(movement.at);
          return (
            <MovementRow
              key={movement.id}
              movement={movement}
              title={t(`type.${movement.type}`)}
              when={t('dayAndTime', {
                day: dayName(at),
                time: formatClock(at),
              })}
            />
          );
        })}
        {(hasMore || data.length > LATEST) && (
          <Row
            title={t('timeline.more')}
            titleVariant="smallStrong"
            onPress={() =>
              navigation.navigate(
                'OwnerTabs',
                { screen: 'History', params: { keyId } },
                { pop: true },
              )
            }
          />
        )}
      </ListCard>
      {data.length > 0 && <ClockNote keyId={keyId} />}
    </>
  );
}
