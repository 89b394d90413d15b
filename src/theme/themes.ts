import type { Theme as NavigationTheme } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { MD3Theme } from 'react-native-paper';
import {
  darkColors,
  lightColors,
  tonesOf,
  type Colors,
  type Tones,
} from './colors';
import { navigationTheme, paperTheme } from './libraryThemes';

interface Theme {
  dark: boolean;
  colors: Colors;
  tones: Tones;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

const themeOf = (colors: Colors, dark: boolean): Theme => ({
  dark,
  colors,
  tones: tonesOf(colors),
  paper: paperTheme(colors, dark),
  navigation: navigationTheme(colors, dark),
});

export const lightTheme = themeOf(lightColors, false);
export const darkTheme = themeOf(darkColors, true);

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a sheet once for each scheme, and returns the hook that picks one. */
export function makeStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (theme: Theme) => Sheet,
): () => Sheet {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
