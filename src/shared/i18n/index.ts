export { getDeviceLanguage } from './deviceLanguage';
export { i18n } from './i18n';
export {
  isRightToLeft,
  LANGUAGE_ENDONYMS,
  LANGUAGE_OPTIONS,
  LANGUAGES,
  type Language,
} from './languages';
export { useLanguage } from './useLanguage';
