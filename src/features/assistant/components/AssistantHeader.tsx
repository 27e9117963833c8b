import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasCapability } from '@/shared/api';
import { spacing } from '@/shared/theme';
import { IconButton, ScreenHeader } from '@/shared/ui';

export function AssistantHeader() {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const hasWhatsApp = useHasCapability('whatsapp_chat');

  return (
    <View style={styles.header}>
      <ScreenHeader
        hasGutter={false}
        title={t('title')}
        subtitle={t('subtitle')}
        actions={
          hasWhatsApp && (
            <IconButton
              icon="logo-whatsapp"
              accessibilityLabel={t('whatsapp.title')}
              onPress={() => navigation.navigate('WhatsAppLink')}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list's gap replaces the header's own bottom padding.
  header: { marginBottom: -spacing.sm },
});
