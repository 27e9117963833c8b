import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { convertFromLocalDate, convertToLocalDate } from '@/shared/lib/dates';
import type { DatePickerProps } from '@/shared/services';
import { useTheme } from '@/shared/theme';
import { Button, ModalSheet } from '@/shared/ui';

/** iOS's date picker. It also reports a change of month or year, so the choice is confirmed. */
export function CalendarSheet(props: DatePickerProps) {
  const { title, value, maximumDate, onSelect, onDismiss } = props;
  const { t } = useTranslation('common');
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <ModalSheet
      isVisible
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('done')} onPress={() => onSelect(selectedDate)} />}
    >
      <DateTimePicker
        maximumDate={maximumDate ? convertToLocalDate(maximumDate) : undefined}
        value={convertToLocalDate(selectedDate)}
        display="inline"
        locale={`${language}@calendar=gregorian;numbers=latn`}
        accentColor={colors.brand}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(convertFromLocalDate(date))}
        style={styles.calendar}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
