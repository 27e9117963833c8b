import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { removeInvisibleMarks } from '@/shared/lib/bidi';
import {
  createOptionalPhoneField,
  createRequiredTextField,
  createTextField,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@/shared/lib/formFields';

export const renameSchema = z.object({ name: createRequiredTextField(MAX_NAME_LENGTH) });

export const paymentInstructionsSchema = z.object({
  paymentInstructions: createTextField(MAX_NOTE_LENGTH).transform((text) => text || null),
  phoneE164: createOptionalPhoneField(),
});

/** The word of the app's language also counts, since a phone may have no Latin keyboard. */
function isConfirmationWord(text: string): boolean {
  const word = removeInvisibleMarks(text).trim().toUpperCase();
  return word === 'DELETE' || word === i18n.t('settings:deletion.word');
}

export const deletionSchema = z.object({ confirmation: z.string().refine(isConfirmationWord) });
