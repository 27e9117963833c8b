import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatIdentity } from '@/features/customers';
import { joinDetails } from '@/shared/i18n';
import { countDaysBetween, type CalendarDate } from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Avatar, Text, useRowLayout } from '@/shared/ui';

import { useCustomerRowHeight } from '../../hooks/useCustomerRowHeight';
import { useLedgerNavigation } from '../../hooks/useLedgerNavigation';
import { useOpenCustomer } from '../../hooks/useOpenCustomer';
import { BalanceAmount } from '../BalanceAmount';
import { CustomerTags } from '../CustomerTags';
import { SwipeableRow } from './SwipeableRow';
import { dismissSwipeHint } from './SwipeHint';
import { HighlightedText } from '../search/HighlightedText';

interface CustomerRowProps {
  customer: Customer;
  today: CalendarDate;
  isPendingSync: boolean;
  hasNamesake: boolean;
  /** The digits of a phone number that is being searched for. */
  phoneQuery: string | null;
  /** Replaces the last payment while a filter is set. */
  matchLabel: string | null;
}

/** In characters, of a name and its balance. A longer name is set smaller, so that it can wrap. */
const MAX_LINE_LENGTH = 28;
/** Above this font scale, a row's fixed height has room for only one line of the name. */
const MAX_WRAPPING_FONT_SCALE = 1.3;

export const CustomerRow = memo(function CustomerRow({
  customer,
  today,
  isPendingSync,
  hasNamesake,
  phoneQuery,
  matchLabel,
}: CustomerRowProps) {
  const { t } = useTranslation('ledger');
  const { openQuickEntry } = useLedgerNavigation();
  const pressHandlers = useOpenCustomer(customer.id);
  const formatIdentity = useFormatIdentity();
  const height = useCustomerRowHeight();
  const layout = useRowLayout();
  const isStacked = layout === 'stacked';
  const nameLineCount =
    useWindowDimensions().fontScale > MAX_WRAPPING_FONT_SCALE || isStacked ? 1 : 2;
  const { currency } = useBusiness();
  const lineLength = customer.name.length + formatMoney(customer.balance, currency, 'en').length;
  const isNameLong = nameLineCount === 2 && lineLength > MAX_LINE_LENGTH;
  const lineStyle = !isStacked && styles.line;

  function describeLastPayment(): string {
    if (customer.lastPaymentOn === null) return t('lastPayment.never');
    if (customer.lastPaymentBouncedOn !== null) return t('lastPayment.bounced');
    const dayCount = countDaysBetween(customer.lastPaymentOn, today);
    return dayCount > 0 ? t('lastPayment.daysAgo', { count: dayCount }) : t('lastPayment.today');
  }

  return (
    <SwipeableRow
      {...pressHandlers}
      onSwipe={(type) => {
        dismissSwipeHint();
        openQuickEntry(customer.id, type);
      }}
    >
      <View style={[styles.row, layout !== 'regular' && styles.narrow, { height }]}>
        {layout === 'regular' && <Avatar name={customer.name} />}
        <View style={styles.lines}>
          <View style={lineStyle}>
            <Text
              variant={isNameLong ? 'control' : 'row'}
              numberOfLines={nameLineCount}
              ellipsizeMode={nameLineCount === 1 ? 'middle' : 'tail'}
              style={!isStacked && styles.text}
            >
              {customer.name}
            </Text>
            <View style={!isStacked && styles.balance}>
              <BalanceAmount balance={customer.balance} align={isStacked ? 'start' : 'end'} />
            </View>
          </View>
          <View style={lineStyle}>
            {phoneQuery && customer.phoneE164?.includes(phoneQuery) ? (
              <HighlightedText
                text={formatIdentity(customer)}
                query={phoneQuery}
                numberOfLines={1}
                style={!isStacked && styles.text}
              />
            ) : (
              <Text
                variant="secondary"
                color="textSecondary"
                numberOfLines={1}
                style={!isStacked && styles.text}
              >
                {joinDetails([
                  hasNamesake && formatIdentity(customer),
                  matchLabel ?? describeLastPayment(),
                ])}
              </Text>
            )}
            <CustomerTags customer={customer} today={today} isPendingSync={isPendingSync} />
          </View>
        </View>
      </View>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  narrow: { paddingHorizontal: spacing.sm },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  text: { flex: 1 },
  balance: { maxWidth: '58%' },
});
