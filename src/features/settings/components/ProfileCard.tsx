import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatContact } from '@/features/auth';
import { useMember, useSession } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Avatar, Card, ListRow, Tag, Text } from '@/shared/ui';

export function ProfileCard() {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const { displayName, role } = useMember();
  const contact = useSession().profile?.contact;

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<Avatar name={displayName} size={56} />}
        title={displayName}
        subtitle={
          <View style={styles.details}>
            {contact && (
              <Text variant="secondary" color="textSecondary" numberOfLines={1}>
                {formatContact(contact)}
              </Text>
            )}
            <Tag tone="brand" label={t(`roles.${role}`)} />
          </View>
        }
        hasChevron
        onPress={() => navigation.navigate('Profile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xxs, paddingBottom: spacing.xxs },
});
