import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';

import { useUndoEntry } from './useUndoEntry';
import type { UndoTarget } from '../model/undo';

/** Returns a function that confirms a saved entry and offers Undo. Close any sheet first. */
export function useUndoToast(): (message: string, entry: UndoTarget) => void {
  const { t } = useTranslation('common');
  const { toast } = useServices();
  const undoEntry = useUndoEntry();

  return (message, entry) => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    toast.show({ message, action: { label: t('undo'), onPress: () => void undoEntry(entry) } });
  };
}
