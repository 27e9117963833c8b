import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LanguageControl } from '@/features/auth';
import { FieldFrame, FormField, FormTextField, SelectField } from '@/shared/ui';

import { useCurrencyOptions } from '../hooks/useCurrencyOptions';
import { useTimeZoneOptions } from '../hooks/useTimeZoneOptions';
import type { BusinessSetupValues } from '../model/businessForm';

/** The business's settings, bound to the enclosing FormProvider. */
export function BusinessFields() {
  const { t } = useTranslation(['business', 'common']);
  const { control } = useFormContext<BusinessSetupValues>();
  const currencyOptions = useCurrencyOptions();
  const timeZoneOptions = useTimeZoneOptions(useWatch({ control, name: 'timezone' }));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormField
        control={control}
        name="currency"
        render={(field) => (
          <SelectField
            {...field}
            label={t('currency')}
            icon="cash-outline"
            options={currencyOptions}
          />
        )}
      />
      <FormField
        control={control}
        name="timezone"
        render={(field) => (
          <SelectField
            {...field}
            label={t('timeZone')}
            icon="time-outline"
            options={timeZoneOptions}
          />
        )}
      />
      <FormField
        control={control}
        name="language"
        render={({ value, onChange }) => (
          <FieldFrame label={t('common:language')}>
            <LanguageControl value={value} onChange={onChange} />
          </FieldFrame>
        )}
      />
    </>
  );
}
