import { useTranslation } from 'react-i18next';

import { useBusiness } from '@/shared/session';
import { AmountRow, IconBadge, SettingsGroup } from '@/shared/ui';

import type { Figures } from '../model/figures';
import { LINES, type Line } from '../model/lines';

interface LineRowsProps {
  title?: string;
  lines: Line[];
  figures: Figures;
  onOpenLine: (line: Line) => void;
}

/** A row for each of `lines` that has entries. */
export function LineRows({ title, lines, figures, onOpenLine }: LineRowsProps) {
  const { t } = useTranslation('daybook');
  const { currency } = useBusiness();
  const usedLines = lines.filter((line) => figures[line].entryCount > 0);

  if (usedLines.length === 0) return null;
  return (
    <SettingsGroup title={title}>
      {usedLines.map((line) => (
        <AmountRow
          key={line}
          title={t(`lines.${line}`)}
          subtitle={t('entryCount', { count: figures[line].entryCount })}
          leading={<IconBadge icon={LINES[line].icon} tone={LINES[line].tone} />}
          amount={figures[line].amount}
          amountColor={LINES[line].tone}
          currency={currency}
          onPress={() => onOpenLine(line)}
        />
      ))}
    </SettingsGroup>
  );
}
