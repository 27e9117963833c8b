import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { MinorUnits } from '@/shared/lib/money';
import { useFormatAmount } from '@/shared/session';

/** Returns a formatter for a balance in a sentence. A negative one reads `₪35.00 credit`. */
export function useFormatBalance(): (balance: MinorUnits) => string {
  const { t } = useTranslation('common');
  const formatAmount = useFormatAmount();

  return useCallback(
    (balance) =>
      balance < 0 ? t('creditAmount', { amount: formatAmount(-balance) }) : formatAmount(balance),
    [t, formatAmount],
  );
}
