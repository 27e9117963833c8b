import { useTranslation } from 'react-i18next';

import { useSyncNow, useSyncStatus } from '@/shared/outbox';
import { Banner, SkeletonRows } from '@/shared/ui';

/** Replaces a list's rows until the ledger's first load: skeletons, or the reason that it failed. */
export function LedgerLoadStatus() {
  const { t } = useTranslation(['ledger', 'errors', 'common']);
  const { failure } = useSyncStatus();
  const syncNow = useSyncNow();

  if (!failure) return <SkeletonRows />;
  return (
    <Banner
      tone="error"
      title={t('loadFailed')}
      message={t(`errors:${failure}`)}
      action={{ label: t('common:retry'), onPress: syncNow }}
    />
  );
}
