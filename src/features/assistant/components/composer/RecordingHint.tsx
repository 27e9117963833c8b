import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { useBusiness } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

import { useExampleName } from '../../hooks/useExampleName';

/** What to say. The server listens for the business's language, which can differ from the app's. */
export function RecordingHint() {
  const { t } = useTranslation(['assistant', 'common']);
  const appLanguage = useLanguage();
  const { language } = useBusiness();
  const name = useExampleName(language);

  return (
    <View style={styles.hint}>
      <Text variant="secondary" color="textSecondary" align="center">
        {language === appLanguage
          ? t('recording.hint')
          : t('recording.hintWithLanguage', { language: t(`common:languages.${language}`) })}
      </Text>
      <Text variant="control" align="center">
        {t('card.quote', { text: t('recording.example', { name, lng: language }) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { gap: spacing.xxs, padding: spacing.sm, paddingBottom: spacing.xxs },
});
