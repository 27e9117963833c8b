import { useTranslation } from 'react-i18next';

import { findRoundedAmount } from '@/shared/lib/amountParser';
import { formatApiAmount, type MinorUnits } from '@/shared/lib/money';

import { Button } from '../controls/Button';

interface RoundingOfferProps {
  amountText: string;
  currency: string;
  onAccept: (amount: MinorUnits) => void;
}

/** Offers 18.38 for 18.375 in a currency with three decimals. Otherwise it renders nothing. */
export function RoundingOffer({ amountText, currency, onAccept }: RoundingOfferProps) {
  const { t } = useTranslation('common');
  const amount = findRoundedAmount(amountText, currency);

  if (amount === null) return null;
  return (
    <Button
      variant="tinted"
      size="small"
      label={t('roundTo', { amount: formatApiAmount(amount) })}
      onPress={() => onAccept(amount)}
    />
  );
}
