import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { formatDate, getMonthStart, type CalendarDate } from '@/shared/lib/dates';
import { useBusiness } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Amount, Checkbox, SectionHeader } from '@/shared/ui';

import type { ChequeSelection } from '../../hooks/useChequeSelection';
import type { DueSection } from '../../model/dueDates';

interface DueSectionHeaderProps {
  section: DueSection;
  today: CalendarDate;
  selection: ChequeSelection;
}

export function DueSectionHeader({ section, today, selection }: DueSectionHeaderProps) {
  const { key, total, data: cheques } = section;
  const { selectedIds, setSelected } = selection;
  const { t } = useTranslation('cheques');
  const language = useLanguage();
  const { currency } = useBusiness();
  const color = key === 'due' ? 'debt' : 'textSecondary';

  function formatTitle(): string {
    if (key === 'due' || key === 'nextWeek') return t(`groups.${key}`);
    if (key === getMonthStart(today)) return t('groups.thisMonth');
    return formatDate(key, language, 'monthYear');
  }

  return (
    <SectionHeader
      title={formatTitle()}
      color={color}
      trailing={
        <>
          <Amount amount={total} currency={currency} variant="label" color={color} align="end" />
          {selectedIds && (
            <View style={styles.checkbox}>
              <Checkbox
                value={cheques.every(({ id }) => selectedIds.has(id))}
                accessibilityLabel={t('selection.group', { group: formatTitle() })}
                onChange={(isSelected) => setSelected(cheques, isSelected)}
              />
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Lines up with the rows' checkboxes, and adds no height.
  checkbox: { margin: -spacing.sm, marginEnd: -spacing.xxs },
});
