import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails, useLanguage } from '@/shared/i18n';
import { formatShortDate } from '@/shared/lib/dates';
import { useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Icon, PressableScale, Row, Tag, Text } from '@/shared/ui';

import { getLineEffect, type ReviewLine } from '../../model/reviewLine';

interface LineSummaryProps {
  line: ReviewLine;
  title: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** The name and its match. A press opens the fields that change them. */
export function LineSummary({ line, title, isExpanded, onPress }: LineSummaryProps) {
  const { t } = useTranslation(['imports', 'assistant', 'common']);
  const language = useLanguage();
  const today = useToday();
  const { cheque, source } = line;
  const effect = getLineEffect(source.kind, line.amount ?? 0);
  const date = source.kind === 'transaction' ? line.occurredOn : cheque?.dueDate;
  const details = joinDetails([
    date && formatShortDate(date, language, today),
    cheque?.chequeNumber,
    line.note,
  ]);

  function getMatchTag() {
    if (line.customer) {
      const label = line.customer.name === title ? t('line.matched') : line.customer.name;
      return { label, tone: 'brand', icon: 'checkmark' } as const;
    }
    return line.reviewReason && line.suggestedCustomers.length > 0
      ? ({ label: t('line.chooseCustomer'), tone: 'neutral' } as const)
      : ({ label: t('assistant:customer.new'), tone: 'info' } as const);
  }

  const matchTag = getMatchTag();
  return (
    <PressableScale
      accessibilityLabel={`${title}, ${matchTag.label}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.summary}
    >
      <Row gap="xxs">
        <Text variant="row" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="textSecondary" />
      </Row>
      <Row gap="xxs" isWrapping>
        <Tag {...matchTag} />
        {line.reviewReason && <Tag label={t('line.flagged')} tone="warning" />}
        {(effect === 'payment' || effect === 'credit') && (
          <Tag label={t(`effects.${effect}`)} tone="payment" icon="arrow-down" />
        )}
        {cheque && <Tag label={t('common:cheque')} tone="cheque" />}
      </Row>
      {details !== '' && (
        <Text variant="secondary" color="textSecondary">
          {details}
        </Text>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexBasis: '48%', gap: spacing.xxs },
  title: { flexShrink: 1 },
});
