import { useTranslation } from 'react-i18next';

import { isLanguage, type Language } from './languages';

/** Returns the active language, and renders again when it changes. */
export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : 'en';
}
