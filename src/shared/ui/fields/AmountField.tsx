import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { getCurrencySymbol } from '@/shared/lib/currencies';
import { formatAmountInput } from '@/shared/lib/money';
import { spacing } from '@/shared/theme';

import { RoundingOffer } from './RoundingOffer';
import { TextField, type TextFieldProps } from './TextField';
import { Text } from '../text/Text';

interface AmountFieldProps extends TextFieldProps {
  currency: string;
}

/** Its value is the text as typed, which the form's schema parses. */
export function AmountField({ currency, style, ...textFieldProps }: AmountFieldProps) {
  const language = useLanguage();

  return (
    <View style={[styles.field, style]}>
      <TextField
        isLeftToRight
        inputMode="decimal"
        autoComplete="off"
        leading={
          <Text variant="row" color="textSecondary">
            {getCurrencySymbol(currency, language)}
          </Text>
        }
        {...textFieldProps}
      />
      <RoundingOffer
        amountText={textFieldProps.value}
        currency={currency}
        onAccept={(amount) => textFieldProps.onChange(formatAmountInput(amount))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
