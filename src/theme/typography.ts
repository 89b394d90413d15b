import type { TextStyle } from 'react-native';

/**
 * PostScript names, which both phones resolve. Each names its own weight: with
 * a `fontWeight` as well, Android falls back to the system's face.
 */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
} as const;

const face = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) => ({ fontFamily, fontSize, lineHeight, letterSpacing }) satisfies TextStyle;

export const typeScale = {
  hero: face(fonts.bold, 34, 40, -0.8),
  display: face(fonts.bold, 28, 34, -0.5),
  title: face(fonts.semiBold, 20, 26, -0.2),
  heading: face(fonts.semiBold, 18, 24),
  body: face(fonts.regular, 16, 22),
  bodyStrong: face(fonts.semiBold, 16, 22),
  small: face(fonts.regular, 14, 20),
  label: face(fonts.medium, 14, 20),
  smallStrong: face(fonts.semiBold, 14, 20),
  caption: face(fonts.semiBold, 12, 16),
  mono: face(fonts.mono, 14, 20),
  monoStrong: face(fonts.monoBold, 18, 24),
  monoLarge: face(fonts.monoBold, 24, 32),
  monoHero: face(fonts.monoBold, 44, 54),
};

export type TextVariant = keyof typeof typeScale;
