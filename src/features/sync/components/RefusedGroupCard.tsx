import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBusiness } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Button, ButtonRow, Card, Divider, Icon, Row, Text } from '@/shared/ui';

import { WriteRow } from './WriteRow';
import { useRefusalMessage } from '../hooks/useRefusalMessage';
import { useRefusedWriteActions } from '../hooks/useRefusedWriteActions';
import { canCorrect, canRetry, type RefusedGroup } from '../model/refusedGroups';

export function RefusedGroupCard({ group }: { group: RefusedGroup }) {
  const { t } = useTranslation(['sync', 'common']);
  const business = useBusiness();
  const getRefusalMessage = useRefusalMessage();
  const { retryGroups, correctGroup, dismissGroup } = useRefusedWriteActions();

  return (
    <Card isPadded={false} style={styles.card}>
      <WriteRow write={group.write} business={business} />
      <View style={styles.details}>
        <Row>
          <Icon name="alert-circle" size={18} color="error" />
          <Text variant="control" color="error" style={styles.reason}>
            {getRefusalMessage(group.write.refusal)}
          </Text>
        </Row>
        <ButtonRow>
          {canRetry(group) && (
            <Button
              label={t('common:retry')}
              variant="tinted"
              size="small"
              onPress={() => retryGroups([group])}
            />
          )}
          {canCorrect(group) && (
            <Button
              label={t('refused.correct')}
              variant="tinted"
              size="small"
              onPress={() => correctGroup(group)}
            />
          )}
          <Button
            label={t('common:dismiss')}
            variant="tinted"
            tone="neutral"
            size="small"
            onPress={() => dismissGroup(group)}
          />
        </ButtonRow>
      </View>
      {group.dependents.length > 0 && (
        <>
          <Divider />
          <Text variant="label" color="textSecondary" style={styles.dependentsTitle}>
            {t('refused.dependents')}
          </Text>
          {group.dependents.map((write) => (
            <WriteRow key={write.clientId} write={write} business={business} />
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  details: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  reason: { flex: 1 },
  dependentsTitle: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
