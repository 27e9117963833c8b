import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import type { EntryWithCheque } from '@/features/entries';
import { joinDetails, useLanguage } from '@/shared/i18n';
import { formatDate, formatShortDate, formatTime, getCalendarDate } from '@/shared/lib/dates';
import { QueryErrorBanner } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useLedger } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import {
  Amount,
  CardRow,
  EmptyState,
  Screen,
  ScreenHeader,
  SectionHeader,
  SkeletonRows,
  useListContentStyle,
} from '@/shared/ui';

import { useDayEntries } from '../api/daybookQueries';
import { DaybookEntryRow } from '../components/DaybookEntryRow';
import { sumLine } from '../model/figures';
import { getLine, LINE_NAMES } from '../model/lines';

function buildSections(entries: EntryWithCheque[], selectedLine: string | undefined) {
  return LINE_NAMES.filter((line) => selectedLine === undefined || line === selectedLine)
    .map((line) => ({ key: line, data: entries.filter((entry) => getLine(entry) === line) }))
    .filter(({ data }) => data.length > 0);
}

/** The entries behind one figure of the Daybook, or behind all of one member's figures. */
export function DaybookEntriesScreen({ navigation, route }: StackScreenProps<'DaybookEntries'>) {
  const { date, line, memberId } = route.params;
  const { t } = useTranslation('daybook');
  const language = useLanguage();
  const { currency, timezone } = useBusiness();
  const { memberNamesById } = useLedger();
  const contentStyle = useListContentStyle();
  const { data: entries, error, refetch } = useDayEntries({ date, memberId });
  const sections = useMemo(() => buildSections(entries ?? [], line), [entries, line]);

  function formatAuthor({ firstCreatedBy, recordedAt }: EntryWithCheque): string {
    const recordedOn = getCalendarDate(recordedAt, timezone);
    return joinDetails([
      memberNamesById.get(firstCreatedBy),
      recordedOn !== date && formatShortDate(recordedOn, language, date),
      formatTime(recordedAt, timezone),
    ]);
  }

  function renderPlaceholder() {
    if (error) return <QueryErrorBanner error={error} onRetry={refetch} />;
    return entries ? (
      <EmptyState icon="receipt-outline" title={t('empty.title')} />
    ) : (
      <SkeletonRows />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={joinDetails([memberId && memberNamesById.get(memberId), formatDate(date, language)])}
        onBack={navigation.goBack}
      />
      <SectionList
        sections={sections}
        keyExtractor={(entry) => entry.id}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={t(`lines.${section.key}`)}
            trailing={
              <Amount
                variant="label"
                align="end"
                amount={sumLine(section.key, section.data)}
                currency={currency}
              />
            }
          />
        )}
        renderItem={({ item, index, section }) => (
          <CardRow index={index} rowCount={section.data.length} dividerInset="icon">
            <DaybookEntryRow entry={item} authorText={formatAuthor(item)} />
          </CardRow>
        )}
        ListEmptyComponent={renderPlaceholder()}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
