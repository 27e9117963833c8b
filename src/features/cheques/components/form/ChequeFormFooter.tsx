import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseAmount } from '@/shared/lib/amountParser';
import { useBusiness } from '@/shared/session';
import { radii } from '@/shared/theme';
import { Banner, Button, Row } from '@/shared/ui';

import { BalanceEffect } from './BalanceEffect';
import type { ChequeFormInput } from '../../model/chequeForm';

interface ChequeFormFooterProps {
  clientId: string;
  saveError: string | undefined;
  onSubmit: () => void;
  onSubmitAndAdd: (() => void) | undefined;
}

export function ChequeFormFooter({
  clientId,
  saveError,
  onSubmit,
  onSubmitAndAdd,
}: ChequeFormFooterProps) {
  const { t } = useTranslation('cheques');
  const { control } = useFormContext<ChequeFormInput>();
  const { currency } = useBusiness();
  const [customerId, amountText, alreadyDeducted, isSeries] = useWatch({
    control,
    name: ['customerId', 'amount', 'alreadyDeducted', 'isSeries'],
  });
  const { amount } = parseAmount(amountText, currency);

  return (
    <>
      {saveError && <Banner tone="error" message={saveError} />}
      {amount !== null && !isSeries && (
        <BalanceEffect
          clientIds={[clientId]}
          customerId={customerId}
          amount={amount}
          alreadyDeducted={alreadyDeducted}
        />
      )}
      <Row align="stretch">
        {onSubmitAndAdd && !isSeries && (
          <Button
            size="small"
            variant="tinted"
            label={t('form.saveAndAdd')}
            onPress={onSubmitAndAdd}
            style={styles.button}
          />
        )}
        <Button
          label={t(isSeries ? 'form.review' : 'form.save')}
          onPress={onSubmit}
          style={styles.button}
        />
      </Row>
    </>
  );
}

// The buttons share one line at every width, which leaves room for the fields above the keyboard.
const styles = StyleSheet.create({ button: { flex: 1, borderRadius: radii.button } });
