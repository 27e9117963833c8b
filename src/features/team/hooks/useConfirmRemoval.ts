import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api';
import { useServices } from '@/shared/services';

import { useRemoveMember } from '../api/memberQueries';
import type { TeamMember } from '../model/members';

/** `confirmRemoval` asks, then removes a recorder or cancels an invitation. */
export function useConfirmRemoval() {
  const { t } = useTranslation(['team', 'common']);
  const { dialogs, toast } = useServices();
  const getErrorMessage = useErrorMessage();
  const removeMember = useRemoveMember();

  async function confirmRemoval({ id, status, displayName: name }: TeamMember) {
    const kind = status === 'invited' ? 'cancellation' : 'removal';
    const isConfirmed = await dialogs.confirm({
      title: t(`${kind}.title`, { name }),
      message: t(`${kind}.message`),
      confirmLabel: t(`${kind}.action`),
      cancelLabel: t('common:back'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await removeMember.mutateAsync(id);
      toast.show({ message: t(`${kind}.done`, { name }) });
    } catch (error) {
      // A toast could go unseen, leaving the owner sure that the access has ended.
      await dialogs.alert({
        title: t(`${kind}.failed`, { name }),
        message: getErrorMessage(error),
        confirmLabel: t('common:ok'),
      });
    }
  }

  return { confirmRemoval, isRemoving: removeMember.isPending };
}
