import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMaxEntryDate } from '@/features/entries';
import { PhotoFieldButton, type PhotoField } from '@/features/media';
import { useToday } from '@/shared/session';
import { DateField, FieldFrame, FormField, FormTextField, Row } from '@/shared/ui';

import type { EntryFormInput, EntryFormOutput } from '../../model/entryForm';

interface EntryDetailFieldsProps {
  control: Control<EntryFormInput, unknown, EntryFormOutput>;
  /** Absent in a correction, where the entry keeps its photo. */
  photoField: PhotoField | undefined;
  isNoteInternal: boolean;
  canShowHint: boolean;
}

export function EntryDetailFields({
  control,
  photoField,
  isNoteInternal,
  canShowHint,
}: EntryDetailFieldsProps) {
  const { t } = useTranslation(['common', 'ledger']);
  const today = useToday();
  const hasNote = useWatch({ control, name: 'note' }) !== '';
  const hint = t(isNoteInternal ? 'ledger:quickEntry.internalNote' : 'noteVisibility');

  return (
    <FieldFrame isLabelHidden label={t('note')} hint={hasNote && canShowHint ? hint : undefined}>
      <Row isWrapping align="flex-start">
        <FormTextField
          control={control}
          name="note"
          isLabelHidden
          label={t('note')}
          placeholder={t('note')}
          icon="create-outline"
          enterKeyHint="done"
          style={styles.note}
        />
        <FormField
          control={control}
          name="occurredOn"
          render={(field) => (
            <DateField
              {...field}
              isLabelHidden
              label={t('date')}
              today={today}
              maximumDate={getMaxEntryDate(today)}
            />
          )}
        />
        {photoField && <PhotoFieldButton field={photoField} />}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1, minWidth: '33%' },
});
