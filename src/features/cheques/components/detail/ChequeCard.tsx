import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import type { Cheque } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { createStyles, useTheme } from '@/shared/theme';
import { Amount, Card, DetailRow, Icon, LeafMark, Row, Text } from '@/shared/ui';

import { DueCountdown } from './DueCountdown';
import { getChequeState } from '../../model/localCheques';

const STATE_APPEARANCES = {
  pending: { icon: 'card-outline', tone: 'cheque' },
  cleared: { icon: 'checkmark-circle', tone: 'payment' },
  bounced: { icon: 'close-circle', tone: 'debt' },
  cancelled: { icon: 'arrow-undo-outline', tone: 'neutral' },
} as const;

export function ChequeCard({ cheque }: { cheque: Cheque }) {
  const { t } = useTranslation(['cheques', 'common']);
  const language = useLanguage();
  const { currency } = useBusiness();
  const { colors } = useTheme();
  const styles = useStyles();
  const state = getChequeState(cheque);
  const { icon, tone } = STATE_APPEARANCES[state];

  return (
    <Card isPadded={false}>
      <View style={[styles.summary, { backgroundColor: colors[`${tone}Tint`] }]}>
        <LeafMark isSilhouette size={140} color={tone} opacity={0.08} style={styles.watermark} />
        <Row>
          <Icon name={icon} size={20} color={tone} />
          <Text variant="control" color={tone}>
            {t(state === 'cancelled' ? 'detail.cancelled' : `common:chequeStatuses.${state}`)}
          </Text>
        </Row>
        <Amount
          amount={cheque.amount}
          currency={currency}
          variant="total"
          isStruckThrough={cheque.isCancelled}
        />
        {state === 'pending' && <DueCountdown dueDate={cheque.dueDate} />}
      </View>
      <View style={styles.facts}>
        <DetailRow label={t('common:dueDate')} value={formatDate(cheque.dueDate, language)} />
        <DetailRow label={t('common:bank')} value={cheque.bank} />
        <DetailRow label={t('common:chequeNumber')} value={cheque.number} />
        {cheque.alreadyDeducted && (
          <Text variant="secondary" color="textSecondary">
            {t('form.alreadyDeducted')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  summary: {
    gap: spacing.xxs,
    margin: spacing.xs,
    marginBottom: 0,
    padding: spacing.md,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', top: 0, end: -spacing.sm },
  facts: { gap: spacing.sm, padding: spacing.md },
}));
