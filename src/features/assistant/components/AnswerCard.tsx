import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findNamesakeIds, useFormatIdentity } from '@/features/customers';
import { useFormatBalance } from '@/features/entries';
import type { Schemas } from '@/shared/api';
import { parseApiAmount } from '@/shared/lib/money';
import { useLedger } from '@/shared/outbox';
import { Avatar, Card, Icon, IconButton, PressableScale, Row, Text } from '@/shared/ui';

export interface AnsweredMessage {
  text: string;
  answers: Schemas['BalanceAnswer'][];
}

interface AnswerCardProps extends AnsweredMessage {
  onClose: () => void;
}

/** The reply to "How much does Sam owe?". Its balances include this phone's queued writes. */
export function AnswerCard({ text, answers, onClose }: AnswerCardProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const navigation = useNavigation();
  const { customers, customersById } = useLedger();
  const formatBalance = useFormatBalance();
  const formatIdentity = useFormatIdentity();

  function renderCustomer({ id, name, balance }: Schemas['CustomerBalance']) {
    const customer = customersById.get(id);
    const balanceText = formatBalance(customer?.balance ?? parseApiAmount(balance));
    return (
      <PressableScale
        key={id}
        accessibilityLabel={`${name}, ${balanceText}`}
        onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
      >
        <Row gap="sm" isWrapping>
          <Avatar name={name} />
          <View style={styles.name}>
            <Text variant="row">{name}</Text>
            <Text variant="secondary" color="textSecondary">
              {customer && findNamesakeIds(customers).has(id)
                ? formatIdentity(customer)
                : t('answer.balance')}
            </Text>
          </View>
          <Text variant="section">{balanceText}</Text>
        </Row>
      </PressableScale>
    );
  }

  return (
    <Card testID="answer-card">
      <Row>
        <Icon name="help-circle-outline" size={17} color="textSecondary" />
        <Text role="status" variant="secondary" color="textSecondary" style={styles.question}>
          {t('card.quote', { text })}
        </Text>
        <IconButton
          icon="close"
          variant="tinted"
          accessibilityLabel={t('common:close')}
          onPress={onClose}
        />
      </Row>
      {answers.map((answer, index) =>
        answer.customers.length > 0 ? (
          answer.customers.map(renderCustomer)
        ) : (
          <Text key={index}>
            {t('answer.unknownCustomer', { name: answer.customerName ?? '' })}
          </Text>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1 },
  name: { flexGrow: 1, flexBasis: '30%' },
});
