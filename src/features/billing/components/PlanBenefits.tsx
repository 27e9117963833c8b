import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconBadge, Row, Text } from '@/shared/ui';

const BENEFITS = [
  { key: 'ledger', icon: 'book-outline' },
  { key: 'cheques', icon: 'card-outline' },
  { key: 'reminders', icon: 'logo-whatsapp' },
  { key: 'assistant', icon: 'mic-outline' },
] as const;

export function PlanBenefits() {
  const { t } = useTranslation('billing');

  return (
    <Card>
      {BENEFITS.map(({ key, icon }) => (
        <Row key={key} gap="sm">
          <IconBadge icon={icon} />
          <Text variant="control" style={styles.text}>
            {t(`benefits.${key}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
