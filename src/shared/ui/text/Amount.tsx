import { useLanguage } from '@/shared/i18n';
import { formatMoney, formatMoneyChange, type MinorUnits } from '@/shared/lib/money';

import { NumericText, type NumericTextProps } from './NumericText';

interface AmountProps extends Omit<NumericTextProps, 'children'> {
  amount: MinorUnits;
  currency: string;
  /** Shows a plus sign on a positive amount. */
  isSigned?: boolean;
}

export function Amount({ amount, currency, isSigned, ...textProps }: AmountProps) {
  const language = useLanguage();
  const format = isSigned ? formatMoneyChange : formatMoney;

  return (
    <NumericText weight={textProps.variant ? undefined : 'bold'} {...textProps}>
      {format(amount, currency, language)}
    </NumericText>
  );
}
