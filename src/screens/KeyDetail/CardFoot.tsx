import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineAction, type InlineActionProps } from '../../components/ui';
import { space } from '../../theme';

/** A card's last line, with an action at its far end, or below where the two don't fit. */
export function CardFoot({
  action,
  children,
}: PropsWithChildren<{ action?: InlineActionProps }>): ReactElement {
  return (
    <View style={styles.foot}>
      {children}
      {action && <InlineAction {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
});
