import { useTranslation } from 'react-i18next';

import type { DraftApproval } from '@/features/drafts';
import { useLimitCheck, useUndoToast } from '@/features/entries';
import { useNotificationPermission } from '@/features/notifications';
import { useLedger } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useFormatAmount } from '@/shared/session';

import { useDescribeType } from './useDescribeType';
import type { CardOutput } from '../model/cardForm';
import { buildApproval, buildRecordedEntry } from '../model/cardRequests';

/** Returns a function that approves a card, and confirms it with a toast. */
export function useRecordCard(approveDraft: (approval: DraftApproval) => Promise<{ id: string }>) {
  const { t } = useTranslation(['assistant', 'entries']);
  const { toast } = useServices();
  const { customersById, pendingCheques } = useLedger();
  const { requestPermission } = useNotificationPermission();
  const checkLimit = useLimitCheck();
  const showUndoToast = useUndoToast();
  const formatAmount = useFormatAmount();
  const describeType = useDescribeType();

  function getSavedMessage({ type, category, amount }: CardOutput, name: string): string {
    const isPlainEntry = (type === 'debt' || type === 'payment' || type === 'cheque') && !category;
    return isPlainEntry && amount !== null
      ? t(`entries:saved.${type}`, { amount: formatAmount(amount), name })
      : t('card.saved', { type: describeType(type, category).label, name });
  }

  return async (card: CardOutput) => {
    const customer = customersById.get(card.customerId);
    const debtAmount = card.type === 'debt' ? card.amount : null;
    if (customer && debtAmount !== null && !(await checkLimit(customer, debtAmount))) return;

    const cheque = pendingCheques.find(({ id }) => id === card.chequeId);
    const { id } = await approveDraft(buildApproval(card));
    const message = getSavedMessage(card, customer?.name ?? card.customerName);
    const entry = buildRecordedEntry(card, id, cheque);
    if (entry) showUndoToast(message, entry);
    else toast.show({ message });
    if (card.type === 'cheque') void requestPermission();
  };
}
