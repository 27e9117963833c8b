import { z } from 'zod';

import type { EditsStore } from '@/features/drafts';
import { ENTRY_CATEGORIES, PAYMENT_METHODS } from '@/shared/lib/entryCategories';
import { MAX_NOTE_LENGTH } from '@/shared/lib/formFields';

import { NEW_CUSTOMER_ID, type CardInput } from './cardForm';
import { CARD_TYPES } from './cardTypes';

/** It exceeds every field's limit, so a text that was truncated to it still fails validation. */
const MAX_STORED_TEXT_LENGTH = 2 * MAX_NOTE_LENGTH;

const editedFieldsSchema = z
  .object({
    customerId: z.string().nullable(),
    customerName: z.string(),
    type: z.enum(CARD_TYPES).nullable(),
    category: z.enum(ENTRY_CATEGORIES).nullable(),
    paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
    amount: z.string(),
    chequeId: z.string().nullable(),
    bank: z.string(),
    number: z.string(),
    dueDate: z.iso.date().nullable(),
    occurredOn: z.iso.date().nullable(),
    note: z.string(),
  })
  .partial();

const cardEditsSchema = editedFieldsSchema.extend({
  /** The draft's `customerId` at the time of the edit. It is set together with `customerId`. */
  replacedCustomerId: z.string().nullable().optional(),
});

/** The fields that the owner has changed, as typed. The others follow the server's draft. */
export type CardEdits = z.infer<typeof cardEditsSchema>;

export const CARD_EDITS_STORE: EditsStore<CardEdits | null> = {
  name: 'cardEdits',
  format: { version: 1, schema: cardEditsSchema },
  initialEdits: null,
};

export function buildCardEdits(draftInput: CardInput, input: CardInput): CardEdits {
  const changedNames = editedFieldsSchema
    .keyof()
    .options.filter((name) => input[name] !== draftInput[name]);
  const fields = Object.fromEntries(
    changedNames.map((name) => [name, input[name]?.slice(0, MAX_STORED_TEXT_LENGTH) ?? null]),
  );
  return 'customerId' in fields ? { ...fields, replacedCustomerId: draftInput.customerId } : fields;
}

export function getEditedFields(edits: CardEdits): Partial<CardInput> {
  return editedFieldsSchema.parse(edits);
}

/** Whether another card's approval has since created the customer that `edits` would create. */
export function isCustomerAlreadyCreated(draftInput: CardInput, edits: CardEdits): boolean {
  const createsNamedCustomer =
    edits.customerId === NEW_CUSTOMER_ID && edits.customerName === undefined;
  return (
    createsNamedCustomer && edits.replacedCustomerId === null && draftInput.customerId !== null
  );
}
