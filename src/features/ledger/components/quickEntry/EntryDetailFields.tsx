import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMaxEntryDate } from '@/features/entries';
import { PhotoFieldButton, type PhotoField } from '@/features/media';
import { useToday } from '@/shared/session';
import { DateField, FieldFrame, FormField, FormTextField, Row } from '@/shared/ui';

import type { EntryFormInput, EntryFormOutput } from '../../model/entryForm';

interface EntryDetailFieldsProps {
  control: Control<EntryFormInput, unknown, EntryFormOutput>;
  photoField: PhotoField;
}

export function EntryDetailFields({ control, photoField }: EntryDetailFieldsProps) {
  const { t } = useTranslation('common');
  const today = useToday();

  return (
    <FieldFrame isLabelHidden label={t('note')} hint={t('noteVisibility')}>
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
        <PhotoFieldButton field={photoField} />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1, minWidth: '33%' },
});
