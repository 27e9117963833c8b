import { useSyncExternalStore } from 'react';

import { i18n } from './i18n';
import { isLanguage, type Language } from './languages';

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}

/**
 * Returns the active language, and renders again when it changes. Every Text calls this hook, so
 * it avoids the heavier `useTranslation`.
 */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
