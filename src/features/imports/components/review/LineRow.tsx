import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/shared/theme';
import { CardRow, Checkbox, Row } from '@/shared/ui';

import { LineAmountInput } from './LineAmountInput';
import { LineDetails } from './LineDetails';
import { LineMessage } from './LineMessage';
import { LineSummary } from './LineSummary';
import type { LineEdits } from '../../model/reviewEdits';
import { buildCheckEdits, type ReviewLine } from '../../model/reviewLine';

interface LineRowProps {
  line: ReviewLine;
  index: number;
  rowCount: number;
  /** Whether the photo marks this line. */
  isMarked: boolean;
  isExpanded: boolean;
  /** Whether this line has stopped an import. */
  isRefused: boolean;
  onChange: (lineId: string, changes: LineEdits) => void;
  onSelect: (lineId: string) => void;
  onToggleDetails: (lineId: string) => void;
}

export const LineRow = memo(function LineRow({
  line,
  index,
  rowCount,
  isMarked,
  isExpanded,
  isRefused,
  onChange,
  onSelect,
  onToggleDetails,
}: LineRowProps) {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const title = line.name.trim() || (line.customer?.name ?? t('line.noName'));
  // An empty field becomes an error only after an attempt to import it.
  const isIncomplete = line.error === 'empty' || line.error === 'name_required';
  const error = line.isChecked && (isRefused || !isIncomplete) ? line.error : null;

  return (
    <CardRow index={index} rowCount={rowCount} dividerInset="text">
      {isMarked && <View style={styles.marker} />}
      <Row gap="xxs" style={styles.row}>
        <Checkbox
          accessibilityLabel={title}
          value={line.isChecked}
          onChange={(isChecked) => onChange(line.id, buildCheckEdits(line, isChecked))}
        />
        <View style={styles.fields}>
          <LineSummary
            line={line}
            title={title}
            isExpanded={isExpanded}
            onPress={() => onToggleDetails(line.id)}
          />
          <LineAmountInput
            accessibilityLabel={t('line.amount', { name: title })}
            value={line.amountText}
            isFlagged={line.amount === null || line.reviewReason === 'low_confidence'}
            onChange={(amountText) => onChange(line.id, { amountText })}
            onFocus={() => onSelect(line.id)}
          />
        </View>
      </Row>
      <View style={styles.message}>
        <LineMessage line={line} error={error} />
      </View>
      {isExpanded && <LineDetails line={line} onChange={(changes) => onChange(line.id, changes)} />}
    </CardRow>
  );
});

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { paddingStart: spacing.xxs, paddingEnd: spacing.sm, paddingTop: spacing.sm },
  // A long amount, or large text, moves the input below the name.
  fields: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  message: {
    paddingStart: sizes.touchTarget + spacing.xs,
    paddingEnd: spacing.sm,
    paddingBottom: spacing.sm,
  },
  marker: {
    position: 'absolute',
    top: 20,
    bottom: 20,
    start: 0,
    width: spacing.xxs,
    borderTopEndRadius: radii.tag,
    borderBottomEndRadius: radii.tag,
    backgroundColor: colors.chartWarning,
  },
}));
