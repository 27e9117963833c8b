import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDueDate, TERM_STARTS, termDaysField } from '@/features/reminders';
import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { useToday } from '@/shared/session';
import { FormTextField } from '@/shared/ui';

import { ChoiceField } from './ChoiceField';
import type { CustomerFormInput } from '../../model/customerForm';

export function TermsFields() {
  const { t } = useTranslation('reminders');
  const language = useLanguage();
  const today = useToday();
  const { control } = useFormContext<CustomerFormInput>();
  const [daysText, termStart] = useWatch({ control, name: ['termDays', 'termStart'] });
  const termDays = termDaysField.safeParse(daysText).data ?? null;

  return (
    <>
      <FormTextField
        control={control}
        name="termDays"
        label={t('terms.dayCount')}
        placeholder={t('terms.none')}
        inputMode="numeric"
      />
      {termDays !== null && (
        <ChoiceField
          name="termStart"
          label={t('terms.start')}
          hint={t('terms.example', {
            date: formatDate(getDueDate(today, { termDays, termStart }), language),
          })}
          options={TERM_STARTS.map((value) => ({ value, label: t(`terms.starts.${value}`) }))}
        />
      )}
    </>
  );
}
