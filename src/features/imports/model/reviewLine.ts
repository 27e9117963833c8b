import type { Schemas } from '@/shared/api';
import { parseBalance, type ParsedAmount } from '@/shared/lib/amountParser';
import { removeInvisibleMarks } from '@/shared/lib/bidi';
import { getNameKey } from '@/shared/lib/customerSearch';
import type { CalendarDate } from '@/shared/lib/dates';
import { groupThousands, parseApiAmount, type MinorUnits } from '@/shared/lib/money';
import { normalizeSearchText } from '@/shared/lib/search';
import type { Customer } from '@/shared/outbox/model';

import type { LineEdits } from './reviewEdits';

export type DraftLine = Schemas['Line'];
type ReviewReason = Schemas['ReviewReason'];

export interface ChequeDetails {
  bank: string;
  chequeNumber: string;
  dueDate: CalendarDate | null;
}

/** Lines with these flags would count an amount twice, so "Tick all lines" skips them. */
const DUPLICATE_REASONS: readonly (ReviewReason | null)[] = [
  'cheque_recorded',
  'possible_total',
  'repeated_row',
];

/** A draft's line with the owner's edits, matched against the current ledger. */
export interface ReviewLine {
  id: string;
  source: DraftLine;
  name: string;
  amountText: string;
  amount: MinorUnits | null;
  occurredOn: CalendarDate | null;
  note: string;
  /** Null unless the line is a cheque. */
  cheque: ChequeDetails | null;
  /** Undefined when the import would create the customer. */
  customer: Customer | undefined;
  suggestedCustomers: Customer[];
  /** The customer, or one of the same name, whose balance this line could double. */
  customerWithBalance: Customer | undefined;
  isChecked: boolean;
  /** Why the line is flagged. Null once the owner has checked or unchecked it. */
  reviewReason: ReviewReason | null;
  /** Why the line cannot be imported. */
  error: ParsedAmount['error'] | 'name_required' | 'customer_required' | 'cheque_incomplete';
}

export interface ReviewContext {
  customersById: ReadonlyMap<string, Customer>;
  customersByNameKey: ReadonlyMap<string, Customer[]>;
  currency: string;
  areAllChecked: boolean | undefined;
}

export function groupByNameKey(customers: readonly Customer[]): Map<string, Customer[]> {
  const groups = new Map<string, Customer[]>();
  for (const customer of customers) {
    const nameKey = getNameKey(customer);
    if (nameKey) groups.set(nameKey, [...(groups.get(nameKey) ?? []), customer]);
  }
  return groups;
}

export function buildEmptyLine(id: string): DraftLine {
  return {
    id,
    kind: 'balance',
    name: '',
    amount: null,
    note: null,
    bank: null,
    chequeNumber: null,
    dueDate: null,
    phoneE164: null,
    occurredOn: null,
    checked: true,
    matchedCustomerId: null,
    suggestedCustomerIds: [],
    needsReview: false,
    reviewReason: null,
    reviewText: null,
    importedOn: null,
    box: null,
  };
}

function resolveAmount({ amount }: DraftLine, { amountText }: LineEdits, currency: string) {
  if (amountText === undefined && amount !== null) {
    return { amountText: groupThousands(amount), amount: parseApiAmount(amount), error: null };
  }
  return { amountText: amountText ?? '', ...parseBalance(amountText ?? '', currency) };
}

function resolveCustomer(source: DraftLine, edits: LineEdits, context: ReviewContext) {
  const nameKey = edits.name === undefined ? getNameKey(source) : normalizeSearchText(edits.name);
  const sameNameCustomers = context.customersByNameKey.get(nameKey) ?? [];
  const recognizedId = nameKey === getNameKey(source) ? source.matchedCustomerId : null;
  const uniqueId = sameNameCustomers.length === 1 ? sameNameCustomers[0]?.id : undefined;
  const customerId = edits.customerId === undefined ? (recognizedId ?? uniqueId) : edits.customerId;
  const customer = customerId ? context.customersById.get(customerId) : undefined;
  const suggestedIds = new Set([
    ...sameNameCustomers.map(({ id }) => id),
    source.matchedCustomerId,
    ...source.suggestedCustomerIds,
    customerId,
  ]);

  return {
    customer,
    suggestedCustomers: [...suggestedIds].flatMap(
      (id) => context.customersById.get(id ?? '') ?? [],
    ),
    // A cheque pays an existing balance, so that balance does not suggest a duplicate.
    customerWithBalance: (customer ? [customer] : sameNameCustomers).find(
      ({ balance }) => balance !== 0 && source.kind !== 'cheque',
    ),
    // Several customers have the name, or the matched one has not reached this phone yet.
    needsChoice:
      !customer && edits.customerId !== null && (sameNameCustomers.length > 1 || !!customerId),
  };
}

