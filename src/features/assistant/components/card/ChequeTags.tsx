import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { Row, Tag } from '@/shared/ui';

import type { CardInput } from '../../model/cardForm';

export function ChequeTags({
  bank,
  number,
  dueDate,
}: Pick<CardInput, 'bank' | 'number' | 'dueDate'>) {
  const { t } = useTranslation('assistant');
  const language = useLanguage();
  if (!bank && !number && !dueDate) return null;

  return (
    <Row isWrapping>
      {bank ? <Tag icon="business-outline" label={bank} /> : null}
      {number ? <Tag label={t('card.chequeNumber', { number })} /> : null}
      {dueDate ? (
        <Tag
          icon="calendar-outline"
          label={t('card.dueOn', { date: formatDate(dueDate, language) })}
        />
      ) : null}
    </Row>
  );
}
