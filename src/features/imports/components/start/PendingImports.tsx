import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RAW_KIND_ICONS, useFormatCreationTime, type Draft } from '@/features/drafts';
import { SettingsGroup, SettingsRow } from '@/shared/ui';

/** Lists those of `drafts` that are notebook pages or spreadsheets. */
export function PendingImports({ drafts }: { drafts: Draft[] }) {
  const { t } = useTranslation(['imports', 'assistant']);
  const navigation = useNavigation();
  const formatCreationTime = useFormatCreationTime();
  const imports = drafts.filter(({ documentType }) => documentType && documentType !== 'cheque');
  if (imports.length === 0) return null;

  function formatStatus({ isProcessing, errorCode, needsMapping, lineCount }: Draft): string {
    if (isProcessing) return t('assistant:card.reading');
    if (needsMapping) return t('columns.title');
    return errorCode ? t('status.failed') : t('assistant:card.lineCount', { count: lineCount });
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
          value={formatCreationTime(draft)}
          onPress={() => navigation.navigate('ImportReview', { draftId: draft.id })}
        />
      ))}
    </SettingsGroup>
  );
}
