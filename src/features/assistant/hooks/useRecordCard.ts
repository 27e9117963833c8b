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
import { ENTRY_CARD_TYPES } from '../model/cardTypes';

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
    const { label } = describeType(type, category);
    if (amount === null) return t('card.saved', { type: label, name });
    const plainType = category
      ? undefined
      : ENTRY_CARD_TYPES.find((entryType) => entryType === type);
    return t(`entries:saved.${plainType ?? 'other'}`, {
      amount: formatAmount(amount),
      category: label,
      name,
    });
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
