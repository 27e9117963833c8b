import { removeInvisibleMarks } from './bidi';
import { normalizeDigits } from './digits';

/** Latin accents, Hebrew points, Arabic vowel marks and hamza marks, and the tatweel. */
const DIACRITICS = /[\u0300-\u036f\u0591-\u05c7\u0610-\u061a\u064b-\u065f\u0670]|\u0640/g;
/** Spaces and punctuation: ASCII, typographic, Arabic, and the Hebrew geresh and gershayim. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u02bc\u2010-\u2027،؛؟׳״]/g;
const WORD_BOUNDARY = /[\s\-־/(]+/;
/** The Arabic definite article, in Arabic, Latin and Hebrew letters. Captures the space before it. */
const ARTICLE = /(^|\s)(?:ال|[ae]l[- ]|אל[- ])/gi;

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

function removeArticles(text: string): string {
  return removeInvisibleMarks(text).replace(DIACRITICS, '').replace(ARTICLE, '$1');
}

/** Like `normalizeSearchText`, but without definite articles. */
export function buildBareKey(text: string): string {
  return normalizeSearchText(removeArticles(text));
}

function splitWords(text: string): string[] {
  return text.split(WORD_BOUNDARY).map(normalizeSearchText).filter(Boolean);
}

/** Returns the normalised words of `text`, without their definite articles. */
export function listSearchWords(text: string): string[] {
  return splitWords(removeArticles(text));
}

/**
 * Returns a test for a key from `normalizeSearchText`: does it hold every word of `query`, in any
 * order? An empty query matches every key.
 */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const words = listSearchWords(query);
  return (searchKey) => words.every((word) => searchKey.includes(word));
}

/** Returns the words of `text`, with and without their articles, each after a space. */
export function buildWordKey(text: string): string {
  return ['', ...splitWords(text), ...listSearchWords(text)].join(' ');
}

/**
 * Moves to the front the matches in which each word of `query` starts a word, and otherwise keeps
 * their order. `getWordKey` returns a key from `buildWordKey`.
 */
export function rankMatches<Match>(
  matches: Match[],
  query: string,
  getWordKey: (match: Match) => string,
): Match[] {
  const typedWords = splitWords(query);
  if (typedWords.length === 0) return matches;
  const bareWords = listSearchWords(query);

  function getRank(wordKey: string): number {
    const startsWord = (word: string) => wordKey.includes(` ${word}`);
    if (typedWords.every(startsWord)) return 0;
    return bareWords.every(startsWord) ? 1 : 2;
  }

  return matches
    .map((match) => ({ match, rank: getRank(getWordKey(match)) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ match }) => match);
}
