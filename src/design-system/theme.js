import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './tokens/colors';

export const THEMES = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet that `buildStyles(colors)` describes, built once per theme. */
export function createStyles(buildStyles) {
  const stylesByScheme = {};
  return function useStyles() {
    const { colorScheme, colors } = useTheme();
    stylesByScheme[colorScheme] ??= StyleSheet.create(buildStyles(colors));
    return stylesByScheme[colorScheme];
  };
}
