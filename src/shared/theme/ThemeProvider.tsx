import { createContext, use, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { isRightToLeft, useLanguage } from '@/shared/i18n';
import { usePreferences } from '@/shared/preferences';

import { themes, type Theme } from './themes';

const ThemeContext = createContext<Theme>(themes.light.ltr);

/** Provides the theme for the app's language and the appearance preference. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const direction = isRightToLeft(useLanguage()) ? 'rtl' : 'ltr';
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemAppearance : appearance][direction];

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
