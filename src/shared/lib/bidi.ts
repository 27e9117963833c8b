const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_CHARACTER.test(text);
}

/** Lays `text` out in its own direction, without affecting the text around it. */
export function isolateText(text: string): string {
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** Keeps a leading sign at the left, and groups of digits in order, in a right-to-left layout. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** Sets the direction of a `text` that starts with an isolated value, which gives it none. */
export function markDirection(text: string, isRightToLeft: boolean): string {
  if (!text.startsWith(FIRST_STRONG_ISOLATE)) return text;
  return (isRightToLeft ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK) + text;
}

/** Removes the direction and zero-width marks that come with text pasted from other apps. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}
