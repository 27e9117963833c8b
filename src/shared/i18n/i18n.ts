// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import { createInstance, type PostProcessorModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { hasRightToLeftText, isolateText, markDirection } from '@/shared/lib/bidi';

import { isLanguage, isRightToLeft, LANGUAGES } from './languages';
import { ar } from './locales/ar';
import { en } from './locales/en';
import { he } from './locales/he';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

function isLanguageRightToLeft(language = i18n.language): boolean {
  return isLanguage(language) && isRightToLeft(language);
}

/** Keeps an interpolated name, amount or date from reordering the sentence around it. */
function isolateValue(value: unknown): string {
  if (typeof value !== 'string') {
    return String(value);
  }
  return isLanguageRightToLeft() || hasRightToLeftText(value) ? isolateText(value) : value;
}

/** Joins the parts that are present into one line: `7 Jan · Rami`. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  const line = parts.filter(Boolean).map(isolateValue).join(' · ');
  return markDirection(line, isLanguageRightToLeft());
}

const directionMarker: PostProcessorModule = {
  type: 'postProcessor',
  name: 'directionMarker',
  process: (text, _key, { lng }) => markDirection(text, isLanguageRightToLeft(lng)),
};

void i18n
  .use(initReactI18next)
  .use(directionMarker)
  .init({
    resources: { en, ar, he },
    lng: 'en',
    fallbackLng: 'en',
    supportedLngs: LANGUAGES,
    defaultNS: 'common',
    initAsync: false,
    postProcess: directionMarker.name,
    // `escape` runs on every interpolated value. React Native renders no HTML, so none is escaped.
    interpolation: { escape: isolateValue, useRawValueToEscape: true },
  });
