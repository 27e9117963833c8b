import { LANGUAGES, type Language } from '../languages';
import { ar } from '../locales/ar';
import { en } from '../locales/en';
import { he } from '../locales/he';

const LOCALES = { en, ar, he };
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLURAL_CATEGORIES = {
  en: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
  he: ['one', 'two', 'other'],
};

function flattenTexts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listExpectedKeys(language: Language) {
  const keys = flattenTexts(en).flatMap(([key]) =>
    PLURAL_CATEGORIES[language].map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  return [...new Set(keys)].sort();
}

/** A plural form may spell its number out, so `count` is left out of the comparison. */
function listPlaceholders(text = '') {
  const placeholders: string[] = text.match(/{{\w+}}/g) ?? [];
  return [...new Set(placeholders)].filter((placeholder) => placeholder !== '{{count}}').sort();
}

describe.each(LANGUAGES)('the %s locale', (language) => {
  const texts = flattenTexts(LOCALES[language]);

  test('has every key, with every plural form of its language', () => {
    expect(texts.map(([key]) => key).sort()).toEqual(listExpectedKeys(language));
  });

  test('has the same placeholders as English', () => {
    const englishTexts = new Map(flattenTexts(en));
    const expected = texts.map(([key]) => [
      key,
      listPlaceholders(englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'))),
    ]);

    expect(texts.map(([key, text]) => [key, listPlaceholders(text)])).toEqual(expected);
  });

  test('writes numbers in Western digits', () => {
    expect(texts.filter(([, text]) => /[٠-٩۰-۹]/.test(text))).toEqual([]);
  });
});
