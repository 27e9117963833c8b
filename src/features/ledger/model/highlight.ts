import { normalizeDigits } from '@/shared/lib/digits';

/** Splits `text` around the first occurrence of `query`, ignoring case, spaces and punctuation. */
export function splitAtMatch(
  text: string,
  query: string,
): [before: string, match: string, after: string] {
  const characters = normalizeDigits(query).match(/[\p{L}\p{N}]/gu) ?? [];
  const match = new RegExp(characters.join('[\\s.,/-]*'), 'i').exec(normalizeDigits(text));
  if (!match) return [text, '', ''];
  const endIndex = match.index + match[0].length;
  return [text.slice(0, match.index), text.slice(match.index, endIndex), text.slice(endIndex)];
}
