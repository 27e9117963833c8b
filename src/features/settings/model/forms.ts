import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { removeInvisibleMarks } from '@/shared/lib/bidi';
import { createRequiredTextField, MAX_NAME_LENGTH } from '@/shared/lib/formFields';

export const renameSchema = z.object({ name: createRequiredTextField(MAX_NAME_LENGTH) });

/** The word of the app's language also counts, since a phone may have no Latin keyboard. */
function isConfirmationWord(text: string): boolean {
  const word = removeInvisibleMarks(text).trim().toUpperCase();
  return word === 'DELETE' || word === i18n.t('settings:deletion.word');
}

export const deletionSchema = z.object({ confirmation: z.string().refine(isConfirmationWord) });
