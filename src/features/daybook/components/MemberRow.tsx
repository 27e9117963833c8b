import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/shared/i18n';
import { useMemberName } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { sizes } from '@/shared/theme';
import { AmountRow, Avatar } from '@/shared/ui';

import type { MemberFigures } from '../model/figures';

interface MemberRowProps extends MemberFigures {
  onPress: () => void;
}

export function MemberRow({ memberId, figures, entryCount, onPress }: MemberRowProps) {
  const { t } = useTranslation('daybook');
  const { currency } = useBusiness();
  const name = useMemberName(memberId);
  // These lower a balance with no money in the till, so the owner sees them at once.
  const reductionCount = figures.reduction.entryCount;

  return (
    <AmountRow
      title={name}
      subtitle={joinDetails([
        t('entryCount', { count: entryCount }),
        reductionCount > 0 && t('reductionCount', { count: reductionCount }),
      ])}
      leading={<Avatar name={name} size={sizes.iconBadge} />}
      amount={figures.cash.amount}
      currency={currency}
      onPress={onPress}
    />
  );
}
