import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/shared/i18n';
import { useBusiness, useFormatAmount } from '@/shared/session';
import { EmptyState, FigureCard, Section, SettingsGroup, Text, TotalCard } from '@/shared/ui';

import { LineRows } from './LineRows';
import { MemberRow } from './MemberRow';
import type { DayScope } from '../api/daybookQueries';
import type { DaySummary } from '../model/figures';
import { LINE_NAMES, LINES, type Line } from '../model/lines';

const NO_MONEY_LINES = LINE_NAMES.filter((line) => LINES[line].column !== 'collected');

export function DayFigures({ scope, summary }: { scope: DayScope; summary: DaySummary }) {
  const { t } = useTranslation('daybook');
  const navigation = useNavigation();
  const { currency } = useBusiness();
  const formatAmount = useFormatAmount();
  const { figures, members } = summary;
  const chequeCount = figures.cheque.entryCount;

  function openLine(line: Line) {
    navigation.navigate('DaybookEntries', { ...scope, line });
  }

  return (
    <>
      <TotalCard
        icon="cash-outline"
        label={t(scope.memberId ? 'ownCash' : 'cashTaken')}
        amount={figures.cash.amount}
        currency={currency}
        onPress={() => openLine('cash')}
      >
        <FigureCard
          figures={(['transfer', 'card', 'cheque'] as const).map((line) => ({
            label: joinDetails([
              t(`lines.${line}`),
              line === 'cheque' && chequeCount > 0 && String(chequeCount),
            ]),
            amountText: formatAmount(figures[line].amount),
            onPress: () => openLine(line),
          }))}
        />
      </TotalCard>
      <LineRows lines={['noMethod', 'bounce']} figures={figures} onOpenLine={openLine} />
      {!scope.memberId && members.length > 0 && (
        <Section
          title={t('byMember')}
          trailing={
            <Text variant="label" color="textSecondary">
              {t('lines.cash')}
            </Text>
          }
        >
          <SettingsGroup>
            {members.map((member) => (
              <MemberRow
                key={member.memberId}
                {...member}
                onPress={() =>
                  navigation.navigate('DaybookEntries', { ...scope, memberId: member.memberId })
                }
              />
            ))}
          </SettingsGroup>
        </Section>
      )}
      <LineRows
        title={t('noMoneyMoved')}
        lines={NO_MONEY_LINES}
        figures={figures}
        onOpenLine={openLine}
      />
      {members.length === 0 && (
        <EmptyState icon="calendar-outline" title={t('empty.title')} message={t('empty.message')} />
      )}
    </>
  );
}
