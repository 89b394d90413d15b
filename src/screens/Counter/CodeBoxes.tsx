import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ALPHABET, CODE_LENGTH } from '../../../core/characters';
import { codeKeyboard } from '../../components/fobs/codeKeyboard';
import { Text } from '../../components/ui';
import { makeStyles, radius, space } from '../../theme';

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);

interface Props {
  label: string;
  characters: string;
  invalid: boolean;
  onType: (typed: string) => void;
  onSubmit: () => void;
}

/**
 * Eight boxes drawn over one real input, so that pasting, Backspace, hardware
 * keyboards and screen readers all work as they do in any field.
 */
export function CodeBoxes({
  label,
  characters,
  invalid,
  onType,
  onSubmit,
}: Props): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const typed = [...characters];
  const current = focused ? Math.min(typed.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <TextInput
        {...codeKeyboard}
        autoFocus
        caretHidden
        aria-label={label}
        aria-invalid={invalid}
        returnKeyType="go"
        submitBehavior="submit"
        value={characters}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
      <View aria-hidden style={styles.boxes}>
        {PLACES.map((place) => {
          const character = typed[place] ?? '';
          const wrong =
            typed.length > CODE_LENGTH || !ALPHABET.includes(character);
          return (
            <View
              key={place}
              style={[
                styles.box,
                place === CODE_LENGTH / 2 && styles.secondGroup,
                place === current && styles.current,
                wrong && styles.wrong,
              ]}
            >
              <Text variant="monoLarge" tone={wrong ? 'danger' : 'default'}>
                {character}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // With text this small, a tap anywhere puts the caret after the last character.
  input: {
    padding: 0,
    fontSize: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
  },
  boxes: {
    flexDirection: 'row',
    gap: space.xs,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  secondGroup: { marginLeft: space.sm },
  current: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
