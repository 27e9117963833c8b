import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/shared/services';
import { createStyles } from '@/shared/theme';
import { LeafMark, NumericText, Text } from '@/shared/ui';

export function PlanCard({ plan }: { plan: Plan }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();

  return (
    <View accessible style={styles.card}>
      <LeafMark isSilhouette size={132} color="onTotalCard" opacity={0.1} style={styles.leaf} />
      <Text variant="row" color="onTotalCard">
        {plan.title}
      </Text>
      <NumericText variant="display" color="onTotalCard">
        {plan.price}
      </NumericText>
      <Text variant="control" weight="regular" color="onTotalCard">
        {t('period')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.totalCard,
    overflow: 'hidden',
  },
  leaf: { position: 'absolute', top: 0, end: spacing.xxs },
}));
