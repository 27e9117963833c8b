import { useTranslation } from 'react-i18next';

import { formatContact } from '@/features/auth';
import { useSession } from '@/shared/session';
import { Banner, Button, EmptyState, ErrorBanner } from '@/shared/ui';

import { useRefreshInvitations } from '../api/memberQueries';

export function NoInvitation() {
  const { t } = useTranslation('team');
  const contact = useSession().profile?.contact;
  const refresh = useRefreshInvitations();

  if (!contact) {
    return (
      <EmptyState
        icon="mail-open-outline"
        title={t('join.empty.title')}
        message={t('join.empty.noContact')}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="mail-open-outline"
        title={t('join.empty.title')}
        message={t('join.empty.message', { contact: formatContact(contact) })}
      />
      {refresh.isError && <ErrorBanner error={refresh.error} />}
      {refresh.isSuccess && <Banner tone="info" message={t('join.empty.unchanged')} />}
      <Button
        icon="refresh"
        label={t('join.empty.refresh')}
        isLoading={refresh.isPending}
        onPress={refresh.mutate}
      />
    </>
  );
}
