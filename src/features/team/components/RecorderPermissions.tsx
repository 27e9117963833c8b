import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text } from '@/shared/ui';

const PERMISSIONS = [
  { name: 'record', icon: 'checkmark-circle', color: 'brand' },
  { name: 'view', icon: 'checkmark-circle', color: 'brand' },
  { name: 'ownerOnly', icon: 'lock-closed', color: 'textSecondary' },
] as const;

export function RecorderPermissions() {
  const { t } = useTranslation('team');

  return (
    <Card>
      <Text role="heading" variant="row">
        {t('permissions.title')}
      </Text>
      {PERMISSIONS.map(({ name, icon, color }) => (
        <Row key={name} align="flex-start">
          <Icon name={icon} size={18} color={color} />
          <Text variant="control" weight="regular" color="textSecondary" style={styles.text}>
            {t(`permissions.${name}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
