import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant="bodyStrong"
              tone={chosen ? 'default' : 'secondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control + 2,
    backgroundColor: colors.well,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  chosen: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
