import { useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';

import { i18n, isRightToLeft, LANGUAGES } from '@/shared/i18n';
import { usePreferences } from '@/shared/preferences';

import { themes, type Theme } from './themes';

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

function getDirection(): 'ltr' | 'rtl' {
  const language = LANGUAGES.find((code) => code === i18n.language);
  return language && isRightToLeft(language) ? 'rtl' : 'ltr';
}

/** Returns the theme for the app's language and the appearance preference. */
export function useTheme(): Theme {
  // Every Text calls this hook, so it avoids the heavier useTranslation.
  const direction = useSyncExternalStore(subscribeToLanguage, getDirection);
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[appearance === 'system' ? systemAppearance : appearance][direction];
}
