import { getCurrencySymbol } from '@/shared/lib/currencies';

import { TextField, type TextFieldProps } from './TextField';
import { Text } from '../text/Text';

interface AmountFieldProps extends TextFieldProps {
  currency: string;
}

/** Its value is the text as typed, which the form's schema parses. */
export function AmountField({ currency, ...textFieldProps }: AmountFieldProps) {
  return (
    <TextField
      isLeftToRight
      inputMode="decimal"
      autoComplete="off"
      leading={
        <Text variant="row" color="textSecondary">
          {getCurrencySymbol(currency)}
        </Text>
      }
      {...textFieldProps}
    />
  );
}
