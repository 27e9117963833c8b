export const LANGUAGES = ['en', 'ar', 'he'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, for a reader who cannot read the active one. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  he: 'עברית',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_ENDONYMS[value],
}));

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function isRightToLeft(language: Language): boolean {
  return language !== 'en';
}
