import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { formatShortDate, type CalendarDate } from '@/shared/lib/dates';
import { useToday } from '@/shared/session';
import { sizes } from '@/shared/theme';
import { Avatar, Divider, Row, Text } from '@/shared/ui';

import { InsightCard } from './InsightCard';
import { LegendRow } from './LegendRow';
import type { MemberTotals } from '../model/insights';

const TOTALS = [
  { name: 'debts', color: 'debt' },
  { name: 'payments', color: 'payment' },
  { name: 'cheques', color: 'cheque' },
] as const;

interface MembersCardProps {
  /** The day of the totals, which is in the past when they come from the cache. */
  date: CalendarDate;
  members: MemberTotals[];
}

export function MembersCard({ date, members }: MembersCardProps) {
  const { t } = useTranslation('insights');
  const language = useLanguage();
  const today = useToday();
  const title =
    date === today
      ? t('members.title')
      : t('members.datedTitle', { date: formatShortDate(date, language, today) });

  return (
    <InsightCard title={title} note={members.length === 0 && t('members.empty')}>
      {members.map((member, index) => (
        <Fragment key={member.memberId}>
          {index > 0 && <Divider />}
          <Row>
            <Avatar name={member.memberName} size={sizes.iconBadge} />
            <Text variant="control" style={styles.name}>
              {member.memberName}
            </Text>
          </Row>
          {TOTALS.filter(({ name }) => member[name] > 0).map(({ name, color }) => (
            <LegendRow key={name} label={t(name)} color={color} amount={member[name]} />
          ))}
        </Fragment>
      ))}
    </InsightCard>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
