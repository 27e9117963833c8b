import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';

import { getKeyPrefix } from './memberships';
import type { SessionState } from './session';
import { useSessionContext } from './SessionContext';
import { deviceStorage } from './sharedSession';
import { countEdits } from './unsentData';

async function countUnsentChanges({ profile, ledger, uploads }: SessionState): Promise<number> {
  const keyPrefix = getKeyPrefix(profile);
  if (!keyPrefix || !ledger || !uploads) return 0;
  const writes = ledger.state.getState().outbox.filter((write) => write.status !== 'acknowledged');
  const editCount = await countEdits(deviceStorage, keyPrefix).catch(() => 0);
  return writes.length + uploads.state.getState().uploads.length + editCount;
}

export function useCountUnsentChanges(): () => Promise<number> {
  const session = useSessionContext();
  return () => countUnsentChanges(session.state.getState());
}

/** Returns a function that signs out, after a confirmation when anything is unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation(['sync', 'common']);
  const { dialogs } = useServices();
  const session = useSessionContext();

  return async () => {
    const count = await countUnsentChanges(session.state.getState());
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
