import { z } from 'zod';

import type { EditsCache } from '@/features/drafts';
import { MAX_NOTE_LENGTH } from '@/shared/lib/formFields';

import { CARD_TYPES, type CardInput } from './cardForm';

/** It exceeds every field's limit, so a text that was truncated to it still fails validation. */
const MAX_STORED_TEXT_LENGTH = 2 * MAX_NOTE_LENGTH;

const cardEditsSchema = z
  .object({
    customerId: z.string().nullable(),
    customerName: z.string(),
    type: z.enum(CARD_TYPES).nullable(),
    amount: z.string(),
    bank: z.string(),
    number: z.string(),
    dueDate: z.iso.date().nullable(),
    occurredOn: z.iso.date(),
    note: z.string(),
  })
  .partial();

/** The fields that the owner has changed, as typed. The others follow the server's draft. */
export type CardEdits = Partial<CardInput>;

export const CARD_EDITS_CACHE: EditsCache<CardEdits | null> = {
  name: 'cardEdits',
  format: { version: 1, schema: cardEditsSchema },
  initialEdits: null,
};

export function buildCardEdits(draftInput: CardInput, input: CardInput): CardEdits {
  const changedNames = cardEditsSchema
    .keyof()
    .options.filter((name) => input[name] !== draftInput[name]);
  return Object.fromEntries(
    changedNames.map((name) => [name, input[name]?.slice(0, MAX_STORED_TEXT_LENGTH) ?? null]),
  );
}
