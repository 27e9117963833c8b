import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@/shared/lib/dates';
import type { Cheque } from '@/shared/outbox';
import { sizes, spacing } from '@/shared/theme';
import { useRowLayout } from '@/shared/ui';

import { ChequeRow } from './ChequeRow';
import { getDueTone } from '../../model/dueDates';
import { SettleButtons } from '../SettleButtons';

interface PendingChequeRowProps {
  cheque: Cheque;
  today: CalendarDate;
}

export const PendingChequeRow = memo(function PendingChequeRow({
  cheque,
  today,
}: PendingChequeRowProps) {
  const isIndented = useRowLayout() === 'regular';

  return (
    <>
      <ChequeRow cheque={cheque} date={cheque.dueDate} tone={getDueTone(cheque.dueDate, today)} />
      <View style={isIndented ? styles.indentedButtons : styles.buttons}>
        <SettleButtons cheque={cheque} size="small" />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  indentedButtons: {
    paddingStart: spacing.md + sizes.avatar + spacing.sm,
    paddingEnd: spacing.md,
    paddingBottom: spacing.sm,
  },
});
