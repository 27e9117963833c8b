import { LANGUAGE_ENDONYMS, LANGUAGES } from '@/shared/i18n';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_ENDONYMS[value],
}));
