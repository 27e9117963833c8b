import { memo, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseAmount } from '@/shared/lib/amountParser';
import { useBusiness, useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { AmountRow, Banner, Icon } from '@/shared/ui';

import { SeriesRowFields } from './SeriesRowFields';
import { useDuplicateWarning } from '../../hooks/useDuplicateWarning';
import type { SeriesFormInput } from '../../model/chequeForm';
import { DateTile } from '../DateTile';

interface SeriesRowProps {
  index: number;
  chequeCount: number;
  isNumberRepeated: boolean;
}

/** A cheque of the preview, which expands into its fields. */
export const SeriesRow = memo(function SeriesRow(props: SeriesRowProps) {
  const { index, chequeCount, isNumberRepeated } = props;
  const { t } = useTranslation('cheques');
  const { control, trigger } = useFormContext<SeriesFormInput>();
  const { currency } = useBusiness();
  const today = useToday();
  const [isOpened, setIsOpened] = useState(false);
  const { errors } = useFormState({ control });
  // An invalid row is expanded, so that no error is hidden.
  const isExpanded = isOpened || errors.cheques?.[index] !== undefined;
  const cheque = useWatch({ control, name: `cheques.${index}` });
  const duplicateWarning = useDuplicateWarning(cheque);
  const warning = isNumberRepeated ? t('series.repeatedNumber') : duplicateWarning;
  const year = cheque.dueDate.slice(0, 'YYYY'.length);

  async function collapseIfValid() {
    setIsOpened(!(await trigger(`cheques.${index}`)));
  }

  return (
    <>
      <AmountRow
        aria-expanded={isExpanded}
        leading={<DateTile date={cheque.dueDate} tone={warning ? 'warning' : 'cheque'} />}
        title={cheque.number}
        subtitle={t(today.startsWith(year) ? 'series.position' : 'series.positionWithYear', {
          position: index + 1,
          total: chequeCount,
          year,
        })}
        currency={currency}
        amount={parseAmount(cheque.amount, currency).amount}
        accessory={
          <Icon
            name={isExpanded ? 'chevron-up' : 'create-outline'}
            size={18}
            color="textSecondary"
          />
        }
        onPress={isExpanded ? collapseIfValid : () => setIsOpened(true)}
      />
      {warning && <Banner tone="warning" message={warning} style={styles.warning} />}
      {isExpanded && <SeriesRowFields index={index} />}
    </>
  );
});

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
