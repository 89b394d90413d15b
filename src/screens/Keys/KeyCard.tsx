import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Key } from '../../../core/api/keys';
import { FobLine } from '../../components/keys/FobLine';
import { formatDue, formatSince } from '../../components/keys/keyTimes';
import { STANDING_LOOKS, standingOf } from '../../components/keys/standing';
import { Badge, Card, Divider, Text } from '../../components/ui';
import { makeStyles, space, usePhoneSize, useTheme } from '../../theme';

interface Props {
  of: Key;
  now: Date;
  onPress: () => void;
}

export function KeyCard({ of: key, now, onPress }: Props): ReactElement {
  const { t } = useTranslation('keys');
  const styles = useStyles();
  const { narrow } = usePhoneSize();
  const standing = standingOf(key, now);
  const overdue = standing === 'overdue';
  const tone = overdue ? 'danger' : 'neutral';
  const { ink } = useTheme().tones[tone];

  return (
    <Card onPress={onPress} style={overdue && styles.overdue}>
      <View style={styles.head}>
        <View style={narrow ? styles.names : styles.namesBeside}>
          <Text variant="title">{key.label}</Text>
          <FobLine of={key} />
        </View>
        <Badge
          {...STANDING_LOOKS[standing]}
          label={t(`standing.${standing}`)}
        />
      </View>
      <Divider />
      <View style={styles.foot}>
        <MapPin size={16} color={ink} />
        <Text
          variant={overdue ? 'label' : 'small'}
          tone={tone}
          style={styles.place}
        >
          {placeOf(key, now, t)}
        </Text>
        <ChevronRight size={18} color={ink} />
      </View>
    </Card>
  );
}

function placeOf(key: Key, now: Date, t: TFunction<'keys'>): string {
  const { state, currentPartner, homePartner } = key;
  const since = formatSince(key, now);
  const due = formatDue(key);
  if (currentPartner)
    return t('card.held', { partner: currentPartner.name, since });
  if (due) {
    const late = standingOf(key, now) === 'overdue';
    return t(late ? 'card.overdue' : 'card.due', { due });
  }
  if (state === 'with_recipient') return t('card.out', { since });
  return homePartner?.active
    ? t('card.ready', { partner: homePartner.name })
    : t('card.needsPartner');
}

const useStyles = makeStyles(({ colors }) => ({
  overdue: { borderColor: colors.danger },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  // A long label pushes the badge below it, unless there is room to wrap beside it.
  names: { flexShrink: 1 },
  namesBeside: { flexGrow: 1, flexBasis: '56%' },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  place: { flex: 1 },
}));
