import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { DateTime } from 'luxon';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import type { Movement } from '../../../core/api/movements';
import { MovementRow } from '../../components/movements/MovementRow';
import { useDayName } from '../../components/movements/useDayName';
import {
  Button,
  ListCardItem,
  Note,
  screenContent,
  SectionTitle,
  useRefreshControl,
} from '../../components/ui';
import type { PagedMovements } from '../../hooks/useMovements';
import { formatClock, onPhone } from '../../lib/phoneTime';
import { makeStyles, space } from '../../theme';

interface DaySection {
  key: string;
  start: DateTime;
  data: Movement[];
}

function groupByDay(newestFirst: Movement[]): DaySection[] {
  const days: DaySection[] = [];
  for (const movement of newestFirst) {
    const day = days[days.length - 1];
    if (day && Date.parse(movement.at) >= day.start.toMillis()) {
      day.data.push(movement);
    } else {
      const start = onPhone(movement.at).startOf('day');
      days.push({ key: String(start.toMillis()), start, data: [movement] });
    }
  }
  return days;
}

const HistoryRow = memo(function HistoryRow({
  movement,
  ...place
}: {
  movement: Movement;
  first: boolean;
  last: boolean;
}): ReactElement {
  const { t } = useTranslation('movements');
  const navigation = useNavigation();
  const { type, keyId, keyLabel, at } = movement;
  return (
    <ListCardItem {...place}>
      <MovementRow
        movement={movement}
        title={t(`ofKey.${type}`, { label: keyLabel })}
        when={formatClock(onPhone(at))}
        onPress={() => navigation.navigate('KeyDetail', { keyId })}
      />
    </ListCardItem>
  );
});

interface Props {
  movements: PagedMovements;
  /** Shown while there are no rows, for whatever reason. */
  empty: ReactElement;
}

export function MovementList({ movements, empty }: Props): ReactElement {
  const { data, hasMore, offline, loadMore } = movements;
  const { t } = useTranslation('history');
  const styles = useStyles();
  const dayName = useDayName();
  const days = useMemo(() => groupByDay(data ?? []), [data]);

  const older = offline ? (
    <Note icon={WifiOff}>{t('olderOffline')}</Note>
  ) : (
    <Button
      variant="text"
      label={t('older')}
      busy={movements.loadingMore}
      onPress={loadMore}
    />
  );

  return (
    <SectionList
      sections={days}
      stickySectionHeadersEnabled
      initialNumToRender={20}
      renderSectionHeader={({ section }) => (
        <View style={styles.day}>
          <SectionTitle>{dayName(section.start, 'cccc d LLLL')}</SectionTitle>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <HistoryRow
          movement={item}
          first={index === 0}
          last={index === section.data.length - 1}
        />
      )}
      renderSectionFooter={() => <View style={styles.dayEnd} />}
      ListEmptyComponent={empty}
      ListFooterComponent={hasMore ? older : null}
      onEndReached={loadMore}
      refreshControl={useRefreshControl(
        movements.refresh,
        movements.refreshing,
      )}
      contentContainerStyle={[screenContent, styles.list]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { gap: 0, paddingTop: 0 },
  day: { paddingBottom: space.sm, backgroundColor: colors.page },
  dayEnd: { height: space.md },
}));
