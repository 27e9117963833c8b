import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isAlreadySettledError, useDraftDecision, type Draft } from '@/features/drafts';
import { useLimitCheck, useUndoToast } from '@/features/entries';
import { useNotificationPermission } from '@/features/notifications';
import { useErrorMessage } from '@/shared/api';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useLedger } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useFormatAmount, useWriteGuard } from '@/shared/session';

import { buildApproval, buildRecordedEntry, type CardOutput } from '../model/cardForm';

type ActionName = 'approve' | 'reject';

export interface CardActions {
  approveCard: (card: CardOutput) => void;
  rejectCard: () => void;
  runningAction: ActionName | null;
  errorMessage: string | null;
}

interface CardActionOptions {
  hasEdits: boolean;
  onSettled: () => void;
}

export function useCardActions(
  draft: Draft,
  { hasEdits, onSettled }: CardActionOptions,
): CardActions {
  const { t } = useTranslation(['assistant', 'entries']);
  const { dialogs, toast } = useServices();
  const { customersById } = useLedger();
  const { approveDraft, rejectDraft } = useDraftDecision(draft.id, onSettled);
  const { requestPermission } = useNotificationPermission();
  const guardWrite = useWriteGuard();
  const checkLimit = useLimitCheck();
  const showUndoToast = useUndoToast();
  const formatAmount = useFormatAmount();
  const getErrorMessage = useErrorMessage();
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runAction = useSingleFlight(async (name: ActionName, action: () => Promise<void>) => {
    setRunningAction(name);
    setErrorMessage(null);
    try {
      await guardWrite(action);
    } catch (error) {
      // A settled draft has left the list, so its card cannot show the message.
      if (isAlreadySettledError(error)) toast.show({ message: getErrorMessage(error) });
      else setErrorMessage(getErrorMessage(error));
    }
    setRunningAction(null);
  });

  async function recordCard(card: CardOutput) {
    const customer = customersById.get(card.customerId);
    if (customer && card.type === 'debt' && !(await checkLimit(customer, card.amount))) return;

    const { id } = await approveDraft(buildApproval(card));
    const message = t(`entries:saved.${card.type}`, {
      amount: formatAmount(card.amount),
      name: customer?.name ?? card.customerName,
    });
    if (customer) showUndoToast(message, buildRecordedEntry(card, id));
    else toast.show({ message });
    if (card.type === 'cheque') void requestPermission();
  }

  async function confirmRejection() {
    const isEmpty = draft.errorCode !== null && !hasEdits;
    const isConfirmed =
      isEmpty ||
      (await dialogs.confirm({
        title: t('rejection.title'),
        message: t('rejection.message'),
        confirmLabel: t('card.reject'),
        cancelLabel: t('entries:undo.keep'),
        isDestructive: true,
      }));
    if (isConfirmed) await rejectDraft();
  }

  return {
    approveCard: (card) => void runAction('approve', () => recordCard(card)),
    rejectCard: () => void runAction('reject', confirmRejection),
    runningAction,
    errorMessage,
  };
}
