import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApi } from '@/shared/api';
import { spacing } from '@/shared/theme';
import { Button, ErrorBanner, Text } from '@/shared/ui';

import { fetchReceipt } from '../api/messages';
import { useSendMessage } from '../hooks/useSendMessage';
import { useSyncBlocker } from '../hooks/useSyncBlocker';

interface SendReceiptButtonProps {
  customerId: string;
  entryId: string;
}

export function SendReceiptButton({ customerId, entryId }: SendReceiptButtonProps) {
  const { t } = useTranslation('reminders');
  const api = useApi();
  const blocker = useSyncBlocker(customerId);
  const {
    mutate: sendReceipt,
    isPending,
    error,
  } = useSendMessage(() => fetchReceipt(api, entryId));

  return (
    <View style={styles.container}>
      {error && !blocker && <ErrorBanner error={error} />}
      <Button
        variant="tinted"
        icon="receipt-outline"
        label={t('sendReceipt')}
        isLoading={isPending}
        isDisabled={blocker !== null}
        onPress={() => sendReceipt(undefined)}
      />
      {blocker && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t(`blockers.${blocker}.message`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
