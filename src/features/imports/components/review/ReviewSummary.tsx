import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useLanguage } from '@/shared/i18n';
import { formatShortDate, type CalendarDate } from '@/shared/lib/dates';
import { sumAmounts } from '@/shared/lib/money';
import { useServices } from '@/shared/services';
import { useBusiness, useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Amount, Button, Row, Text, TextLink } from '@/shared/ui';

import type { ReviewLine } from '../../model/reviewLine';

interface ReviewSummaryProps {
  lines: ReviewLine[];
  occurredOn: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
  onImport: () => void;
}

export function ReviewSummary({ lines, occurredOn, onDateChange, onImport }: ReviewSummaryProps) {
  const { t } = useTranslation(['imports', 'common']);
  const { DatePicker } = useServices();
  const { currency } = useBusiness();
  const language = useLanguage();
  const today = useToday();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const checkedLines = lines.filter((line) => line.isChecked);
  const total = sumAmounts(checkedLines.map((line) => line.amount ?? 0));
  const dateLabel =
    occurredOn === today
      ? t('review.datedToday')
      : t('review.dated', { date: formatShortDate(occurredOn, language, today) });

  function selectDate(date: CalendarDate) {
    setIsPickerOpen(false);
    onDateChange(date);
  }

  return (
    <>
      <Row justify="space-between" style={styles.summary}>
        <Row isWrapping style={styles.description}>
          <Text variant="secondary" color="textSecondary">
            {t('review.checkedCount', { count: checkedLines.length })}
          </Text>
          {checkedLines.some((line) => line.occurredOn === null) && (
            <TextLink label={dateLabel} onPress={() => setIsPickerOpen(true)} />
          )}
        </Row>
        <View style={styles.total}>
          <Amount amount={total} currency={currency} align="end" />
        </View>
      </Row>
      {!isKeyboardVisible && (
        <Button
          label={t('review.import')}
          isDisabled={checkedLines.length === 0}
          onPress={onImport}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          title={t('common:date')}
          value={occurredOn}
          maximumDate={today}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.xxs },
  description: { flex: 1, rowGap: 0 },
  total: { maxWidth: '55%' },
});
