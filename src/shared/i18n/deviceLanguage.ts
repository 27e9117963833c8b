import { getLocales } from 'expo-localization';

import { isLanguage, type Language } from './languages';

/** Android before version 15 reports Hebrew by its withdrawn ISO 639 code. */
const LEGACY_HEBREW_CODE = 'iw';

/** Returns the first of the device's preferred languages that the app supports, or English. */
export function getDeviceLanguage(): Language {
  const codes = getLocales().map(({ languageCode }) =>
    languageCode === LEGACY_HEBREW_CODE ? 'he' : languageCode,
  );
  return codes.find(isLanguage) ?? 'en';
}
