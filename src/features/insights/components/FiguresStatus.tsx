import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryErrorBanner } from '@/shared/lists';
import { usePendingWrites } from '@/shared/outbox';
import { Banner } from '@/shared/ui';

/** Says why the server's figures are missing, or may differ from the Ledger's. */
export function FiguresStatus({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation('insights');
  const hasPendingWrites = usePendingWrites().length > 0;
  const { data, error, refetch } = query;

  return (
    <>
      {error && <QueryErrorBanner error={error} offlineMessage={t('offline')} onRetry={refetch} />}
      {data !== undefined && hasPendingWrites && (
        <Banner tone="warning" message={t('pendingWrites')} />
      )}
    </>
  );
}
