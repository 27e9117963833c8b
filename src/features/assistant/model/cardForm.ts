import { z } from 'zod';

import { createChequeNumberField } from '@/features/cheques';
import type { Draft, DraftApproval } from '@/features/drafts';
import { createEntryDateField } from '@/features/entries';
import { i18n } from '@/shared/i18n';
import { getCalendarDate, type CalendarDate } from '@/shared/lib/dates';
import {
  createAmountField,
  createTextField,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@/shared/lib/formFields';
import { formatAmountInput, formatApiAmount, parseApiAmount } from '@/shared/lib/money';
import { buildCheque } from '@/shared/outbox/model';

export const CARD_TYPES = ['debt', 'payment', 'cheque'] as const;

/** The `customerId` of a card whose approval creates the customer `customerName`. */
export const NEW_CUSTOMER_ID = 'new';

const REQUIRED = { error: () => i18n.t('validation.required') };

/** `when` runs the rule even if another field is invalid, so that all gaps show together. */
function requireField(name: string) {
  return { ...REQUIRED, path: [name], when: () => true };
}

export function createCardSchema(currency: string, today: CalendarDate) {
  return z
    .object({
      customerId: z.string().nullable().pipe(z.string(REQUIRED)),
      customerName: createTextField(MAX_NAME_LENGTH),
      type: z.enum(CARD_TYPES).nullable().pipe(z.enum(CARD_TYPES, REQUIRED)),
      amount: createAmountField(currency),
      bank: createTextField(MAX_NAME_LENGTH),
      number: createChequeNumberField(),
      dueDate: z.string().nullable(),
      occurredOn: createEntryDateField(today),
      note: createTextField(MAX_NOTE_LENGTH),
    })
    .refine(
      (card) => card.customerId !== NEW_CUSTOMER_ID || card.customerName,
      requireField('customerName'),
    )
    .refine((card) => card.type !== 'cheque' || card.bank, requireField('bank'))
    .refine((card) => card.type !== 'cheque' || card.number, requireField('number'))
    .refine((card) => card.type !== 'cheque' || card.dueDate, requireField('dueDate'));
}

type CardSchema = ReturnType<typeof createCardSchema>;
export type CardInput = z.input<CardSchema>;
export type CardOutput = z.output<CardSchema>;

/** The control of `customerId` includes that of `customerName`. */
export type CardFieldName = Exclude<keyof CardInput, 'customerName'>;

export function buildCardInput({ parsed, createdAt }: Draft, timeZone: string): CardInput {
  return {
    ...parsed,
    customerName: parsed.customerName ?? '',
    amount: parsed.amount === null ? '' : formatAmountInput(parseApiAmount(parsed.amount)),
    bank: parsed.bank ?? '',
    number: parsed.number ?? '',
    occurredOn: parsed.occurredOn ?? getCalendarDate(createdAt, timeZone),
    note: parsed.note ?? '',
  };
}

export function listCardFields(type: CardInput['type']): CardFieldName[] {
  const chequeFields = type === 'cheque' ? (['bank', 'number', 'dueDate'] as const) : [];
  return ['customerId', 'type', 'amount', ...chequeFields, 'occurredOn', 'note'];
}

export function listInvalidFields(schema: CardSchema, input: CardInput): CardFieldName[] {
  const names = schema.safeParse(input).error?.issues.map(({ path }) => path[0]) ?? [];
  if (names.includes('customerName')) names.push('customerId');
  return listCardFields(input.type).filter((name) => names.includes(name));
}

export function findEmptyRequiredField(input: CardInput): CardFieldName | undefined {
  return listCardFields(input.type).find((name) => name !== 'note' && !input[name]);
}

export function buildApproval(card: CardOutput): DraftApproval {
  const createCustomer = card.customerId === NEW_CUSTOMER_ID;
  const { type, occurredOn, bank, number, dueDate } = card;
  return {
    createCustomer,
    parsed: {
      customerId: createCustomer ? null : card.customerId,
      customerName: createCustomer ? card.customerName : null,
      type,
      amount: formatApiAmount(card.amount),
      occurredOn,
      note: card.note || null,
      ...(type === 'cheque' && { bank, number, dueDate }),
    },
  };
}

/** Returns the entry that the approval of `card` has recorded under `id`. */
export function buildRecordedEntry(card: CardOutput, id: string) {
  const { customerId, type, amount, bank, number, dueDate, occurredOn } = card;
  const chequeFields = { customerId, amount, bank, number, occurredOn, alreadyDeducted: false };
  const cheque =
    type === 'cheque' && dueDate
      ? buildCheque({ kind: 'createCheque', clientId: id, dueDate, ...chequeFields })
      : null;
  return { id, customerId, amount, cheque, type: type === 'debt' ? type : ('payment' as const) };
}
