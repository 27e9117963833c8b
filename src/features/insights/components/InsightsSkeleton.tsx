import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Card, Skeleton } from '@/shared/ui';

export function InsightsSkeleton() {
  const { t } = useTranslation('ui');

  return (
    <View
      accessible
      tabIndex={0}
      role="progressbar"
      accessibilityLabel={t('loading')}
      style={styles.cards}
    >
      <Card>
        <Skeleton width="45%" height={18} />
        <Skeleton width="60%" height={34} />
        <Skeleton height={14} />
        <Skeleton height={120} />
      </Card>
      <Card>
        <Skeleton width="35%" height={18} />
        <Skeleton height={120} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
