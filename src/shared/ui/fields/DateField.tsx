import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatDate, type CalendarDate } from '@/shared/lib/dates';
import { useServices } from '@/shared/services';

import { PickerField, type PickerFieldProps } from './PickerField';

interface DateFieldProps extends PickerFieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** In the business's time zone. The picker opens on it while `value` is empty. */
  today: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({ value, onChange, today, maximumDate, ...field }: DateFieldProps) {
  const { t } = useTranslation(['ui', 'common']);
  const language = useLanguage();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function formatValue(date: CalendarDate): string {
    return date === today ? t('common:today') : formatDate(date, language);
  }

  return (
    <>
      <PickerField
        icon="calendar-outline"
        placeholder={t('chooseDate')}
        {...field}
        valueText={value ? formatValue(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={field.label}
          value={value || today}
          maximumDate={maximumDate}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
