import { v5 as createUuid5 } from 'uuid';

import { createChequeNumberField } from '@/features/cheques';
import type { DraftApproval } from '@/features/drafts';
import type { Schemas } from '@/shared/api';
import { parseAmount } from '@/shared/lib/amountParser';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/shared/lib/formFields';
import { formatApiAmount } from '@/shared/lib/money';
import { buildCheque, type Cheque } from '@/shared/outbox/model';

import { getEditedFields, type CardEdits } from './cardEdits';
import { NEW_CUSTOMER_ID, type CardOutput } from './cardForm';
import { isSettlement } from './cardTypes';

export function buildApproval(card: CardOutput): DraftApproval {
  const createCustomer = card.customerId === NEW_CUSTOMER_ID;
  const { type, category, paymentMethod, occurredOn, bank, number, dueDate, chequeId } = card;
  return {
    createCustomer,
    parsed: {
      customerId: createCustomer ? null : card.customerId,
      customerName: createCustomer ? card.customerName : null,
      type,
      category,
      paymentMethod,
      amount: card.amount === null ? null : formatApiAmount(card.amount),
      occurredOn,
      note: card.note || null,
      ...(type === 'cheque' && { bank, number, dueDate }),
      ...(type === 'promise' && { dueDate }),
      ...(isSettlement(type) && { chequeId }),
    },
  };
}

/** An invalid value is sent as null, so that the chat cannot approve the one that it replaces. */
export function buildEditsRequest(edits: CardEdits, currency: string): Schemas['CardEdits'] {
  const { customerName, amount, bank, number, note, ...otherFields } = getEditedFields(edits);
  const request: Schemas['CardEdits'] = otherFields;
  if (request.customerId === NEW_CUSTOMER_ID) request.customerId = null;
  if (customerName !== undefined) request.customerName = trimText(customerName, MAX_NAME_LENGTH);
  if (bank !== undefined) request.bank = trimText(bank, MAX_NAME_LENGTH);
  if (note !== undefined) request.note = trimText(note, MAX_NOTE_LENGTH);
  if (number !== undefined)
    request.number = createChequeNumberField().safeParse(number).data || null;
  if (amount !== undefined) {
    const minorUnits = parseAmount(amount, currency).amount;
    request.amount = minorUnits === null ? null : formatApiAmount(minorUnits);
  }
  return request;
}

function trimText(text: string, maxLength: number): string | null {
  return text.trim().slice(0, maxLength) || null;
}

/** Returns the entry that the approval of `card` has recorded under `id`, if it records one. */
export function buildRecordedEntry(
  card: CardOutput,
  id: string,
  settledCheque: Cheque | undefined,
) {
  const { type, amount, bank, number, dueDate, occurredOn } = card;
  // The server derives the id of a customer that an approval creates.
  const customerId =
    card.customerId === NEW_CUSTOMER_ID ? createUuid5('customer', id) : card.customerId;
  if (type === 'cheque_bounce' && settledCheque) {
    const cheque: Cheque = {
      ...settledCheque,
      status: 'bounced',
      settledOn: occurredOn,
      bounceEntryId: id,
    };
    return { id, customerId, amount: cheque.amount, cheque, type };
  }
  if (amount === null) return null;

  const chequeFields = { customerId, amount, bank, number, occurredOn, alreadyDeducted: false };
  const cheque =
    type === 'cheque' && dueDate
      ? buildCheque({ kind: 'createCheque', clientId: id, dueDate, ...chequeFields })
      : null;
  return { id, customerId, amount, cheque, type: type === 'debt' ? type : ('payment' as const) };
}
