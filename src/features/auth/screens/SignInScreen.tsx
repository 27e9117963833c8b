import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { updatePreferences } from '@/shared/preferences';
import { useServices } from '@/shared/services';
import { useSession } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Banner, Logo, ScrollScreen, Text } from '@/shared/ui';

import { LanguageControl } from '../components/LanguageControl';
import { LegalLinks } from '../components/LegalLinks';
import { SignInMethods } from '../components/SignInMethods';

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { SignInAccessory } = useServices();
  const { hasExpired } = useSession();
  const currentLanguage = useLanguage();

  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      <LanguageControl
        value={currentLanguage}
        onChange={(language) => updatePreferences({ language })}
        style={styles.languages}
      />
      <View style={styles.brand}>
        <Logo />
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.5} style={styles.name}>
          {t('common:appName')}
        </Text>
        <Text variant="section" weight="regular" color="textSecondary" style={styles.tagline}>
          {t('tagline')}
        </Text>
      </View>
      {hasExpired && (
        <Banner tone="info" title={t('expired.title')} message={t('expired.message')} />
      )}
      <SignInMethods />
      {SignInAccessory && <SignInAccessory />}
      <LegalLinks />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  languages: { alignSelf: 'flex-end', maxWidth: '100%' },
  brand: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.lg },
  name: { marginTop: spacing.md, marginBottom: spacing.xxs },
  tagline: { maxWidth: 280 },
});
