export type { Tone } from './colors';
export { radius, size, space } from './metrics';
export { ThemeProvider } from './ThemeProvider';
export { makeStyles, useTheme } from './themes';
export { fonts, typeScale, type TextVariant } from './typography';
export { useReducedMotion } from './useReducedMotion';
export { usePhoneSize } from './usePhoneSize';
