import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api';
import { useOutboxActions } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useWriteGuard } from '@/shared/session';

import type { RefusedGroup } from '../model/refusedGroups';

interface RefusedWriteActions {
  retryGroups(groups: RefusedGroup[]): void;
  correctGroup(group: RefusedGroup): void;
  dismissGroup(group: RefusedGroup): Promise<void>;
  dismissUnreadableWrites(count: number): Promise<void>;
  skipBlockingWrite(): Promise<void>;
}

/** The outbox's actions, with their confirmations, the paywall and a toast on failure. */
export function useRefusedWriteActions(): RefusedWriteActions {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const { dialogs, toast } = useServices();
  const outbox = useOutboxActions();
  const guardWrite = useWriteGuard();
  const getErrorMessage = useErrorMessage();

  function showError(error: unknown): void {
    toast.show({ message: getErrorMessage(error) });
  }

  async function confirmDismissal(count: number, dismiss: () => Promise<void>): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('refused.dismissTitle', { count }),
      message: t('refused.dismissMessage'),
      confirmLabel: t('common:dismiss'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await dismiss().catch(showError);
  }

  function openForm({ write }: RefusedGroup): void {
    const refusedClientId = write.clientId;
    const customerId = 'customerId' in write ? write.customerId : undefined;
    if (write.kind === 'createEntry' || write.kind === 'correctEntry') {
      navigation.navigate('QuickEntry', {
        customerId: write.customerId,
        type: write.type,
        refusedClientId,
      });
    } else if (write.kind === 'createCheque') {
      navigation.navigate('ChequeForm', { customerId, refusedClientId });
    } else {
      navigation.navigate('CustomerForm', { customerId, refusedClientId });
    }
  }

  return {
    retryGroups: (groups) =>
      guardWrite(() => outbox.retry(groups.map(({ write }) => write.clientId)).catch(showError)),
    correctGroup: (group) => guardWrite(() => openForm(group)),
    dismissGroup({ write, dependents }) {
      const clientIds = [write, ...dependents].map(({ clientId }) => clientId);
      return confirmDismissal(clientIds.length, () => outbox.dismiss(clientIds));
    },
    dismissUnreadableWrites: (count) => confirmDismissal(count, outbox.discardUnreadableWrites),
    skipBlockingWrite: () => outbox.skipBlockingWrite().catch(showError),
  };
}
