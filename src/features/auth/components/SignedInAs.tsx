import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSession, useSignOut } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Row, Text, TextLink } from '@/shared/ui';

import { formatContact } from '../model/contact';

/** Names the signed-in account and offers to leave it, for a user who has no Settings tab yet. */
export function SignedInAs() {
  const { t } = useTranslation('auth');
  const contact = useSession().profile?.contact;
  const signOut = useSignOut();

  return (
    <Row justify="center" isWrapping style={styles.row}>
      {contact && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('signedInAs', { contact: formatContact(contact) })}
        </Text>
      )}
      <TextLink label={t('signOut')} onPress={signOut} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 'auto', paddingTop: spacing.md },
});
