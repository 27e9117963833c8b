import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RefusedWrite } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import { Icon, Row, Text } from '@/shared/ui';

import { useRefusalContext } from '../hooks/useRefusalContext';
import { useRefusalMessage } from '../hooks/useRefusalMessage';
import { findBlockingLimit } from '../model/refusalRules';

/** A recorder may apply these only to their own entries, and only for 24 hours. */
const TIME_LIMITED_KINDS = ['undoEntry', 'correctEntry', 'correctCheque'];

/** Why the API refused a write, and the rule behind it. */
export function RefusalReason({ write }: { write: RefusedWrite }) {
  const { t } = useTranslation(['sync', 'entries']);
  const context = useRefusalContext();
  const formatAmount = useFormatAmount();
  const getRefusalMessage = useRefusalMessage();

  function explainRule(): string | null {
    const { code } = write.refusal;
    if (code === 'subscription_expired') return t('refused.expiryRule');
    if (code === 'owner_required' && TIME_LIMITED_KINDS.includes(write.kind)) {
      return t('refused.undoRule');
    }
    const limit = findBlockingLimit(write, context);
    if (!limit) return null;
    const excess = t('entries:limit.excess', {
      name: write.customerName,
      excess: formatAmount(limit.excessAmount),
      limit: formatAmount(limit.limitAmount),
    });
    return `${excess} ${t(`entries:limit.${context.isOwner ? 'ownerAdvice' : 'recorderAdvice'}`)}`;
  }
  const rule = explainRule();

  return (
    <View>
      <Row>
        <Icon name="alert-circle" size={18} color="error" />
        <Text variant="control" color="error" style={styles.reason}>
          {getRefusalMessage(write.refusal)}
        </Text>
      </Row>
      {rule && (
        <Text variant="secondary" color="textSecondary">
          {rule}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1 },
});
