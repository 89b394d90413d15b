import { Platform, type TextInputProps } from 'react-native';

/** Capitals and digits, which the keyboard neither corrects nor remembers. */
export const codeKeyboard = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  keyboardType: Platform.select({
    android: 'visible-password',
    default: 'ascii-capable',
  } as const),
} satisfies TextInputProps;
