import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getMaxEntryDate } from '@/features/entries';
import { useToday } from '@/shared/session';
import { Card, DateField, FormField, FormTextField } from '@/shared/ui';

import type { ChequeFormInput } from '../../model/chequeForm';

/** The fields that most cheques leave as they are. The date and the note are those of its entry. */
export function ChequeDetailsCard({ hasEntryFields = true }: { hasEntryFields?: boolean }) {
  const { t } = useTranslation('cheques');
  const { control } = useFormContext<ChequeFormInput>();
  const today = useToday();

  return (
    <Card>
      {hasEntryFields && (
        <FormField
          control={control}
          name="occurredOn"
          render={(field) => (
            <DateField
              {...field}
              label={t('form.receivedOn')}
              today={today}
              maximumDate={getMaxEntryDate(today)}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="drawerName"
        label={t('form.drawerName')}
        hint={t('form.drawerNameHint')}
        autoCapitalize="words"
        autoComplete="off"
      />
      {hasEntryFields && <FormTextField control={control} name="note" label={t('form.note')} />}
    </Card>
  );
}
