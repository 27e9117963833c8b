import type { FlatNamespace, ParseKeys } from 'i18next';

import { i18n } from '@/shared/i18n/i18n';
import type { Language } from '@/shared/i18n/languages';

export type TranslationKey = Extract<ParseKeys<FlatNamespace[]>, `${string}:${string}`>;

/** Matches text that starts with the translation of `key`, in the singular and with any values. */
export function createTextPattern(language: Language, key: TranslationKey): RegExp {
  const [namespace = '', path = ''] = key.split(':');
  const template: string =
    i18n.getResource(language, namespace, path) ??
    i18n.getResource(language, namespace, `${path}_one`);
  const source = template.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/{{\w+}}/g, '.+');
  // In a right-to-left language, a translation that is interpolated has bidi marks around it.
  return new RegExp(`^[\u200f\u2068]*${source}($|[,،\\s\u2069])`);
}
