import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../constants/colors';
import { settings } from '../stores/settings';

const THEMES = {
  light: { colors: PALETTES.light, isDark: false },
  dark: { colors: PALETTES.dark, isDark: true },
};

const ThemeContext = createContext(THEMES.light);

export function AppThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const { theme } = settings.useValue();
  const scheme = theme === 'system' ? systemScheme : theme;
  return <ThemeContext value={THEMES[scheme] ?? THEMES.light}>{children}</ThemeContext>;
}

/** `{ colors, isDark }` */
export const useTheme = () => useContext(ThemeContext);
