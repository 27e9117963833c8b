import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOutboxActions } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useIsOwner } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Button, ButtonRow, Card, ErrorBanner, Text } from '@/shared/ui';

import { formatChangeList, type ListedChange } from '../model/listedChange';

export function LostEntriesNotice({ changes }: { changes: ListedChange[] }) {
  const { t } = useTranslation(['sync', 'common']);
  const { dialogs, sharing } = useServices();
  const { currency } = useBusiness();
  const isOwner = useIsOwner();
  const { dismissLostEntries } = useOutboxActions();

  async function confirmDismissal(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('lost.dismissTitle'),
      message: t('lost.dismissMessage'),
      confirmLabel: t('common:dismiss'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await dismissLostEntries();
  }

  const dismissal = useMutation({ mutationFn: confirmDismissal });
  const share = useMutation({
    mutationFn: () => sharing.shareText(formatChangeList(changes, currency)),
  });
  const error = dismissal.error ?? share.error;

  return (
    <Card style={styles.card}>
      <Text variant="row">{t('lost.cause')}</Text>
      <Text variant="secondary" color="textSecondary">
        {t(isOwner ? 'lost.ownerMessage' : 'lost.recorderMessage')}
      </Text>
      {error && <ErrorBanner error={error} />}
      <ButtonRow>
        <Button
          label={t('removal.share')}
          variant="tinted"
          size="small"
          onPress={() => share.mutate()}
        />
        <Button
          label={t('common:dismiss')}
          variant="tinted"
          tone="neutral"
          size="small"
          onPress={() => dismissal.mutate()}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
