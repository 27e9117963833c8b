import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLedger } from '@/shared/outbox';
import { useToday } from '@/shared/session';
import { Button, ChipGroup, DateField, IconButton, ModalSheet, Row } from '@/shared/ui';

import { setDateFilter, type ActivityFilters } from '../model/filters';

export interface FilterProps {
  filters: ActivityFilters;
  onChange: (filters: ActivityFilters) => void;
}

export function FilterButton({ filters, onChange }: FilterProps) {
  const { t } = useTranslation(['activity', 'common', 'ui']);
  const today = useToday();
  const { memberNamesById } = useLedger();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const memberOptions = [...memberNamesById].map(([value, label]) => ({ value, label }));

  return (
    <>
      <IconButton
        icon="options-outline"
        accessibilityLabel={t('filters.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet
        title={t('filters.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label={t('common:done')} onPress={() => setIsSheetVisible(false)} />}
      >
        <ChipGroup
          label={t('filters.member')}
          options={[{ value: '', label: t('filters.allMembers') }, ...memberOptions]}
          value={filters.memberId ?? ''}
          onChange={(memberId) => onChange({ ...filters, memberId: memberId || undefined })}
        />
        <Row isWrapping>
          {(['from', 'to'] as const).map((end) => (
            <DateField
              key={end}
              label={t(end === 'from' ? 'ui:period.startDate' : 'ui:period.endDate')}
              placeholder={t('filters.anyDate')}
              value={filters[end] ?? null}
              today={today}
              maximumDate={today}
              onChange={(date) => onChange(setDateFilter(filters, end, date))}
              style={styles.dateField}
            />
          ))}
        </Row>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  dateField: { flexGrow: 1, flexBasis: 160 },
});
