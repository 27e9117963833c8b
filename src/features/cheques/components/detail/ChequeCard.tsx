import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { formatBounceReason } from '@/shared/lib/bounceReasons';
import { formatDate } from '@/shared/lib/dates';
import { getChequeState } from '@/shared/outbox';
import { useBusiness, useFormatAmount } from '@/shared/session';
import { createStyles, useTheme } from '@/shared/theme';
import { Amount, Card, DetailRow, Icon, LeafMark, Row, Text } from '@/shared/ui';

import { DueCountdown } from './DueCountdown';
import type { ChequeDetail } from '../../api/chequeReads';
import { STATE_APPEARANCES } from '../../model/appearances';

export function ChequeCard({ cheque, entries }: ChequeDetail) {
  const { t } = useTranslation(['cheques', 'common']);
  const language = useLanguage();
  const { currency } = useBusiness();
  const { colors } = useTheme();
  const styles = useStyles();
  const formatAmount = useFormatAmount();
  const { bounceReason, drawerName, endorseeName, location } = cheque;
  const payment = entries.find(({ id }) => id === cheque.id);
  const fee = entries.find(({ category }) => category === 'fee');
  const state = getChequeState(cheque);
  const { icon, tone } = STATE_APPEARANCES[state];

  function formatState(): string {
    if (cheque.isCancelled) return t('detail.cancelled');
    if (state === 'pending' && location !== 'in_hand') return t(`locations.${location}`);
    return t(`common:chequeStatuses.${cheque.status}`);
  }

  return (
    <Card isPadded={false}>
      <View style={[styles.summary, { backgroundColor: colors[`${tone}Tint`] }]}>
        <LeafMark isSilhouette size={140} color={tone} opacity={0.08} style={styles.watermark} />
        <Row>
          <Icon name={icon} size={20} color={tone} />
          <Text variant="control" color={tone}>
            {formatState()}
          </Text>
        </Row>
        <Amount
          amount={cheque.amount}
          currency={currency}
          variant="total"
          isStruckThrough={cheque.isCancelled}
        />
        {state === 'pending' && <DueCountdown cheque={cheque} />}
      </View>
      <View style={styles.facts}>
        {bounceReason ? (
          <DetailRow label={t('detail.bounceReason')} value={formatBounceReason(bounceReason)} />
        ) : null}
        {fee && <DetailRow label={t('detail.fee')} value={formatAmount(fee.amount)} />}
        {endorseeName ? <DetailRow label={t('endorse.name')} value={endorseeName} /> : null}
        <DetailRow label={t('common:dueDate')} value={formatDate(cheque.dueDate, language)} />
        <DetailRow label={t('common:bank')} value={cheque.bank} />
        <DetailRow label={t('common:chequeNumber')} value={cheque.number} />
        {drawerName ? <DetailRow label={t('detail.drawerName')} value={drawerName} /> : null}
        {payment && (
          <DetailRow
            label={t('form.receivedOn')}
            value={formatDate(payment.occurredOn, language)}
          />
        )}
        {payment?.note ? <DetailRow label={t('common:note')} value={payment.note} /> : null}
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
