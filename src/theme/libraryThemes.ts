import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import type { Colors } from './colors';
import { fonts } from './typography';

const only = (fontFamily: string) =>
  ({ fontFamily, fontWeight: 'normal' }) as const;

const materialScale = configureFonts({
  config: { ...only(fonts.medium), letterSpacing: 0 },
});

// The calendar sets its days in `bodySmall`, which at 12 is too slight to tap.
const paperFonts = { ...materialScale, bodySmall: materialScale.bodyMedium };

/** Names every colour, so that none of Material's purple is left to show. */
export function paperTheme(colors: Colors, dark: boolean): MD3Theme {
  return {
    ...(dark ? MD3DarkTheme : MD3LightTheme),
    fonts: paperFonts,
    colors: {
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accent,
      tertiary: colors.brass,
      onTertiary: colors.onBrass,
      tertiaryContainer: colors.warningTint,
      onTertiaryContainer: colors.warning,
      error: colors.danger,
      onError: colors.onDanger,
      errorContainer: colors.dangerTint,
      onErrorContainer: colors.danger,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.well,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.hairline,
      onSurfaceDisabled: colors.outline,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: colors.accentTint,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      shadow: colors.backdrop,
      scrim: colors.backdrop,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export function navigationTheme(
  colors: Colors,
  dark: boolean,
): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: colors.danger,
    },
    fonts: {
      regular: only(fonts.regular),
      medium: only(fonts.medium),
      bold: only(fonts.semiBold),
      heavy: only(fonts.bold),
    },
  };
}
