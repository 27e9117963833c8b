import { findLimitViolation } from '@/features/entries';
import { getBalanceChange } from '@/shared/lib/entryCategories';
import {
  getCustomerId,
  getRecordIds,
  type Customer,
  type LedgerView,
  type RefusedWrite,
} from '@/shared/outbox/model';

import type { RefusedGroup } from './refusedGroups';

export interface RefusalContext extends Pick<LedgerView, 'customersById' | 'pendingCheques'> {
  isOwner: boolean;
}

/** The server already has the effect of a write refused with one of these codes. */
const APPLIED_CODES = ['already_undone', 'client_id_reused'];

function findCustomer(write: RefusedWrite, context: RefusalContext): Customer | undefined {
  return context.customersById.get(getCustomerId(write) ?? '');
}

/** Returns how a refused debt exceeds its customer's hard limit now, or null if it does not. */
export function findBlockingLimit(write: RefusedWrite, context: RefusalContext) {
  const customer = findCustomer(write, context);
  const isEntry = write.kind === 'createEntry' || write.kind === 'correctEntry';
  if (write.refusal.code !== 'limit_reached' || !isEntry || !customer) {
    return null;
  }
  const replacedChange =
    'entry' in write && write.entry.customerId === customer.id ? getBalanceChange(write.entry) : 0;
  const violation = findLimitViolation(customer, write.amount - replacedChange);
  return violation?.mode === 'block' ? violation : null;
}

/** Whether the same request could succeed now. With an unknown code it could. */
export function canRetry({ write }: RefusedGroup, context: RefusalContext): boolean {
  switch (write.refusal.code) {
    case 'limit_reached':
      return findBlockingLimit(write, context) === null;
    case 'owner_required':
      return context.isOwner;
    case 'cheque_not_pending':
      return context.pendingCheques.some(({ id }) => getRecordIds(write).includes(id));
    // After a database restore, another phone can send the missing record again.
    case 'not_found':
      return findCustomer(write, context) !== undefined;
    case 'cheque_not_bounced':
    case 'cheque_replaced':
    case 'validation_failed':
      return false;
    default:
      return !APPLIED_CODES.includes(write.refusal.code);
  }
}

export function canCorrect({ write, dependents }: RefusedGroup): boolean {
  if ([...APPLIED_CODES, 'not_found'].includes(write.refusal.code)) return false;
  if (write.kind === 'createCustomer') return true;
  if (write.kind === 'updateCustomer') return write.changes.archived === undefined;
  // An undo or a bounce carries the amount, which a correction would make wrong.
  return (
    ['createEntry', 'correctEntry', 'createCheque'].includes(write.kind) && dependents.length === 0
  );
}
