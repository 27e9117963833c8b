import type { EntryWithCheque } from '@/features/entries';
import type { Schemas } from '@/shared/api';
import { i18n, joinDetails, type Language } from '@/shared/i18n';
import { formatBounceReason } from '@/shared/lib/bounceReasons';
import { CATEGORY_APPEARANCES } from '@/shared/lib/categoryAppearances';
import { formatDate, getCalendarDate } from '@/shared/lib/dates';
import { DEFAULT_CATEGORIES, getCategoryName } from '@/shared/lib/entryCategories';
import { formatMoney, parseApiAmount } from '@/shared/lib/money';
import {
  describeWrite,
  getCustomerId,
  parseCheque,
  parseEntry,
  type OutboxWrite,
} from '@/shared/outbox/model';

import { ACTION_APPEARANCES } from './actionAppearances';
import type { Activity, ActivityAction } from './activity';
import { describeChanges } from './describeChanges';

type ActivityItem = Schemas['ActivityItem'];

interface DescriptionContext {
  currency: string;
  timezone: string;
  language: Language;
  /** The phone's entries, which unlike a cached row's have the pending writes applied. */
  entriesById: ReadonlyMap<string, EntryWithCheque>;
}

const ENTRY_CREATING_ACTIONS = new Set<ActivityAction>([
  'debt_recorded',
  'payment_recorded',
  'entry_corrected',
  'cheque_recorded',
  'cheque_corrected',
  'cheque_bounced',
]);

/** An entry's action is named after its category, so that a return does not read as a payment. */
function describeAction({
  action,
  entry,
}: ActivityItem): Pick<Activity, 'label' | 'icon' | 'tone'> {
  const description = {
    ...ACTION_APPEARANCES[action],
    label: i18n.t(`activity:actions.${action}`),
  };
  if (!entry || entry.type === 'cheque_bounce') return description;

  const categoryName = getCategoryName(entry);
  const category = i18n.t(`entries:categories.${categoryName}`);
  if (action === `${entry.type}_recorded`) {
    const method = entry.paymentMethod && i18n.t(`entries:paymentMethods.${entry.paymentMethod}`);
    return { ...CATEGORY_APPEARANCES[categoryName], label: joinDetails([category, method]) };
  }
  if (action === `${entry.type}_undone` && categoryName !== DEFAULT_CATEGORIES[entry.type]) {
    return { ...description, label: i18n.t('activity:undone', { category }) };
  }
  return description;
}

function listDetails({ parameters, at }: ActivityItem, context: DescriptionContext): string[] {
  const { note, occurredOn, customerName, name, chequeNumber, endorseeName, reason, feeAmount } =
    parameters;
  const { currency, timezone, language } = context;
  const changes = describeChanges(parameters, context);
  const isBackdated = occurredOn && occurredOn !== getCalendarDate(at, timezone);
  const values = [
    note,
    isBackdated && i18n.t('activity:dated', { date: formatDate(occurredOn, language) }),
  ];

  return [
    joinDetails([
      chequeNumber && i18n.t('activity:chequeNumber', { number: chequeNumber }),
      endorseeName,
      reason && formatBounceReason(reason),
    ]),
    feeAmount &&
      i18n.t('cheques:detail.feeAmount', {
        amount: formatMoney(parseApiAmount(feeAmount), currency, language),
      }),
    ...(changes.length > 0 ? changes : values),
    // Only a merge has both names.
    customerName && name,
  ].filter((detail): detail is string => Boolean(detail));
}

export function describeActivityItem(item: ActivityItem, context: DescriptionContext): Activity {
  const { customerId, customerName, name, amount } = item.parameters;
  const loggedEntry = item.entry && {
    ...parseEntry(item.entry),
    cheque: item.cheque && parseCheque(item.cheque),
  };
  return {
    ...describeAction(item),
    id: item.id,
    at: item.at,
    memberName: item.memberName,
    targetName: customerName ?? name ?? null,
    amount: amount ? parseApiAmount(amount) : undefined,
    details: listDetails(item, context),
    customerId: customerId ?? null,
    entry: loggedEntry && (context.entriesById.get(loggedEntry.id) ?? loggedEntry),
    isEntryCreation: ENTRY_CREATING_ACTIONS.has(item.action),
    isPendingSync: false,
  };
}

export function describeLocalWrite(
  write: OutboxWrite,
  memberName: string,
  context: DescriptionContext,
): Activity {
  return {
    ...describeWrite(write, context.currency),
    id: write.clientId,
    at: write.createdAt,
    memberName,
    targetName: write.customerName || null,
    customerId: getCustomerId(write),
    entry: context.entriesById.get(write.clientId) ?? null,
    isEntryCreation: true,
    isPendingSync: write.status === 'queued',
  };
}
