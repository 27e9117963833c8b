import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSyncStatus, type OutboxWrite } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Banner } from '@/shared/ui';

import { WriteRow } from './WriteRow';

interface QueuedWriteRowProps {
  write: OutboxWrite;
  onSkip: () => void;
}

export function QueuedWriteRow({ write, onSkip }: QueuedWriteRowProps) {
  const { t } = useTranslation('sync');
  const business = useBusiness();
  const isBlocking = useSyncStatus().blockingClientId === write.clientId;

  return (
    <>
      <WriteRow write={write} business={business} />
      {isBlocking && (
        <Banner
          tone="warning"
          message={t('blocking.message')}
          action={{ label: t('blocking.action'), onPress: onSkip }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
