import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { FormField, SettingsGroup, SwitchRow } from '@/shared/ui';

import { NumberField } from './NumberField';
import type { ChequeFormInput } from '../../model/chequeForm';

export function ChequeOptions({ canBeSeries }: { canBeSeries: boolean }) {
  const { t } = useTranslation('cheques');
  const { control } = useFormContext<ChequeFormInput>();
  const isSeries = useWatch({ control, name: 'isSeries' });

  return (
    <SettingsGroup>
      {canBeSeries && (
        <View>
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
          {isSeries && (
            <FormField
              control={control}
              name="chequeCount"
              render={(field) => (
                <NumberField
                  {...field}
                  autoFocus
                  label={t('form.chequeCount')}
                  style={styles.chequeCount}
                />
              )}
            />
          )}
        </View>
      )}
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
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  chequeCount: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
