import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isAlreadySettledError, useDraftDecision, type Draft } from '@/features/drafts';
import { useErrorMessage } from '@/shared/api';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useServices } from '@/shared/services';
import { useWriteGuard } from '@/shared/session';

import { useRecordCard } from './useRecordCard';
import type { CardOutput } from '../model/cardForm';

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
  const { approveDraft, rejectDraft } = useDraftDecision(draft.id, onSettled);
  const recordCard = useRecordCard(approveDraft);
  const guardWrite = useWriteGuard();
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
