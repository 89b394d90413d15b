import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClockNote } from '../../components/movements/ClockNote';
import { OfflineBanner } from '../../components/remote/OfflineBanner';
import { ChipRow, Screen, screenContent } from '../../components/ui';
import { useMovements } from '../../hooks/useMovements';
import { boundsOf } from '../../lib/period';
import type { TabParams } from '../../lib/screenParams';
import { space } from '../../theme';
import { KeyFilter } from './KeyFilter';
import { MovementList } from './MovementList';
import { NoMovements } from './NoMovements';
import { PeriodFilter } from './PeriodFilter';

/** The filters are the route's params, so a link to one key's history replaces them both. */
export function History({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'History'>): ReactElement {
  const { t } = useTranslation('history');
  const { keyId, period } = route.params ?? {};
  const filter = { keyId, ...(period && boundsOf(period)) };
  const movements = useMovements(filter);

  return (
    <Screen
      title={t('title')}
      banner={<OfflineBanner of={movements} />}
      scroll={false}
    >
      <View style={[screenContent, styles.filters]}>
        <ChipRow>
          <KeyFilter
            keyId={keyId}
            onChange={(chosen) => navigation.setParams({ keyId: chosen })}
          />
          <PeriodFilter
            period={period}
            onChange={(chosen) => navigation.setParams({ period: chosen })}
          />
        </ChipRow>
        {!!movements.data?.length && <ClockNote keyId={keyId} />}
      </View>
      <MovementList
        // Another filter is another list, which starts at its top.
        key={JSON.stringify(filter)}
        movements={movements}
        empty={
          <NoMovements
            movements={movements}
            filtered={!!keyId || !!period}
            onClearFilters={() => navigation.replaceParams({})}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexGrow: 0, paddingBottom: space.md },
});
