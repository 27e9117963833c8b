import { useColorScheme } from 'react-native';

import { isRightToLeft, useLanguage } from '@/shared/i18n';
import { usePreferences } from '@/shared/preferences';

import { themes, type Theme } from './themes';

/** Returns the theme for the app's language and the appearance preference. */
export function useTheme(): Theme {
  const direction = isRightToLeft(useLanguage()) ? 'rtl' : 'ltr';
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[appearance === 'system' ? systemAppearance : appearance][direction];
}
