import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { expectNoContent, useApi } from '@/shared/api';
import { useServices } from '@/shared/services';
import { useBusiness, useCountUnsentChanges, useSessionActions } from '@/shared/session';
import { ErrorBanner, SettingsGroup, SettingsRow } from '@/shared/ui';

export function LeaveGroup() {
  const { t } = useTranslation(['account', 'common']);
  const api = useApi();
  const { dialogs } = useServices();
  const { amendProfile, dismissEndedMembership, syncNow } = useSessionActions();
  const countUnsentChanges = useCountUnsentChanges();
  const title = t('leave.title', { business: useBusiness().name });

  async function leaveBusiness() {
    await syncNow();
    if ((await countUnsentChanges()) > 0) {
      return dialogs.alert({ title, message: t('leave.unsent'), confirmLabel: t('common:ok') });
    }
    const isConfirmed = await dialogs.confirm({
      title,
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await expectNoContent(api.POST('/me/leave'));
    await amendProfile({ member: null, business: null });
    await dismissEndedMembership();
  }
  const leaving = useMutation({ mutationFn: leaveBusiness });

  return (
    <>
      {leaving.isError && <ErrorBanner error={leaving.error} />}
      <SettingsGroup hint={t('leave.hint')}>
        <SettingsRow
          icon="exit-outline"
          tone="error"
          label={title}
          isDisabled={leaving.isPending}
          onPress={() => leaving.mutate()}
        />
      </SettingsGroup>
    </>
  );
}
