import { z } from 'zod';

import { createChequeNumberField } from '@/features/cheques';
import type { Draft } from '@/features/drafts';
import { createEntryDateField } from '@/features/entries';
import { i18n } from '@/shared/i18n';
import { getCalendarDate, type CalendarDate } from '@/shared/lib/dates';
import { ENTRY_CATEGORIES, PAYMENT_METHODS } from '@/shared/lib/entryCategories';
import {
  createAmountField,
  createTextField,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@/shared/lib/formFields';
import { formatAmountInput, parseApiAmount } from '@/shared/lib/money';

import { CARD_TYPES, hasOwnAmount, isSettlement, type CardType } from './cardTypes';
import { listChoices } from './choices';

/** The `customerId` of a card whose approval creates the customer `customerName`. */
export const NEW_CUSTOMER_ID = 'new';

const REQUIRED = { error: () => i18n.t('validation.required') };

/** `when` runs the rule even if another field is invalid, so that all gaps show together. */
function requireField(name: string) {
  return { ...REQUIRED, path: [name], when: () => true };
}

export function createCardSchema(currency: string, today: CalendarDate, type: CardType | null) {
  return z
    .object({
      customerId: z.string().nullable().pipe(z.string(REQUIRED)),
      customerName: createTextField(MAX_NAME_LENGTH),
      type: z.enum(CARD_TYPES).nullable().pipe(z.enum(CARD_TYPES, REQUIRED)),
      category: z.enum(ENTRY_CATEGORIES).nullable(),
      paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
      amount: hasOwnAmount(type) ? createAmountField(currency) : z.string().transform(() => null),
      chequeId: z.string().nullable(),
      bank: createTextField(MAX_NAME_LENGTH),
      number: createChequeNumberField(),
      dueDate: z.string().nullable(),
      occurredOn: z.string().nullable().pipe(z.string(REQUIRED)).pipe(createEntryDateField(today)),
      note: createTextField(MAX_NOTE_LENGTH),
    })
    .refine(
      (card) => card.customerId !== NEW_CUSTOMER_ID || card.customerName,
      requireField('customerName'),
    )
    .refine((card) => type !== 'cheque' || card.bank, requireField('bank'))
    .refine((card) => type !== 'cheque' || card.number, requireField('number'))
    .refine(
      (card) => (type !== 'cheque' && type !== 'promise') || card.dueDate,
      requireField('dueDate'),
    )
    .refine((card) => !isSettlement(type) || card.chequeId, requireField('chequeId'));
}

type CardSchema = ReturnType<typeof createCardSchema>;
export type CardInput = z.input<CardSchema>;
export type CardOutput = z.output<CardSchema>;

/** The controls of `customerId` and `category` also set `customerName` and `paymentMethod`. */
export type CardFieldName = Exclude<keyof CardInput, 'customerName' | 'paymentMethod'>;

const OPTIONAL_FIELDS: CardFieldName[] = ['category', 'note'];

export function buildCardInput(draft: Draft, timeZone: string): CardInput {
  const { parsed, chequeId, createdAt } = draft;
  const hasDateChoices = listChoices(draft, 'occurred_on').length > 0;
  return {
    ...parsed,
    chequeId,
    customerName: parsed.customerName ?? '',
    amount: parsed.amount === null ? '' : formatAmountInput(parseApiAmount(parsed.amount)),
    bank: parsed.bank ?? '',
    number: parsed.number ?? '',
    occurredOn: parsed.occurredOn ?? (hasDateChoices ? null : getCalendarDate(createdAt, timeZone)),
    note: parsed.note ?? '',
  };
}

export function listCardFields(type: CardInput['type']): CardFieldName[] {
  switch (type) {
    case 'debt':
    case null:
      return ['customerId', 'type', 'amount', 'occurredOn', 'note'];
    case 'payment':
      return ['customerId', 'type', 'category', 'amount', 'occurredOn', 'note'];
    case 'cheque':
      return ['customerId', 'type', 'amount', 'bank', 'number', 'dueDate', 'occurredOn', 'note'];
    case 'cheque_clear':
    case 'cheque_bounce':
      return ['customerId', 'type', 'chequeId', 'occurredOn'];
    case 'promise':
      return ['customerId', 'type', 'dueDate'];
  }
}

export function listInvalidFields(schema: CardSchema, input: CardInput): CardFieldName[] {
  const names = schema.safeParse(input).error?.issues.map(({ path }) => path[0]) ?? [];
  if (names.includes('customerName')) names.push('customerId');
  return listCardFields(input.type).filter((name) => names.includes(name));
}

export function findEmptyRequiredField(input: CardInput): CardFieldName | undefined {
  return listCardFields(input.type).find((name) => !OPTIONAL_FIELDS.includes(name) && !input[name]);
}
