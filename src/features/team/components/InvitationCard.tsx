import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, Row, Text } from '@/shared/ui';

interface InvitationCardProps {
  businessName: string;
  isJoining: boolean;
  isDisabled?: boolean;
  onJoin: () => void;
}

export function InvitationCard({
  businessName,
  isJoining,
  isDisabled,
  onJoin,
}: InvitationCardProps) {
  const { t } = useTranslation('team');

  return (
    <Card>
      <Row gap="sm">
        <Avatar name={businessName} size={52} />
        <View style={styles.texts}>
          <Text variant="section">{businessName}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('join.role')}
          </Text>
        </View>
      </Row>
      <Button
        label={t('join.accept')}
        accessibilityLabel={t('join.acceptNamed', { business: businessName })}
        isLoading={isJoining}
        isDisabled={isDisabled}
        onPress={onJoin}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
