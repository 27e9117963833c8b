import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@/shared/lib/dates';
import { getPeriod, movePeriodEnd, type Period } from '@/shared/lib/periods';
import { spacing } from '@/shared/theme';

import { DateField } from './DateField';
import { PeriodStepper } from './PeriodStepper';
import { Chip } from '../controls/Chip';
import { Row } from '../layout/Row';

interface PeriodPickerProps {
  value: Period;
  onChange: (period: Period) => void;
  /** In the business's time zone. */
  today: CalendarDate;
}

/** Chooses any month, any year or a range of dates. */
export function PeriodPicker({ value, onChange, today }: PeriodPickerProps) {
  const { t } = useTranslation('ui');
  const options = [
    { label: t('period.thisMonth'), period: getPeriod('month', today) },
    { label: t('period.lastMonth'), period: getPeriod('month', today, -1) },
    { label: t('period.thisYear'), period: getPeriod('year', today) },
    { label: t('period.otherDates'), period: { ...value, unit: null } },
  ];

  return (
    <View style={styles.picker}>
      <Row isWrapping role="radiogroup" accessibilityLabel={t('period.label')}>
        {options.map(({ label, period }) => (
          <View key={label} style={styles.half}>
            <Chip
              label={label}
              isSelected={period.unit === value.unit && period.startDate === value.startDate}
              onPress={() => onChange(period)}
            />
          </View>
        ))}
      </Row>
      {value.unit ? (
        <PeriodStepper unit={value.unit} value={value} onChange={onChange} today={today} />
      ) : (
        <Row isWrapping>
          {(['startDate', 'endDate'] as const).map((end) => (
            <DateField
              key={end}
              label={t(`period.${end}`)}
              value={value[end]}
              today={today}
              onChange={(date) => onChange(movePeriodEnd(value, end, date))}
              style={styles.dateField}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  half: { flexGrow: 1, minWidth: '48%' },
  dateField: { flexGrow: 1, flexBasis: 160 },
});
