import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/shared/i18n';
import { Banner } from '@/shared/ui';

import { useColumnName } from '../../hooks/useColumnName';
import type { Preview } from '../../model/mapping';

/** Says what to check, with one sentence for all the columns of each kind of question. */
export function MappingQuestions({ preview }: { preview: Preview }) {
  const { t } = useTranslation('imports');
  const getColumnName = useColumnName(preview);
  const codes = [...new Set(preview.questions.map(({ code }) => code))];

  const sentences = codes.flatMap((code) => {
    // DeductionQuestion asks this one.
    if (code === 'already_deducted') return [];
    const questions = preview.questions.filter((question) => question.code === code);
    const names = questions.map(
      ({ columnIndex }) => columnIndex !== null && getColumnName(columnIndex),
    );
    const texts = questions.map(({ text }) => text);
    return t(`questions.${code}`, { columns: joinDetails(names), texts: joinDetails(texts) });
  });

  if (sentences.length === 0) return null;
  return <Banner tone="warning" icon="help-circle" message={sentences.join('\n')} />;
}
