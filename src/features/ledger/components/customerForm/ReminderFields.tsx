import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REMINDER_TONES } from '@/features/reminders';
import { LANGUAGES } from '@/shared/i18n';
import { Card, FormField, Section, SwitchRow } from '@/shared/ui';

import { ChoiceField } from './ChoiceField';
import type { CustomerFormInput } from '../../model/customerForm';

export function ReminderFields() {
  const { t } = useTranslation(['ledger', 'common', 'reminders']);
  const { control } = useFormContext<CustomerFormInput>();
  const hasPhone = useWatch({ control, name: 'phoneE164' }).text.trim() !== '';

  return (
    <>
      <Section title={t('customerForm.reminders')}>
        <Card>
          <ChoiceField
            name="language"
            label={t('customerForm.language')}
            options={LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
          />
          <ChoiceField
            name="tone"
            label={t('customerForm.tone')}
            options={REMINDER_TONES.map((value) => ({ value, label: t(`common:tones.${value}`) }))}
          />
        </Card>
      </Section>
      <Card isPadded={false}>
        <FormField
          control={control}
          name="autoRemind"
          render={(field) => (
            <SwitchRow
              {...field}
              label={t('reminders:monthly.label')}
              description={t(hasPhone ? 'reminders:monthly.hint' : 'reminders:monthly.needsPhone')}
            />
          )}
        />
      </Card>
    </>
  );
}
