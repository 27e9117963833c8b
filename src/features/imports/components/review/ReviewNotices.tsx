import { useTranslation } from 'react-i18next';

import type { Draft } from '@/features/drafts';
import { useLanguage } from '@/shared/i18n';
import { formatShortDate } from '@/shared/lib/dates';
import { useToday } from '@/shared/session';
import { Banner } from '@/shared/ui';

import { TotalNotice } from '../columns/TotalNotice';

/** What concerns the whole page or file: an earlier import of it, and its total. */
export function ReviewNotices({ draft }: { draft: Draft }) {
  const { t } = useTranslation('imports');
  const language = useLanguage();
  const today = useToday();
  const repeatedLines = draft.lines.filter((line) => line.importedOn);
  const importedOn = repeatedLines[0]?.importedOn;
  const { preview } = draft;

  return (
    <>
      {importedOn && (
        <Banner
          tone="warning"
          title={t('repeat.title', { date: formatShortDate(importedOn, language, today) })}
          message={t('repeat.message', { lineCount: repeatedLines.length })}
        />
      )}
      {preview && (preview.fileTotal !== null || preview.voidRowCount > 0) && (
        <TotalNotice preview={preview} />
      )}
    </>
  );
}
