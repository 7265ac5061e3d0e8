import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { TABLET_WIDTH, THEMES } from '../config/theme';

const ThemeContext = createContext(THEMES.light.phone);

/** Follows the system's light or dark, unless `mode` fixes one. */
export const ThemeProvider = ({ mode, children }) => {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, height } = useWindowDimensions();
  const size = Math.min(width, height) >= TABLET_WIDTH ? 'tablet' : 'phone';
  return (
    <ThemeContext value={THEMES[mode ?? systemMode][size]}>
      {children}
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook that gives a style sheet, built once for each theme. */
export const themedStyles = (stylesFor) => {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(stylesFor(theme)));
    }
    return sheets.get(theme);
  };
};
