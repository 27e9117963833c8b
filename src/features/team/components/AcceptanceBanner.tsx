import { useTranslation } from 'react-i18next';

import { hasErrorCode, useErrorMessage } from '@/shared/api';
import { Banner } from '@/shared/ui';

import type { useAcceptInvitation } from '../api/memberQueries';

/** After a success, the screen stays only if the new profile could not be fetched. */
export function AcceptanceBanner({ accept }: { accept: ReturnType<typeof useAcceptInvitation> }) {
  const { t } = useTranslation(['team', 'common']);
  const getErrorMessage = useErrorMessage();

  if (accept.isSuccess) {
    const action = { label: t('common:retry'), onPress: () => accept.mutate(accept.variables) };
    return <Banner tone="brand" message={t('join.joined')} action={action} />;
  }
  if (!accept.isError) return null;
  const isCancelled = hasErrorCode(accept.error, 'not_found');
  return (
    <Banner
      tone="error"
      message={isCancelled ? t('join.cancelled') : getErrorMessage(accept.error)}
    />
  );
}
