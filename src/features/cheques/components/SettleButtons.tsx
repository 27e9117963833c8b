import { useTranslation } from 'react-i18next';

import type { Cheque } from '@/shared/outbox';
import { Button, ButtonRow } from '@/shared/ui';

import { useSettleCheque, type SettlementKind } from '../hooks/useSettleCheque';

interface SettleButtonsProps {
  cheque: Cheque;
  /** `small` suits a row of the list, and `large` a screen's footer. */
  size: 'small' | 'large';
}

export function SettleButtons({ cheque, size }: SettleButtonsProps) {
  const { t } = useTranslation('cheques');
  const settleCheque = useSettleCheque(cheque);
  const isLarge = size === 'large';

  function getButtonProps(kind: SettlementKind) {
    const label = t(`settle.${kind}.action`);
    const accessibilityLabel = t('settle.actionLabel', { action: label, number: cheque.number });
    return { size, label, accessibilityLabel, onPress: () => settleCheque(kind) };
  }

  return (
    <ButtonRow>
      <Button {...getButtonProps('clearCheque')} variant={isLarge ? 'filled' : 'tinted'} />
      <Button
        {...getButtonProps('bounceCheque')}
        variant="tinted"
        tone={isLarge ? 'debt' : 'neutral'}
      />
    </ButtonRow>
  );
}
