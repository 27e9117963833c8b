import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/shared/api';
import { spacing } from '@/shared/theme';
import { Banner, Button, ErrorBanner, ScrollScreen, Text } from '@/shared/ui';

import { ColumnTable } from './ColumnTable';
import { DeductionQuestion } from './DeductionQuestion';
import { MappingOptions } from './MappingOptions';
import { MappingQuestions } from './MappingQuestions';
import { SampleLines } from './SampleLines';
import { TotalNotice } from './TotalNotice';
import { ValueMeanings } from './ValueMeanings';
import { useMappingChange } from '../../hooks/useMappingChange';
import { canConfirmMapping, type MappingEdits, type SheetDraft } from '../../model/mapping';

interface ColumnCheckProps {
  draft: SheetDraft;
  header: ReactNode;
  /** For a failure of one of the header's actions. */
  errorBanner: ReactNode;
  hasLineEdits: boolean;
  onLinesReplaced: () => void;
  onDone: () => void;
}

/** Shows how a spreadsheet is read. Each change reads it again, and shows the result. */
export function ColumnCheck({
  draft,
  header,
  errorBanner,
  hasLineEdits,
  onLinesReplaced,
  onDone,
}: ColumnCheckProps) {
  const { t } = useTranslation('imports');
  const { mapping, preview } = draft;
  const { changeMapping, isReading, error } = useMappingChange(draft.id, {
    hasLineEdits,
    onChanged({ isPreview }) {
      onLinesReplaced();
      if (!isPreview) onDone();
    },
  });
  const previewMapping = (edits: MappingEdits) =>
    changeMapping({ mapping: edits, isPreview: true });
  const isAskingAboutValues = preview.questions.some(({ code }) => code === 'column_values');
  const editorProps = { mapping, preview, onChange: previewMapping };

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {errorBanner}
          {hasErrorCode(error, 'validation_failed') ? (
            <Banner tone="error" message={t('columns.sheetUnreadable')} />
          ) : (
            error && <ErrorBanner error={error} />
          )}
          <Button
            label={t('columns.review', { count: draft.lineCount })}
            isLoading={isReading}
            isDisabled={!canConfirmMapping(draft)}
            onPress={draft.needsMapping ? () => changeMapping({ mapping }) : onDone}
          />
        </>
      }
    >
      <View aria-busy={isReading} style={[styles.content, isReading && styles.busy]}>
        <Text variant="secondary" color="textSecondary">
          {t('columns.hint', { count: preview.rowCount })}
        </Text>
        <MappingQuestions preview={preview} />
        {mapping.rowKind === 'cheque' && (
          <DeductionQuestion mapping={mapping} onChange={previewMapping} />
        )}
        <ColumnTable {...editorProps} />
        {isAskingAboutValues && <ValueMeanings {...editorProps} />}
        <SampleLines lines={draft.lines} />
        {draft.lineCount > 0 && <TotalNotice preview={preview} />}
        <MappingOptions {...editorProps} />
        {!isAskingAboutValues && <ValueMeanings {...editorProps} />}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  busy: { opacity: 0.6, pointerEvents: 'none' },
});
