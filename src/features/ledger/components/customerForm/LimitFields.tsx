import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBusiness } from '@/shared/session';
import { AmountField, FormField } from '@/shared/ui';

import { ChoiceField } from './ChoiceField';
import { LIMIT_MODES, type CustomerFormInput } from '../../model/customerForm';

export function LimitFields() {
  const { t } = useTranslation('ledger');
  const { currency } = useBusiness();
  const { control } = useFormContext<CustomerFormInput>();
  const [limitText, limitMode] = useWatch({ control, name: ['limitAmount', 'limitMode'] });
  const hasLimit = limitText.trim() !== '';

  return (
    <>
      <FormField
        control={control}
        name="limitAmount"
        render={(field) => (
          <AmountField
            {...field}
            currency={currency}
            label={t('customerForm.limit')}
            hint={hasLimit ? undefined : t('customerForm.limitHint')}
          />
        )}
      />
      {hasLimit && (
        <ChoiceField
          name="limitMode"
          label={t('customerForm.limitMode')}
          hint={t(`customerForm.limitModeHints.${limitMode}`)}
          options={LIMIT_MODES.map((value) => ({
            value,
            label: t(`customerForm.limitModes.${value}`),
          }))}
        />
      )}
    </>
  );
}
