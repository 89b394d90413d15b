import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Movement } from '../../../core/api/movements';
import { space } from '../../theme';
import { IconDisc, Text } from '../ui';
import { Touchable } from '../ui/Touchable';

/** Green while the key comes into a shop, amber when it leaves. */
const LOOKS = {
  deposit: { icon: ArrowDownToLine, tone: 'accent' },
  pickup: { icon: ArrowUpFromLine, tone: 'warning' },
  return: { icon: Undo2, tone: 'accent' },
} as const;

interface Props {
  movement: Movement;
  title: string;
  when: string;
  onPress?: () => void;
}

/** The time shares the title's line, which leaves the shop and the nickname the full width. */
export function MovementRow({
  movement: { type, partnerName, recipientNickname },
  title,
  when,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      <IconDisc {...LOOKS[type]} />
      <View style={styles.fill}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.fill}>
            {title}
          </Text>
          <Text
            variant="small"
            tone="secondary"
            align="right"
            style={styles.when}
          >
            {when}
          </Text>
        </View>
        <Text variant="small" tone="secondary">
          {[partnerName, recipientNickname].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  when: { maxWidth: '55%' },
});
