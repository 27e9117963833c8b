import { z } from 'zod';

import { removeInvisibleMarks } from './bidi';
import { normalizeDigits } from './digits';

const MAX_EMAIL_LENGTH = 254;
const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

/** Returns a typed email address in lowercase, or `null` if it cannot be one. */
export function parseEmail(text: string): string | null {
  const address = normalizeDigits(removeInvisibleMarks(text)).trim().toLowerCase();
  return emailSchema.safeParse(address).data ?? null;
}