function resolveCheque(source: DraftLine, edits: LineEdits): ChequeDetails | null {
  if (source.kind !== 'cheque') return null;
  return {
    bank: edits.bank ?? source.bank ?? '',
    chequeNumber: edits.chequeNumber ?? source.chequeNumber ?? '',
    dueDate: edits.dueDate ?? source.dueDate,
  };
}

function isCompleteCheque({ bank, chequeNumber, dueDate }: ChequeDetails, amount: MinorUnits) {
  return Boolean(bank.trim() && chequeNumber.trim() && dueDate) && amount > 0;
}

export function getLineEffect(kind: DraftLine['kind'], amount: MinorUnits) {
  if (kind === 'cheque') return 'cheque';
  if (kind === 'transaction') return amount < 0 ? 'payment' : 'sale';
  return amount < 0 ? 'credit' : 'owed';
}

export function isPossibleDuplicate({ source, customerWithBalance }: ReviewLine): boolean {
  return (
    Boolean(customerWithBalance ?? source.importedOn) ||
    DUPLICATE_REASONS.includes(source.reviewReason)
  );
}

export function resolveLine(
  source: DraftLine,
  context: ReviewContext,
  edits: LineEdits = {},
): ReviewLine {
  const name = edits.name ?? source.name;
  const { error: amountError, ...amountFields } = resolveAmount(source, edits, context.currency);
  const { needsChoice, ...match } = resolveCustomer(source, edits, context);
  // A check does not count if the balance appeared after it, as when a page is imported twice.
  const hasUnconfirmedBalance =
    match.customerWithBalance && match.customerWithBalance.id !== edits.confirmedCustomerId;
  const isUnconfirmedRepeat = source.importedOn !== null && !edits.isRepeatConfirmed;
  const isCheckedByDefault =
    !DUPLICATE_REASONS.includes(source.reviewReason) && (context.areAllChecked ?? source.checked);
  const isChecked =
    !hasUnconfirmedBalance && !isUnconfirmedRepeat && (edits.isChecked ?? isCheckedByDefault);
  const cheque = resolveCheque(source, edits);

  function getReviewReason(): ReviewReason | null {
    if (isChecked || edits.isChecked === false) return null;
    if (needsChoice) return 'similar_name';
    if (source.importedOn) return 'already_imported';
    if (match.customerWithBalance) return 'has_balance';
    return source.needsReview && source.reviewReason !== 'has_balance' ? source.reviewReason : null;
  }

  function getError(): ReviewLine['error'] {
    if (needsChoice) return 'customer_required';
    if (!match.customer && !removeInvisibleMarks(name).trim()) return 'name_required';
    const isIncomplete = cheque && !isCompleteCheque(cheque, amountFields.amount ?? 0);
    return amountError ?? (isIncomplete ? 'cheque_incomplete' : null);
  }

  return {
    id: source.id,
    source,
    name,
    ...amountFields,
    ...match,
    occurredOn: edits.occurredOn ?? source.occurredOn,
    note: edits.note ?? source.note ?? '',
    cheque,
    isChecked,
    reviewReason: getReviewReason(),
    error: getError(),
  };
}

export function buildCheckEdits(line: ReviewLine, isChecked: boolean): LineEdits {
  return {
    isChecked,
    confirmedCustomerId: isChecked ? line.customerWithBalance?.id : undefined,
    isRepeatConfirmed: isChecked && line.source.importedOn !== null,
  };
}
