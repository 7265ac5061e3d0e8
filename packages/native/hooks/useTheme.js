import { createContext, useContext } from 'react';
import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { TABLET_WIDTH, THEMES } from '../config/theme';

const ThemeContext = createContext(THEMES.light.phone);

// On web, useColorScheme misses a change that comes between two of its renders.
const useAppearance = create((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set({ colorScheme }));
  return { colorScheme: Appearance.getColorScheme() };
});

/** Follows the system's light or dark, unless `mode` fixes one. */
export const ThemeProvider = ({ mode, children }) => {
  const systemMode = useAppearance().colorScheme === 'dark' ? 'dark' : 'light';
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
