import { useTranslation } from 'react-i18next';

import { parseApiAmount } from '@/shared/lib/money';
import { useBusiness } from '@/shared/session';
import { sizes } from '@/shared/theme';
import { AmountRow, Avatar, SettingsGroup } from '@/shared/ui';

import { getLineEffect, type DraftLine } from '../../model/reviewLine';

const EFFECT_COLORS = {
  owed: 'text',
  sale: 'text',
  credit: 'payment',
  payment: 'payment',
  cheque: 'cheque',
} as const;

/** Shows two lines as they are read: a debt and a credit, if the file has both. */
export function SampleLines({ lines }: { lines: DraftLine[] }) {
  const { t } = useTranslation('imports');
  const { currency } = useBusiness();
  const [first, ...others] = lines.flatMap(({ id, name, kind, amount }) =>
    amount === null ? [] : { id, name, kind, amount: parseApiAmount(amount) },
  );
  if (!first) return null;
  const second = others.find(({ amount }) => amount * first.amount < 0) ?? others[0];

  return (
    <SettingsGroup title={t('columns.readAs')}>
      {(second ? [first, second] : [first]).map(({ id, name, kind, amount }) => (
        <AmountRow
          key={id}
          isCompact
          title={name || t('line.noName')}
          subtitle={t(`effects.${getLineEffect(kind, amount)}`)}
          leading={<Avatar name={name} size={sizes.iconBadge} />}
          amount={Math.abs(amount)}
          currency={currency}
          amountColor={EFFECT_COLORS[getLineEffect(kind, amount)]}
        />
      ))}
    </SettingsGroup>
  );
}
