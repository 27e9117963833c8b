import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { addDays, formatDate, formatShortDate, type CalendarDate } from '@/shared/lib/dates';
import { useServices } from '@/shared/services';
import { sizes, spacing } from '@/shared/theme';
import { Icon, IconButton, PressableScale, Row, Text } from '@/shared/ui';

interface DayStepperProps {
  date: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DayStepper({ date, today, onChange }: DayStepperProps) {
  const { t } = useTranslation(['daybook', 'common']);
  const language = useLanguage();
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function formatDayName(): string {
    if (date === today) return t('common:today');
    return date === addDays(today, -1)
      ? t('common:yesterday')
      : formatDate(date, language, 'weekday');
  }

  const label = t('day', {
    dayName: formatDayName(),
    date: formatShortDate(date, language, today),
  });
  return (
    <Row>
      <IconButton
        isRepeatable
        icon="chevron-back"
        accessibilityLabel={t('previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <PressableScale
        accessibilityLabel={`${t('common:date')}, ${label}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Text variant="row" align="center" aria-live="polite" style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={16} />
      </PressableScale>
      <IconButton
        isRepeatable
        icon="chevron-forward"
        accessibilityLabel={t('nextDay')}
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('common:date')}
          value={date}
          maximumDate={today}
          onSelect={(selectedDate) => {
            setIsPickerOpen(false);
            onChange(selectedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  label: { flexShrink: 1 },
});
