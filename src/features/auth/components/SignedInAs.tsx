import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession, useSignOut } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Row, Text, TextLink } from '@/shared/ui';

import { formatContact } from '../model/contact';

/** Names the signed-in account and offers to leave it, for a user who has no Settings tab yet. */
export function SignedInAs() {
  const { t } = useTranslation(['auth', 'settings']);
  const navigation = useNavigation();
  const contact = useSession().profile?.contact;
  const signOut = useSignOut();

  return (
    <View style={styles.account}>
      {contact && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('signedInAs', { contact: formatContact(contact) })}
        </Text>
      )}
      <Row justify="center" gap="lg" isWrapping>
        <TextLink label={t('signOut')} onPress={signOut} />
        <TextLink
          color="textSecondary"
          label={t('settings:deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  account: { gap: spacing.xs, marginTop: 'auto', paddingTop: spacing.md },
});
