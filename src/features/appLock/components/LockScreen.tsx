import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Button, Logo, Screen, Text } from '@/shared/ui';

/** Without `onUnlock`, it is the cover that the app switcher shows. */
export function LockScreen({ onUnlock }: { onUnlock?: () => void }) {
  const { t } = useTranslation(['settings', 'common']);

  return (
    <Screen>
      <View style={styles.content}>
        <Logo size={88} />
        <Text role="heading" variant="title" align="center">
          {t(onUnlock ? 'lock.title' : 'common:appName')}
        </Text>
        {onUnlock && (
          <Button
            icon="lock-open-outline"
            label={t('lock.unlock')}
            onPress={onUnlock}
            style={styles.button}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  button: { paddingHorizontal: spacing.xxl },
});
