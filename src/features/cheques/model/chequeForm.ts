import { z } from 'zod';

import { i18n } from '@/shared/i18n';
import { removeInvisibleMarks } from '@/shared/lib/bidi';
import type { CalendarDate } from '@/shared/lib/dates';
import { normalizeDigits } from '@/shared/lib/digits';
import {
  createAmountField,
  createRequiredTextField,
  createTextField,
  MAX_NAME_LENGTH,
} from '@/shared/lib/formFields';
import { formatAmountInput } from '@/shared/lib/money';
import type { ChequeFields } from '@/shared/outbox/model';

import { MAX_SERIES_LENGTH, MIN_SERIES_LENGTH } from './series';

const MAX_NUMBER_LENGTH = 40;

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

function createChequeSchema(currency: string) {
  return z.object({
    customerId: z.string().min(1, { error: () => i18n.t('cheques:form.errors.customer') }),
    amount: createAmountField(currency),
    bank: visibleText.pipe(createRequiredTextField(MAX_NAME_LENGTH)),
    number: createChequeNumberField().pipe(createRequiredTextField(MAX_NUMBER_LENGTH)),
    dueDate: z.string().min(1, { error: () => i18n.t('cheques:form.errors.dueDate') }),
    alreadyDeducted: z.boolean(),
  });
}

export function createChequeFormSchema(currency: string) {
  const bounds = { min: MIN_SERIES_LENGTH, max: MAX_SERIES_LENGTH };
  return createChequeSchema(currency)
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

export function createSeriesFormSchema(currency: string) {
  const cheque = createChequeSchema(currency).extend({ clientId: z.string() });
  return z.object({ cheques: z.array(cheque) });
}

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
  alreadyDeducted: false,
  isSeries: false,
  chequeCount: '',
};

export function convertToInput(cheque: ChequeFields): ChequeInput {
  const { customerId, amount, bank, number, dueDate, alreadyDeducted } = cheque;
  return { customerId, amount: formatAmountInput(amount), bank, number, dueDate, alreadyDeducted };
}

/** A bounce puts the amount back on the balance, so the second deposit always deducts it. */
export function buildRedeposit(bouncedCheque: ChequeFields, today: CalendarDate): ChequeFields {
  const dueDate = bouncedCheque.dueDate < today ? today : bouncedCheque.dueDate;
  return { ...bouncedCheque, dueDate, alreadyDeducted: false };
}
