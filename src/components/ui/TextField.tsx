import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, makeStyles, space, typeScale, useTheme } from '../../theme';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: LucideIcon;
  /** Hides what is typed, with a button that reveals it. */
  password?: boolean;
  mono?: boolean;
  /** Offers a button that empties the field. */
  onClear?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon: Icon,
  password = false,
  mono = false,
  onClear,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      focused={focused}
    >
      {Icon && (
        <View style={styles.icon}>
          <Icon size={20} color={colors.text} />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={2}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        // iOS draws its caret in this colour and thins it for a selection; Android doesn't.
        selectionColor={
          Platform.OS === 'ios' ? colors.accent : `${colors.accent}55`
        }
        secureTextEntry={password && !revealed}
        {...(password && { autoCapitalize: 'none', autoCorrect: false })}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          mono && styles.mono,
          input.multiline && styles.lines,
        ]}
      />
      {password && (
        <IconButton
          icon={revealed ? EyeOff : Eye}
          label={t(revealed ? 'field.hidePassword' : 'field.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {onClear && !!input.value && (
        <IconButton icon={X} label={t('field.clear')} onPress={onClear} />
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: space.md,
    // The field's own border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
  },
  mono: { fontFamily: fonts.mono, fontSize: typeScale.monoStrong.fontSize },
  lines: { minHeight: 88, textAlignVertical: 'top' },
}));
