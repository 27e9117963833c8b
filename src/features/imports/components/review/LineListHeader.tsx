import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Draft } from '@/features/drafts';
import { sizes, spacing } from '@/shared/theme';
import { Checkbox, Chip, Row, SearchField, Text, TextLink } from '@/shared/ui';

import { ReviewNotices } from './ReviewNotices';
import type { LineFilter } from '../../hooks/useLineFilter';
import { isPossibleDuplicate, type ReviewLine } from '../../model/reviewLine';

const MAX_LINE_COUNT_WITHOUT_FILTERS = 30;

interface LineListHeaderProps {
  draft: Draft;
  lines: ReviewLine[];
  filter: LineFilter;
  onAddLine: () => void;
  onCheckAll: (isChecked: boolean) => void;
}

export function LineListHeader({
  draft,
  lines,
  filter,
  onAddLine,
  onCheckAll,
}: LineListHeaderProps) {
  const { t } = useTranslation(['imports', 'assistant', 'common']);
  const hasFilters = lines.length > MAX_LINE_COUNT_WITHOUT_FILTERS;
  const isFlaggedOnly = filter.kind === 'flagged';
  const areAllChecked =
    lines.some((line) => line.isChecked) &&
    lines.every((line) => line.isChecked || isPossibleDuplicate(line));

  return (
    <View style={styles.header}>
      <ReviewNotices draft={draft} />
      {hasFilters && (
        <Row isWrapping>
          <SearchField
            label={t('common:search')}
            value={filter.query}
            onChange={filter.searchLines}
            style={styles.search}
          />
          {(filter.flaggedLineCount > 0 || isFlaggedOnly) && (
            <Chip
              label={t('review.flaggedFilter', { lineCount: filter.flaggedLineCount })}
              icon="alert-circle-outline"
              isSelected={isFlaggedOnly}
              onPress={isFlaggedOnly ? filter.showAllLines : filter.showFlaggedLines}
            />
          )}
        </Row>
      )}
      <Row justify="space-between" isWrapping style={styles.bar}>
        {filter.kind ? (
          <TextLink label={t('review.showAll')} onPress={filter.showAllLines} />
        ) : (
          <View style={styles.lineCount}>
            <Checkbox
              accessibilityLabel={t('review.checkAll')}
              value={areAllChecked}
              onChange={onCheckAll}
            />
            <Text variant="label" color="textSecondary">
              {t('assistant:card.lineCount', { count: lines.length })}
            </Text>
          </View>
        )}
        <TextLink label={t('review.addLine')} onPress={onAddLine} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  search: { flexGrow: 1, flexBasis: '45%' },
  bar: { minHeight: sizes.touchTarget, alignContent: 'center', paddingHorizontal: spacing.xxs },
  lineCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
