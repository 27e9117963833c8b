import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormField, ListRow, Text } from '@/shared/ui';

import { NumberField } from './NumberField';
import type { ChequeFormInput } from '../../model/chequeForm';
import { MAX_SERIES_LENGTH, MIN_SERIES_LENGTH } from '../../model/series';

/** Its message stands beside the input, since the footer can cover the line below it. */
export function ChequeCountField() {
  const { t } = useTranslation('cheques');
  const { control } = useFormContext<ChequeFormInput>();
  const hint = t('form.chequeCountHint', { min: MIN_SERIES_LENGTH, max: MAX_SERIES_LENGTH });

  return (
    <FormField
      control={control}
      name="chequeCount"
      render={({ error, ...field }) => (
        <ListRow
          title={t('form.chequeCount')}
          subtitle={
            <Text
              role={error ? 'alert' : undefined}
              variant="secondary"
              color={error ? 'error' : 'textSecondary'}
            >
              {error ?? hint}
            </Text>
          }
          accessory={
            <NumberField
              {...field}
              autoFocus
              isLabelHidden
              label={t('form.chequeCount')}
              style={styles.input}
            />
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ input: { width: 88 } });
