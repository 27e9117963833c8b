import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, SettingsGroup, SwitchRow } from '@/shared/ui';

import { ChequeCountField } from './ChequeCountField';
import type { ChequeFormInput } from '../../model/chequeForm';

interface ChequeOptionsProps {
  canBeSeries: boolean;
  canBeDeducted: boolean;
}

export function ChequeOptions({ canBeSeries, canBeDeducted }: ChequeOptionsProps) {
  const { t } = useTranslation('cheques');
  const { control } = useFormContext<ChequeFormInput>();
  const isSeries = useWatch({ control, name: 'isSeries' });

  return (
    <SettingsGroup>
      {canBeSeries && (
        <FormField
          control={control}
          name="isSeries"
          render={(field) => (
            <SwitchRow
              {...field}
              label={t('form.series')}
              description={t('form.seriesDescription')}
            />
          )}
        />
      )}
      {isSeries && <ChequeCountField />}
      {canBeDeducted && (
        <FormField
          control={control}
          name="alreadyDeducted"
          render={(field) => (
            <SwitchRow
              {...field}
              label={t('form.alreadyDeducted')}
              description={t('form.alreadyDeductedDescription')}
            />
          )}
        />
      )}
    </SettingsGroup>
  );
}
