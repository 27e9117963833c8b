import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';
import { Button } from '@/shared/ui';

import type { Provider } from '../api/providerQueries';

interface ProviderButtonProps {
  provider: Provider;
  /** The provider whose sheet or request is in progress. */
  pendingProvider: Provider | null;
  onPress: () => void;
}

export function ProviderButton({ provider, pendingProvider, onPress }: ProviderButtonProps) {
  const { t } = useTranslation('auth');
  const { AppleSignInButton } = useServices();

  // Apple's button has neither a loading nor a disabled state.
  if (provider === 'apple' && pendingProvider === null)
    return <AppleSignInButton onPress={onPress} />;
  return (
    <Button
      variant="outlined"
      icon={`logo-${provider}`}
      label={t(`${provider}.continue`)}
      isLoading={pendingProvider === provider}
      isDisabled={pendingProvider !== null}
      onPress={onPress}
    />
  );
}
