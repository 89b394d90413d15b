import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';

export interface InlineActionProps {
  label: string;
  onPress: () => unknown;
  busy?: boolean;
}

/** Takes the room of one line of text: its target reaches into the space around it. */
export function InlineAction({
  label,
  onPress,
  busy,
}: InlineActionProps): ReactElement {
  return (
    <Button
      compact
      variant="text"
      label={label}
      busy={busy}
      onPress={onPress}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: -space.sm, marginVertical: -space.md },
});
