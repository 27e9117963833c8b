import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Customer } from '@/shared/outbox';
import { useToday, useWriteGuard } from '@/shared/session';
import { createStyles } from '@/shared/theme';
import { Icon, Pressable, Row, Text } from '@/shared/ui';

import { useCustomerLabels } from '../hooks/useCustomerLabels';

/** The last row of a customer's card: the promise and the private note, or a way to add them. */
export function PromiseRow({ customer }: { customer: Customer }) {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const guardWrite = useWriteGuard();
  const { describePromise } = useCustomerLabels();
  const { id: customerId, promisedPaymentDate: date, privateNote, balance } = customer;
  const promiseColor = date !== null && date < today ? 'warning' : 'text';

  return (
    <Pressable
      role="button"
      onPress={() => guardWrite(() => navigation.navigate('Promise', { customerId }))}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.lines}>
        {date !== null && (
          <Row>
            <Icon name="calendar-outline" size={18} color={promiseColor} />
            <Text variant="control" color={promiseColor} style={styles.text}>
              {describePromise(date)}
            </Text>
          </Row>
        )}
        {privateNote ? (
          <Row>
            <Icon name="lock-closed-outline" size={18} color="textSecondary" />
            <Text variant="secondary" color="textSecondary" numberOfLines={3} style={styles.text}>
              {privateNote}
            </Text>
          </Row>
        ) : null}
        {date === null && !privateNote && (
          <Row>
            <Icon name="add" size={18} color="textSecondary" />
            <Text variant="secondary" color="textSecondary" style={styles.text}>
              {t(balance > 0 ? 'promise.add' : 'privateNote.add')}
            </Text>
          </Row>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  pressed: { opacity: 0.6 },
  lines: { flex: 1, gap: spacing.xs },
  text: { flex: 1 },
}));
