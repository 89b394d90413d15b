import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fonts, useTheme } from '../../theme';
import { Text } from '../ui';

export const PIN = { width: 36, height: 44 } as const;

const OUTLINE = 'M18 42.5 10.2 32.3a16.3 16.3 0 1 1 15.6 0Z';

interface Props {
  freeSlots: number;
  selected: boolean;
}

/** Shows a partner's free slots. Its tip is at the bottom centre. */
export function PartnerPin({ freeSlots, selected }: Props): ReactElement {
  const { colors } = useTheme();
  const edge = freeSlots > 0 || selected ? colors.accent : colors.outline;
  return (
    <View style={PIN}>
      <Svg {...PIN}>
        <Path
          d={OUTLINE}
          fill={selected ? colors.accent : colors.card}
          stroke={edge}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Text
        variant="caption"
        align="center"
        allowFontScaling={false}
        style={[styles.count, selected && { color: colors.onAccent }]}
      >
        {freeSlots > 99 ? '99+' : freeSlots}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 10,
    width: PIN.width,
    fontFamily: fonts.bold,
    fontSize: 13,
  },
});
