import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, useTheme, type TextVariant } from '../../theme';

const INKS = {
  default: 'text',
  secondary: 'textSecondary',
  neutral: 'textSecondary',
  accent: 'accent',
  warning: 'warning',
  danger: 'danger',
  onBrass: 'onBrass',
} as const;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: keyof typeof INKS;
  align?: 'center';
}

/** Type this large is legible already, and doubling it would break words. */
const LARGE = 24;

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const face = typeScale[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={face.fontSize >= LARGE ? 1.4 : 2}
      style={[face, { color: colors[INKS[tone]], textAlign: align }, style]}
      {...rest}
    />
  );
}
