import { useTranslation } from 'react-i18next';

import { useIsOnline, usePendingWrites } from '@/shared/outbox';
import { Banner, Button, Card, ErrorBanner, Text } from '@/shared/ui';

import { useExportWorkbook } from '../api/useExportWorkbook';

export function ExportCard() {
  const { t } = useTranslation(['backups', 'common']);
  const isOnline = useIsOnline();
  const hasPendingWrites = usePendingWrites().length > 0;
  const { mutate: exportWorkbook, isPending, error } = useExportWorkbook();

  return (
    <Card>
      <Text variant="control" weight="regular" color="textSecondary">
        {t('export.description')}
      </Text>
      {!isOnline && (
        <Banner tone="info" icon="cloud-offline-outline" message={t('common:needsConnection')} />
      )}
      {isOnline && hasPendingWrites && (
        <Banner tone="warning" message={t('export.pendingWrites')} />
      )}
      {isOnline && error && <ErrorBanner error={error} />}
      <Button
        variant="tinted"
        icon="share-outline"
        label={t(isPending ? 'export.preparing' : 'export.action')}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={exportWorkbook}
      />
    </Card>
  );
}
