import { extractDigits, normalizeDigits } from '@/shared/lib/digits';

export const CODE_LENGTH = 6;

/** Returns the digits of `text`, or only its code when a whole message was pasted. */
export function extractCodeDigits(text: string): string {
  // A code pasted into a filled cell follows that cell's digit, so the last six digits count.
  return normalizeDigits(text).match(/\d{6}(?!\d)/)?.[0] ?? extractDigits(text);
}
