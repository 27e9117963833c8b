import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Cheque } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { createStyles } from '@/shared/theme';
import { Amount, Button, ButtonRow, DetailRow, ToastSlot } from '@/shared/ui';

import { useClearCheques } from '../../hooks/useClearCheques';
import { useUpdateCheques } from '../../hooks/useUpdateCheques';
import { sumCheques } from '../../model/totals';

interface SelectionBarProps {
  cheques: readonly Cheque[];
  onSaved: () => void;
}

export function SelectionBar({ cheques, onSaved }: SelectionBarProps) {
  const { t } = useTranslation('cheques');
  const { currency } = useBusiness();
  const styles = useStyles();
  const clearCheques = useClearCheques(onSaved);
  const { depositCheques } = useUpdateCheques(onSaved);
  const inHandCheques = cheques.filter(({ location }) => location === 'in_hand');

  return (
    <ToastSlot>
      <View style={styles.bar}>
        <DetailRow
          label={t('selection.count', { chequeCount: cheques.length })}
          value={<Amount amount={sumCheques(cheques)} currency={currency} align="end" />}
        />
        <ButtonRow>
          <Button
            size="small"
            label={t('clear.action')}
            isDisabled={cheques.length === 0}
            onPress={() => clearCheques(cheques)}
          />
          <Button
            size="small"
            variant="tinted"
            tone="cheque"
            label={t('deposit.action')}
            isDisabled={inHandCheques.length === 0}
            onPress={() => depositCheques(inHandCheques)}
          />
        </ButtonRow>
      </View>
    </ToastSlot>
  );
}

const useStyles = createStyles(({ colors, shadows, spacing }) => ({
  bar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    // Clears the tab bar's raised centre button.
    paddingBottom: spacing.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
}));
