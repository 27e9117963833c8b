import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RAW_KIND_ICONS, type Draft } from '@/features/drafts';
import { useLanguage } from '@/shared/i18n';
import { formatShortDate, formatTime, getCalendarDate } from '@/shared/lib/dates';
import { useBusiness, useToday } from '@/shared/session';
import { SettingsGroup, SettingsRow } from '@/shared/ui';

/** Lists those of `drafts` that are notebook pages or spreadsheets. */
export function PendingImports({ drafts }: { drafts: Draft[] }) {
  const { t } = useTranslation(['imports', 'assistant']);
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useToday();
  const { timezone } = useBusiness();
  const imports = drafts.filter(({ documentType }) => documentType && documentType !== 'cheque');
  if (imports.length === 0) return null;

  function formatStatus({ isProcessing, errorCode, lineCount }: Draft): string {
    if (isProcessing) return t('assistant:card.reading');
    return errorCode ? t('status.failed') : t('assistant:card.lineCount', { count: lineCount });
  }

  function formatUploadTime({ createdAt }: Draft): string {
    const date = getCalendarDate(createdAt, timezone);
    return date === today
      ? formatTime(createdAt, timezone)
      : formatShortDate(date, language, today);
  }

  return (
    <SettingsGroup title={t('start.pending')}>
      {imports.map((draft) => (
        <SettingsRow
          key={draft.id}
          icon={RAW_KIND_ICONS[draft.rawKind]}
          tone={draft.errorCode ? 'warning' : 'brand'}
          label={formatStatus(draft)}
          description={draft.lines[0]?.name}
          value={formatUploadTime(draft)}
          onPress={() => navigation.navigate('ImportReview', { draftId: draft.id })}
        />
      ))}
    </SettingsGroup>
  );
}
