import { removeInvisibleMarks } from '@/shared/lib/bidi';

// Upper bounds of the tabular glyph advances in the bundled fonts, in em.
const DIGIT_WIDTH = 0.67;
const SEPARATOR_WIDTH = 0.29;
const LETTER_WIDTH = 0.8;
const NARROW_LETTER_WIDTH = 0.55;
const SYMBOL_WIDTH = 1.06;

function getCharacterWidth(character: string): number {
  if (/[\d+−$]/.test(character)) return DIGIT_WIDTH;
  if (/[.,\s]/.test(character)) return SEPARATOR_WIDTH;
  if (/[A-LN-VX-Z]/.test(character)) return LETTER_WIDTH;
  if (/[أإدر]/.test(character)) return NARROW_LETTER_WIDTH;
  return SYMBOL_WIDTH;
}

/** Returns an upper bound of the width of numeric `text`, in points. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widthInEm = [...removeInvisibleMarks(text)].reduce(
    (sum, character) => sum + getCharacterWidth(character),
    0,
  );
  return Math.ceil(widthInEm * fontSize);
}
