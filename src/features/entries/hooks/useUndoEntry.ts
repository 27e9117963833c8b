import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';

import { useEnqueueWithToast } from './useEnqueueWithToast';
import { buildUndoWrite, type UndoTarget } from '../model/undo';

/** Returns a function that queues an undo without asking. */
export function useUndoEntry(): (entry: UndoTarget) => Promise<void> {
  const { t } = useTranslation('entries');
  const { createId } = useServices();
  const enqueueWithToast = useEnqueueWithToast();

  return (entry) => enqueueWithToast(buildUndoWrite(entry, createId()), t('undo.done'));
}
