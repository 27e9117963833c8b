export { getDeviceLanguage } from './deviceLanguage';
export { i18n, joinDetails } from './i18n';
export {
  isRightToLeft,
  LANGUAGE_ENDONYMS,
  LANGUAGE_OPTIONS,
  LANGUAGES,
  type Language,
} from './languages';
export { getLanguage, useLanguage } from './useLanguage';
export { useLanguagePreview } from './useLanguagePreview';
