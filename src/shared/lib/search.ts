import { removeInvisibleMarks } from './bidi';
import { normalizeDigits } from './digits';

/** Latin accents, Hebrew points, Arabic vowel marks and hamza marks, and the tatweel. */
const DIACRITICS = /[\u0300-\u036f\u0591-\u05c7\u0610-\u061a\u064b-\u065f\u0670]|\u0640/g;
/** Spaces and punctuation: ASCII, typographic, Arabic, and the Hebrew geresh and gershayim. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u02bc\u2010-\u2027،؛؟׳״]/g;

/** Letters that writers use interchangeably, and Hebrew final forms. */
const LETTER_VARIANTS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ך: 'כ',
  ם: 'מ',
  ן: 'נ',
  ף: 'פ',
  ץ: 'צ',
};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

/** Reduces the spellings of a name to one key. See fixtures/name-examples.json. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(removeInvisibleMarks(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(SEPARATORS, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter] ?? letter);
}

/**
 * Returns a test for a key from `normalizeSearchText`: does it hold every word of `query`, in any
 * order? An empty query matches every key.
 */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const words = query.split(/\s+/).map(normalizeSearchText);
  return (searchKey) => words.every((word) => searchKey.includes(word));
}
