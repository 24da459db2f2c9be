import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { getTheme, lightTheme } from '../config/theme';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }) {
  const theme = getTheme(useColorScheme());
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. `defineStyles` runs once per theme. */
export function createStyles(defineStyles) {
  const styleSheetsByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!styleSheetsByTheme.has(theme)) styleSheetsByTheme.set(theme, StyleSheet.create(defineStyles(theme)));
    return styleSheetsByTheme.get(theme);
  };
}
