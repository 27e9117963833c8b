import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addDays, type CalendarDate } from '@/shared/lib/dates';
import { getPeriod } from '@/shared/lib/periods';
import { useToday } from '@/shared/session';
import { Chip, DateField, IconButton, Row } from '@/shared/ui';

interface PromiseDateFieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
}

export function PromiseDateField({ value, onChange }: PromiseDateFieldProps) {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const suggestions = [
    { label: t('promise.tomorrow'), date: addDays(today, 1) },
    { label: t('promise.nextWeek'), date: addDays(today, 7) },
    { label: t('terms.starts.month_end'), date: getPeriod('month', today).endDate },
  ];

  return (
    <>
      <Row align="flex-end">
        <DateField
          label={t('promise.date')}
          value={value}
          today={today}
          onChange={onChange}
          style={styles.dateField}
        />
        {value !== null && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            color="error"
            accessibilityLabel={t('promise.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      <Row isWrapping>
        {suggestions.map(({ label, date }) => (
          <Chip key={label} label={label} onPress={() => onChange(date)} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  dateField: { flex: 1 },
});
