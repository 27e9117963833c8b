import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import type { CalendarDate } from '@/shared/lib/dates';
import { formatPeriod, getPeriod, type Period, type PeriodUnit } from '@/shared/lib/periods';

import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';

interface PeriodStepperProps {
  unit: PeriodUnit;
  value: Period;
  onChange: (period: Period) => void;
  today: CalendarDate;
}

export function PeriodStepper({ unit, value, onChange, today }: PeriodStepperProps) {
  const { t } = useTranslation('ui');
  const language = useLanguage();

  return (
    <Row>
      <IconButton
        isRepeatable
        icon="chevron-back"
        variant="tinted"
        accessibilityLabel={t(`period.previous.${unit}`)}
        onPress={() => onChange(getPeriod(unit, value.startDate, -1))}
      />
      <Text variant="row" align="center" aria-live="polite" style={styles.label}>
        {formatPeriod(value, language)}
      </Text>
      <IconButton
        isRepeatable
        icon="chevron-forward"
        variant="tinted"
        accessibilityLabel={t(`period.next.${unit}`)}
        isDisabled={value.endDate >= today}
        onPress={() => onChange(getPeriod(unit, value.startDate, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
