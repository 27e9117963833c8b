import { useTranslation } from 'react-i18next';

import type { Cheque } from '@/shared/outbox';
import { Button, ButtonRow } from '@/shared/ui';

import { useChequeNavigation } from '../hooks/useChequeNavigation';
import { useClearCheques } from '../hooks/useClearCheques';

interface SettleButtonsProps {
  cheque: Cheque;
  /** `small` suits a row of the list, and `large` a screen's footer. */
  size: 'small' | 'large';
}

export function SettleButtons({ cheque, size }: SettleButtonsProps) {
  const { t } = useTranslation('cheques');
  const clearCheques = useClearCheques();
  const { openBounce } = useChequeNavigation();
  const isLarge = size === 'large';

  function getButtonProps(label: string) {
    const accessibilityLabel = t('actionLabel', { action: label, number: cheque.number });
    return { size, label, accessibilityLabel };
  }

  return (
    <ButtonRow>
      <Button
        {...getButtonProps(t('clear.action'))}
        variant={isLarge ? 'filled' : 'tinted'}
        onPress={() => clearCheques([cheque])}
      />
      <Button
        {...getButtonProps(t('bounce.action'))}
        variant="tinted"
        tone={isLarge ? 'debt' : 'neutral'}
        onPress={() => openBounce(cheque)}
      />
    </ButtonRow>
  );
}
