import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { convertFromLocalDate, convertToLocalDate } from '@/shared/lib/dates';
import type { DatePickerProps } from '@/shared/services';

/** Android's date picker. It opens once: the library's component resets it on every render. */
export function CalendarDialog(props: DatePickerProps): null {
  const { t } = useTranslation('common');
  const selectDate = useEffectEvent((date: Date) => props.onSelect(convertFromLocalDate(date)));
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      maximumDate: props.maximumDate ? convertToLocalDate(props.maximumDate) : undefined,
      value: convertToLocalDate(props.value),
      positiveButton: { label: t('ok') },
      negativeButton: { label: t('cancel') },
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: props.onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
