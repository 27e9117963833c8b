import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isAlreadySettledError, useDraftDecision } from '@/features/drafts';
import { ApiError, useErrorMessage } from '@/shared/api';
import { joinDetails } from '@/shared/i18n';
import type { CalendarDate } from '@/shared/lib/dates';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useServices } from '@/shared/services';
import { useWriteGuard } from '@/shared/session';

import { buildApprovedLine, listLinesOverLimit } from '../model/approval';
import type { ReviewLine } from '../model/reviewLine';

interface DecisionCallbacks {
  onLinesRefused: (lines: ReviewLine[]) => void;
  onRequestFailed: () => void;
  onSettled: () => Promise<void>;
}

function getCustomerName(line: ReviewLine): string {
  return line.customer?.name ?? line.name;
}

export function useReviewDecision(draftId: string, callbacks: DecisionCallbacks) {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useNavigation();
  const { dialogs, toast } = useServices();
  const { approveDraft, rejectDraft } = useDraftDecision(draftId);
  const guardWrite = useWriteGuard();
  const getErrorMessage = useErrorMessage();
  const [isImporting, setIsImporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function closeReview(message: string) {
    await callbacks.onSettled();
    if (navigation.isFocused()) navigation.goBack();
    toast.show({ message });
  }

  function refuseLines(lines: ReviewLine[], message: string) {
    callbacks.onLinesRefused(lines);
    setErrorMessage(message);
  }

  function showFailure(error: unknown, lines: ReviewLine[]) {
    const line = error instanceof ApiError && lines.find(({ id }) => id === error.recordId);
    const reason = getErrorMessage(error);
    if (line) refuseLines([line], t('review.lineRefused', { name: getCustomerName(line), reason }));
    else setErrorMessage(reason);
    setIsImporting(false);
    callbacks.onRequestFailed();
  }

  const runAction = useSingleFlight(async (action: () => Promise<void>, lines: ReviewLine[]) => {
    Keyboard.dismiss();
    setErrorMessage(null);
    try {
      await guardWrite(action);
    } catch (error) {
      if (isAlreadySettledError(error)) await closeReview(t('review.alreadySettled'));
      else showFailure(error, lines);
    }
  });

  /** Asks only about what the owner may have overlooked. */
  async function confirmImport(lines: ReviewLine[], checkedLines: ReviewLine[]) {
    const flaggedCount = lines.filter((line) => line.reviewReason).length;
    const names = [...new Set(listLinesOverLimit(checkedLines, 'warn').map(getCustomerName))];
    const warnings = [
      flaggedCount > 0 && t('confirmation.flagged', { lineCount: flaggedCount }),
      names.length > 0 && t('confirmation.overLimit', { names: joinDetails(names) }),
    ].filter(Boolean);
    if (warnings.length === 0) return true;
    return dialogs.confirm({
      title: t('confirmation.title'),
      message: warnings.join('\n\n'),
      confirmLabel: t('confirmation.confirm'),
      cancelLabel: t('confirmation.cancel'),
    });
  }

  async function approveLines(lines: ReviewLine[], occurredOn: CalendarDate) {
    const checkedLines = lines.filter((line) => line.isChecked);
    const invalidLines = checkedLines.filter((line) => line.error);
    if (invalidLines.length > 0) return refuseLines(invalidLines, t('review.invalidLines'));
    const blockedLines = listLinesOverLimit(checkedLines, 'block');
    if (blockedLines[0]) {
      const name = getCustomerName(blockedLines[0]);
      return refuseLines(blockedLines, t('review.limitReached', { name }));
    }
    if (!(await confirmImport(lines, checkedLines))) return;

    setIsImporting(true);
    await approveDraft({ lines: checkedLines.map(buildApprovedLine), occurredOn });
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    await closeReview(t('review.imported', { count: checkedLines.length }));
  }

  async function confirmDiscard(hasLines: boolean) {
    const isConfirmed =
      !hasLines ||
      (await dialogs.confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('common:discardChanges.confirm'),
        cancelLabel: t('confirmation.cancel'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await rejectDraft();
    await closeReview(t('discard.done'));
  }

  return {
    importLines: (lines: ReviewLine[], occurredOn: CalendarDate) =>
      runAction(() => approveLines(lines, occurredOn), lines),
    discardImport: (lines: ReviewLine[]) => runAction(() => confirmDiscard(lines.length > 0), []),
    dismissError: () => setErrorMessage(null),
    isImporting,
    errorMessage,
  };
}
