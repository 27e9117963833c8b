import { z } from 'zod';

import { createEntryDateField } from '@/features/entries';
import { i18n } from '@/shared/i18n';
import { removeInvisibleMarks } from '@/shared/lib/bidi';
import { addMonths, type CalendarDate } from '@/shared/lib/dates';
import { normalizeDigits } from '@/shared/lib/digits';
import {
  createAmountField,
  createRequiredTextField,
  createTextField,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@/shared/lib/formFields';
import { formatAmountInput } from '@/shared/lib/money';
import type { Cheque, ChequeFields } from '@/shared/outbox/model';

import { MAX_SERIES_LENGTH, MIN_SERIES_LENGTH } from './series';

const MAX_NUMBER_LENGTH = 40;
/** A due date further than this from today has a mistyped year. */
const MAX_DUE_YEAR_COUNT = 10;

const visibleText = z.string().overwrite(removeInvisibleMarks);

function parseChequeCount(text: string): number {
  const digits = normalizeDigits(removeInvisibleMarks(text)).trim();
  return /^\d+$/.test(digits) ? Number(digits) : 0;
}

function isSeriesLength(chequeCount: number): boolean {
  return chequeCount >= MIN_SERIES_LENGTH && chequeCount <= MAX_SERIES_LENGTH;
}

/** A cheque number, kept as text with ASCII digits. It may be empty. */
export function createChequeNumberField() {
  return visibleText.overwrite(normalizeDigits).pipe(createTextField(MAX_NUMBER_LENGTH));
}

export function createDueDateField(today: CalendarDate) {
  const minDate = addMonths(today, -12 * MAX_DUE_YEAR_COUNT);
  const maxDate = addMonths(today, 12 * MAX_DUE_YEAR_COUNT);
  return z
    .string()
    .min(1, { error: () => i18n.t('cheques:form.errors.dueDate') })
    .refine((date) => date >= minDate && date <= maxDate, {
      error: () => i18n.t('cheques:form.errors.dueDateRange', { yearCount: MAX_DUE_YEAR_COUNT }),
    });
}

function createChequeSchema(currency: string, today: CalendarDate) {
  return z.object({
    customerId: z.string().min(1, { error: () => i18n.t('cheques:form.errors.customer') }),
    amount: createAmountField(currency),
    bank: visibleText.pipe(createRequiredTextField(MAX_NAME_LENGTH)),
    number: createChequeNumberField().pipe(createRequiredTextField(MAX_NUMBER_LENGTH)),
    dueDate: createDueDateField(today),
    occurredOn: createEntryDateField(today),
    drawerName: visibleText
      .pipe(createTextField(MAX_NAME_LENGTH))
      .transform((name) => name || null),
    note: createTextField(MAX_NOTE_LENGTH),
    alreadyDeducted: z.boolean(),
  });
}

export function createChequeFormSchema(currency: string, today: CalendarDate) {
  const bounds = { min: MIN_SERIES_LENGTH, max: MAX_SERIES_LENGTH };
  return createChequeSchema(currency, today)
    .extend({ isSeries: z.boolean(), chequeCount: z.string().transform(parseChequeCount) })
    .refine(({ isSeries, chequeCount }) => !isSeries || isSeriesLength(chequeCount), {
      path: ['chequeCount'],
      error: () => i18n.t('cheques:form.errors.chequeCount', bounds),
    })
    .refine(({ isSeries, number }) => !isSeries || /\d/.test(number), {
      path: ['number'],
      error: () => i18n.t('cheques:form.errors.seriesNumber'),
    });
}

export function createSeriesFormSchema(currency: string, today: CalendarDate) {
  const cheque = createChequeSchema(currency, today).extend({ clientId: z.string() });
  return z.object({ cheques: z.array(cheque) });
}

export const ENDORSEMENT_SCHEMA = z.object({
  endorseeName: visibleText.pipe(createRequiredTextField(MAX_NAME_LENGTH)),
});

type ChequeInput = z.input<ReturnType<typeof createChequeSchema>>;
export type ChequeFormInput = z.input<ReturnType<typeof createChequeFormSchema>>;
export type ChequeFormOutput = z.output<ReturnType<typeof createChequeFormSchema>>;
export type SeriesFormInput = z.input<ReturnType<typeof createSeriesFormSchema>>;

export const EMPTY_CHEQUE_FORM: ChequeFormInput = {
  customerId: '',
  amount: '',
  bank: '',
  number: '',
  dueDate: '',
  occurredOn: '',
  drawerName: '',
  note: '',
  alreadyDeducted: false,
  isSeries: false,
  chequeCount: '',
};

export function convertToInput(cheque: ChequeFields): ChequeInput {
  return {
    customerId: cheque.customerId,
    amount: formatAmountInput(cheque.amount),
    bank: cheque.bank,
    number: cheque.number,
    dueDate: cheque.dueDate,
    occurredOn: cheque.occurredOn,
    drawerName: cheque.drawerName ?? '',
    note: cheque.note ?? '',
    alreadyDeducted: cheque.alreadyDeducted,
  };
}

/** A bounce puts the amount back on the balance, so the second deposit always deducts it. */
export function buildRedeposit(bouncedCheque: Cheque, today: CalendarDate): ChequeFields {
  const dueDate = bouncedCheque.dueDate < today ? today : bouncedCheque.dueDate;
  return { ...bouncedCheque, dueDate, occurredOn: today, alreadyDeducted: false };
}
