import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatBalance } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { formatShortDate } from '@/shared/lib/dates';
import { useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

import type { ReviewLine } from '../../model/reviewLine';

interface LineMessageProps {
  line: ReviewLine;
  error: ReviewLine['error'];
}

/** Says what is wrong with a line, why it is flagged, or to which balance it adds. */
export function LineMessage({ line, error }: LineMessageProps) {
  const { t } = useTranslation(['imports', 'common']);
  const formatBalance = useFormatBalance();
  const language = useLanguage();
  const today = useToday();
  const { source, customerWithBalance } = line;
  // An unreadable phone leaves the line checked, and matters only for a new customer.
  const hasPhoneNotice = source.reviewReason === 'phone_unreadable' && !line.customer;
  const reason = line.reviewReason ?? (hasPhoneNotice ? 'phone_unreadable' : null);

  function getMessage(): string | null {
    if (
      error === 'name_required' ||
      error === 'customer_required' ||
      error === 'cheque_incomplete'
    ) {
      return t(`lineErrors.${error}`);
    }
    if (error) return t(`common:amountErrors.${error}`);
    const balance = formatBalance(customerWithBalance?.balance ?? 0);
    if (reason) {
      const date = formatShortDate(source.importedOn ?? today, language, today);
      return t(`reviewReasons.${reason}`, { balance, date, value: source.reviewText ?? '' });
    }
    return customerWithBalance ? t('line.existingBalance', { balance }) : null;
  }

  const message = getMessage();
  if (!message) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="secondary"
      color={error ? 'error' : 'textSecondary'}
      style={styles.message}
    >
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.xxs },
});
