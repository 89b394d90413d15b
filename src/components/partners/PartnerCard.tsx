import House from 'lucide-react-native/icons/house';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Partner } from '../../../core/api/partners';
import { space, useTheme } from '../../theme';
import { Badge, Banner, Card, Text } from '../ui';
import { usePartnerWords } from './usePartnerWords';

interface Props {
  partner: Partner;
  selected: boolean;
  /** It is the key's home partner already. */
  home: boolean;
  onSelect: (partnerId: string) => void;
}

export const PartnerCard = memo(function PartnerCard({
  partner: { id, name, address, city, hours, distanceKm, freeSlots },
  selected,
  home,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('partners');
  const { colors } = useTheme();
  const { distance, slots } = usePartnerWords();
  const full = freeSlots === 0;

  return (
    <Card role="radio" selected={selected} onPress={() => onSelect(id)}>
      <View>
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          <Badge label={slots(freeSlots)} tone={full ? 'neutral' : 'accent'} />
        </View>
        <Text variant="small" tone="secondary">
          {address}, {city}
        </Text>
        <Text variant="small" tone="secondary">
          {distanceKm === undefined
            ? hours
            : `${distance(distanceKm)} · ${hours}`}
        </Text>
        {home && (
          <View style={styles.home}>
            <House size={14} color={colors.accent} />
            <Text variant="label" tone="accent">
              {t('home')}
            </Text>
          </View>
        )}
      </View>
      {selected && full && <Banner tone="warning" message={t('fullWarning')} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  name: { flex: 1 },
  home: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: space.xs,
  },
});
