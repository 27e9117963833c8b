import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProviderButton, useAvailableProviders } from '@/features/auth';
import { useHasCapability } from '@/shared/api';
import { ErrorBanner, SettingsGroup, SettingsRow } from '@/shared/ui';

import { ContactRow } from './ContactRow';
import { useLinkProvider, type SignInContact } from '../api/contactQueries';

export function ContactsGroup({ methods }: { methods: SignInContact[] }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const link = useLinkProvider();
  const channels = useHasCapability('phone_sign_in')
    ? (['email', 'phone'] as const)
    : (['email'] as const);
  const unlinkedProviders = useAvailableProviders().filter((provider) =>
    methods.every((method) => method.provider !== provider),
  );

  return (
    <>
      <SettingsGroup title={t('methods')} hint={t('methodsHint')}>
        {methods.map((method) => (
          <ContactRow key={method.id} method={method} allMethods={methods} />
        ))}
        {channels.map((channel) => (
          <SettingsRow
            key={channel}
            icon="add"
            tone="neutral"
            label={t(`add.${channel}`)}
            onPress={() => navigation.navigate('AddContact', { channel })}
          />
        ))}
      </SettingsGroup>
      {link.isError && <ErrorBanner error={link.error} />}
      {unlinkedProviders.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          pendingProvider={link.isPending ? link.variables : null}
          onPress={() => link.mutate(provider)}
        />
      ))}
    </>
  );
}
