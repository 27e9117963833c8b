import { useTranslation } from 'react-i18next';

import { useFormatCreationTime } from '@/features/drafts';
import type { Schemas } from '@/shared/api';
import { joinDetails } from '@/shared/i18n';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useServices } from '@/shared/services';
import { useWriteGuard } from '@/shared/session';
import { Button, ErrorBanner, ListRow, SettingsGroup, SettingsRow } from '@/shared/ui';

import { useRecentImports } from '../../api/useRecentImports';

export function RecentImports() {
  const { t } = useTranslation(['imports', 'common']);
  const { dialogs, toast } = useServices();
  const guardWrite = useWriteGuard();
  const formatCreationTime = useFormatCreationTime();
  const { imports, query, undo } = useRecentImports();

  const confirmUndo = useSingleFlight(async ({ id, lineCount }: Schemas['ImportRead']) => {
    const isConfirmed = await dialogs.confirm({
      title: t('recent.undoTitle'),
      message: t('recent.undoMessage', { lines: t('review.checkedCount', { count: lineCount }) }),
      confirmLabel: t('recent.undoConfirm'),
      cancelLabel: t('recent.undoCancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    undo.mutate(id, { onSuccess: () => toast.show({ message: t('recent.undone') }) });
  });

  if (imports.length === 0) return null;
  return (
    <>
      <SettingsGroup title={t('recent.title')} hint={t('recent.hint')}>
        {imports.map((item) => (
          <ListRow
            key={item.id}
            isCompact
            title={t('review.imported', { count: item.lineCount })}
            subtitle={joinDetails([formatCreationTime(item), item.firstName])}
            trailing={
              <Button
                label={t('common:undo')}
                accessibilityLabel={t('recent.undoLabel', { name: item.firstName })}
                variant="tinted"
                tone="neutral"
                size="small"
                isLoading={undo.isPending && undo.variables === item.id}
                isDisabled={undo.isPending}
                onPress={() => guardWrite(() => confirmUndo(item))}
              />
            }
          />
        ))}
        {query.hasNextPage && (
          <SettingsRow label={t('recent.more')} onPress={() => query.fetchNextPage()} />
        )}
      </SettingsGroup>
      {undo.error && <ErrorBanner error={undo.error} />}
    </>
  );
}
