import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionError, useCapabilities, useErrorMessage } from '@/shared/api';
import { radii, sizes, spacing } from '@/shared/theme';
import { Banner, Button, ErrorBanner, Skeleton } from '@/shared/ui';

import { ProviderButton } from './ProviderButton';
import { useAvailableProviders, useProviderSignIn } from '../api/providerQueries';
import { CHANNEL_ICONS } from '../model/channelIcons';
import type { ContactChannel } from '../model/contact';

/** Every server can send an email code, so that button does not wait for the capabilities. */
export function SignInMethods() {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const capabilities = useCapabilities();
  const providers = useAvailableProviders();
  const signIn = useProviderSignIn();
  const hasPhoneSignIn = capabilities.data?.services.includes('phone_sign_in');
  const isEmailOnly = !capabilities.isPending && !hasPhoneSignIn && providers.length === 0;

  function getChannelProps(channel: ContactChannel) {
    return {
      icon: CHANNEL_ICONS[channel],
      label: t(`${channel}.continue`),
      isDisabled: signIn.isPending,
      onPress: () => navigation.navigate('ContactEntry', { channel }),
    };
  }

  return (
    <View style={styles.methods}>
      {capabilities.isLoadingError && (
        <ErrorBanner error={capabilities.error} onRetry={capabilities.refetch} />
      )}
      {signIn.isError && (
        <Banner
          tone="error"
          message={
            signIn.error instanceof ConnectionError
              ? getErrorMessage(signIn.error)
              : t(`${signIn.variables}.failed`)
          }
          action={{ label: t('common:retry'), onPress: () => signIn.mutate(signIn.variables) }}
        />
      )}
      {capabilities.isPending && <Skeleton height={sizes.button} radius={radii.button} />}
      {hasPhoneSignIn && <Button {...getChannelProps('phone')} />}
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          pendingProvider={signIn.isPending ? signIn.variables : null}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <Button {...getChannelProps('email')} variant={isEmailOnly ? 'filled' : 'outlined'} />
    </View>
  );
}

const styles = StyleSheet.create({
  methods: { gap: spacing.sm },
});
