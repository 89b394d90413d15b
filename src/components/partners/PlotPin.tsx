import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { PartnerMapProps } from '../../services/map';
import { makeStyles, radius, size, space } from '../../theme';
import { Text } from '../ui';
import { PartnerPin, PIN } from './PartnerPin';
import type { Pin } from './placePins';
import { usePartnerWords } from './usePartnerWords';

interface Props extends Pick<PartnerMapProps, 'selectedId' | 'onSelect'> {
  pin: Pin;
}

/** Where partners share a pin, each further press moves on to the next of them. */
export function PlotPin({
  pin: { tip, places },
  selectedId,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('partners');
  const styles = useStyles();
  const { slots } = usePartnerWords();

  const index = places.findIndex(({ partner }) => partner.id === selectedId);
  const selected = index >= 0;
  const { partner, ...place } = places[index] ?? places[0];
  const { x, y } = index > 0 ? place : tip;
  const next = places[index + 1] ?? places[0];
  const others = places.length - 1;

  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={t(others > 0 ? 'map.sharedPin' : 'map.pin', {
        name: partner.name,
        slots: slots(partner.freeSlots),
        count: others,
      })}
      onPress={() => onSelect(next.partner.id)}
      style={({ pressed }) => [
        styles.target,
        { left: x - size.target / 2, top: y - PIN.height },
        selected && styles.inFront,
        pressed && styles.pressed,
      ]}
    >
      <PartnerPin freeSlots={partner.freeSlots} selected={selected} />
      {others > 0 && (
        <View style={styles.others}>
          <Text
            variant="caption"
            allowFontScaling={false}
            style={styles.othersCount}
          >
            +{others}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { position: 'absolute', width: size.target, alignItems: 'center' },
  inFront: { zIndex: 1 },
  pressed: { opacity: 0.7 },
  others: {
    position: 'absolute',
    top: -6,
    right: -6,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  othersCount: { fontSize: 10, color: colors.page },
}));
