import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  onPress?: () => unknown;
  selected?: boolean;
  /** A sunken ground, for text that is quoted rather than acted on. */
  well?: boolean;
}

export function Card({
  onPress,
  selected = false,
  well = false,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const look = [
    styles.card,
    well && styles.well,
    selected && styles.selected,
    style,
  ];
  if (!onPress) return <View style={look} {...rest} />;
  return (
    <Touchable
      aria-checked={rest.role === 'radio' ? selected : undefined}
      onPress={onPress}
      style={look}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  well: { backgroundColor: colors.well },
  // The thicker border takes its room from the padding, so nothing shifts.
  selected: {
    borderWidth: 2,
    borderColor: colors.accent,
    padding: space.lg - 1,
  },
}));
