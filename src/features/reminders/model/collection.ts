import type { Schemas } from '@/shared/api';
import { compareStrings } from '@/shared/lib/compareStrings';
import { getInstant, getMonthStart, type CalendarDate } from '@/shared/lib/dates';
import type { Customer } from '@/shared/outbox/model';

export type UnpaidCheque = Schemas['UnpaidCheque'];

export const COLLECTION_REASONS = ['promised', 'bounced', 'monthly'] as const;

export interface CollectionItem {
  customer: Customer;
  reason: (typeof COLLECTION_REASONS)[number];
  /** The latest bounce is first. */
  unpaidCheques: UnpaidCheque[];
}

export interface Collection {
  /** Each customer is here once, under the first of `COLLECTION_REASONS` that applies. */
  items: CollectionItem[];
  remindedTodayCount: number;
}

export function isDebtor(customer: Customer): boolean {
  return customer.balance > 0 && !customer.archived;
}

function compareByBalance(first: Customer, second: Customer): number {
  return second.balance - first.balance || compareStrings(first.id, second.id);
}

export function listDebtorsWithoutPhone(customers: readonly Customer[]): Customer[] {
  return customers
    .filter((customer) => isDebtor(customer) && customer.phoneE164 === null)
    .sort(compareByBalance);
}

function isRemindedSince({ lastRemindedAt }: Customer, timestamp: number): boolean {
  return lastRemindedAt !== null && Date.parse(lastRemindedAt) >= timestamp;
}

function groupByCustomerId(cheques: readonly UnpaidCheque[]): Map<string, UnpaidCheque[]> {
  const groups = new Map<string, UnpaidCheque[]>();
  for (const cheque of cheques) {
    groups.set(cheque.customerId, [...(groups.get(cheque.customerId) ?? []), cheque]);
  }
  return groups;
}

/** Lists whom to ask today. `customers` has the unsent writes that `serverList` may lack. */
export function buildCollection(
  customers: readonly Customer[],
  serverList: Schemas['ReminderList'] | undefined,
  { today, timeZone }: { today: CalendarDate; timeZone: string },
): Collection {
  const dayStart = getInstant(today, 0, timeZone).getTime();
  const monthStart = getInstant(getMonthStart(today), 0, timeZone).getTime();
  const queuedIds = new Set(serverList?.items.map((item) => item.customerId));
  const chequesByCustomerId = groupByCustomerId(serverList?.unpaidCheques ?? []);

  function findReason(customer: Customer, latestBounce?: UnpaidCheque) {
    const { promisedPaymentDate } = customer;
    const isPromiseDue = promisedPaymentDate !== null && promisedPaymentDate <= today;
    if (isPromiseDue && !isRemindedSince(customer, dayStart)) return 'promised';
    if (latestBounce) {
      // A reminder from before the bounce did not name the cheque.
      const bounceTime = Date.parse(latestBounce.recordedAt);
      if (!isRemindedSince(customer, Math.max(dayStart, bounceTime))) return 'bounced';
    }
    const isQueued = customer.autoRemind && queuedIds.has(customer.id);
    return isQueued && !isRemindedSince(customer, monthStart) ? 'monthly' : null;
  }

  const items = customers.filter(isDebtor).flatMap((customer): CollectionItem[] => {
    const unpaidCheques = chequesByCustomerId.get(customer.id) ?? [];
    const reason = findReason(customer, unpaidCheques[0]);
    return reason ? [{ customer, reason, unpaidCheques }] : [];
  });
  return {
    items: items.sort((first, second) => compareByBalance(first.customer, second.customer)),
    remindedTodayCount: customers.filter((customer) => isRemindedSince(customer, dayStart)).length,
  };
}
