import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBusiness, useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { AmountField, DateField, FormField } from '@/shared/ui';

import { NumberField } from './NumberField';
import type { SeriesFormInput } from '../../model/chequeForm';

export function SeriesRowFields({ index }: { index: number }) {
  const { t } = useTranslation('common');
  const { control } = useFormContext<SeriesFormInput>();
  const { currency } = useBusiness();
  const today = useToday();

  return (
    <View style={styles.fields}>
      <FormField
        control={control}
        name={`cheques.${index}.amount`}
        render={(field) => <AmountField {...field} label={t('amount')} currency={currency} />}
      />
      <FormField
        control={control}
        name={`cheques.${index}.number`}
        render={(field) => <NumberField {...field} label={t('chequeNumber')} />}
      />
      <FormField
        control={control}
        name={`cheques.${index}.dueDate`}
        render={(field) => <DateField {...field} label={t('dueDate')} today={today} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
