import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';

/**
 * Asks before the screen is closed while `hasUnsavedChanges`. Returns a function that disables
 * the question: call it after a successful save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation('common');
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return dialogs.confirm({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discardChanges.confirm'),
      cancelLabel: t('discardChanges.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabled.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}
