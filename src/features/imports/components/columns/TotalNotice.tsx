import { useTranslation } from 'react-i18next';

import { parseApiAmount } from '@/shared/lib/money';
import { useFormatAmount } from '@/shared/session';
import { Banner } from '@/shared/ui';

import type { Preview } from '../../model/mapping';

/** Gives the sum of the lines, and compares it with the file's own total. */
export function TotalNotice({ preview }: { preview: Preview }) {
  const { t } = useTranslation('imports');
  const formatAmount = useFormatAmount();
  const total = parseApiAmount(preview.total);
  const fileTotal = preview.fileTotal === null ? null : parseApiAmount(preview.fileTotal);

  function compareTotals() {
    if (fileTotal === null) return { key: 'alone', tone: 'info' } as const;
    return fileTotal === total
      ? ({ key: 'same', tone: 'brand' } as const)
      : ({ key: 'different', tone: 'warning' } as const);
  }

  const { key, tone } = compareTotals();
  const sentences = [
    t(`total.${key}`, {
      customers: t('total.customerCount', { count: preview.customerCount }),
      total: formatAmount(total),
      fileTotal: formatAmount(fileTotal ?? 0),
    }),
    preview.voidRowCount > 0 && t('total.leftOut', { rowCount: preview.voidRowCount }),
  ];
  return <Banner tone={tone} message={sentences.filter(Boolean).join(' ')} />;
}
