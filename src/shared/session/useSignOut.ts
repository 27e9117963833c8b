import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';

import { useSessionContext } from './SessionContext';

/** Returns a function that signs out, after a confirmation when writes or photos are unsent. */
export function useSignOut(unsentPhotoCount = 0): () => Promise<void> {
  const { t } = useTranslation(['sync', 'common']);
  const { dialogs } = useServices();
  const session = useSessionContext();

  return async () => {
    const outbox = session.state.getState().ledger?.state.getState().outbox ?? [];
    const count =
      outbox.filter((write) => write.status !== 'acknowledged').length + unsentPhotoCount;
    const isConfirmed =
      count === 0 ||
      (await dialogs.confirm({
        title: t('signOut.title', { count }),
        message: t('signOut.message'),
        confirmLabel: t('signOut.confirm'),
        cancelLabel: t('common:cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) await session.signOut();
  };
}
