import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBusiness } from '@/shared/session';
import { createStyles } from '@/shared/theme';
import { Amount, Icon, LeafMark, Row, Skeleton, Text } from '@/shared/ui';

import type { Subtotal } from '../../model/ledgerSummary';

interface TotalCardProps extends PropsWithChildren {
  /** `null` while the ledger is loading. */
  receivable: Subtotal | null;
}

/** The total receivable. `children` overlap its bottom edge. */
export function TotalCard({ receivable, children }: TotalCardProps) {
  const { t } = useTranslation('ledger');
  const { currency } = useBusiness();
  const styles = useStyles();

  return (
    <View>
      <View
        accessible
        testID="total-receivable"
        style={[styles.card, Boolean(children) && styles.overlapped]}
      >
        <LeafMark
          isSilhouette
          size={132}
          color="onTotalCard"
          opacity={0.1}
          style={styles.watermark}
        />
        <Row>
          <Icon name="wallet-outline" size={18} color="onTotalCard" />
          <Text variant="control" color="onTotalCard" style={styles.label}>
            {receivable?.customerCount
              ? t('total.owedBy', { count: receivable.customerCount })
              : t('total.owed')}
          </Text>
        </Row>
        {receivable ? (
          <Amount
            amount={receivable.amount}
            currency={currency}
            variant="total"
            color="onTotalCard"
          />
        ) : (
          <View style={styles.skeleton}>
            <Skeleton width="55%" height={30} color="onTotalCard" />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: 2,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.totalCard,
  },
  overlapped: { paddingBottom: spacing.xxl + spacing.xs, marginBottom: -spacing.xxl },
  watermark: { position: 'absolute', top: -spacing.sm, end: spacing.xxs },
  skeleton: { opacity: 0.2, paddingVertical: spacing.xxs },
  label: { flexShrink: 1 },
}));
