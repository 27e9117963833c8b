import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { useMemberName } from '@/shared/outbox';
import { spacing } from '@/shared/theme';
import { Chip, Row } from '@/shared/ui';

import type { FilterProps } from './FilterButton';

/** A removable chip for each filter that is set. */
export function FilterChips({ filters, onChange }: FilterProps) {
  const { t } = useTranslation(['activity', 'ledger']);
  const language = useLanguage();
  const { memberId, from, to } = filters;
  const labels = {
    memberId: useMemberName(memberId ?? null),
    from: from ? t('filters.from', { date: formatDate(from, language) }) : '',
    to: to ? t('filters.to', { date: formatDate(to, language) }) : '',
  };
  const activeFilters = Object.entries(labels).filter(([, label]) => label !== '');

  if (activeFilters.length === 0) return null;
  return (
    <Row isWrapping style={styles.chips}>
      {activeFilters.map(([name, label]) => (
        <Chip
          key={name}
          icon="close"
          label={label}
          accessibilityLabel={t('ledger:listOptions.remove', { option: label })}
          onPress={() => onChange({ ...filters, [name]: undefined })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacing.sm },
});
