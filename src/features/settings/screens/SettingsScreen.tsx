import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/features/auth';
import type { TabScreenProps } from '@/shared/navigation';
import { useServices } from '@/shared/services';
import { useIsOwner, useSignOut } from '@/shared/session';
import { ScreenHeader, ScrollScreen, SettingsGroup, SettingsRow, Text } from '@/shared/ui';

import { BusinessGroup } from '../components/BusinessGroup';
import { DeviceGroup } from '../components/DeviceGroup';
import { ManagementGroup } from '../components/ManagementGroup';
import { ProfileCard } from '../components/ProfileCard';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'auth', 'navigation']);
  const { SettingsAccessory } = useServices();
  const isOwner = useIsOwner();
  const signOut = useSignOut();

  return (
    <ScrollScreen header={<ScreenHeader title={t('navigation:settings')} />}>
      <ProfileCard />
      {isOwner && <BusinessGroup />}
      {isOwner && <ManagementGroup />}
      <DeviceGroup />
      <SettingsGroup title={t('groups.account')}>
        <SettingsRow
          icon="log-out-outline"
          tone="neutral"
          label={t('auth:signOut')}
          onPress={signOut}
        />
        {isOwner && (
          <SettingsRow
            icon="trash-outline"
            tone="error"
            label={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </SettingsGroup>
      {SettingsAccessory && <SettingsAccessory />}
      <LegalLinks />
      <Text variant="secondary" color="textSecondary" align="center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </ScrollScreen>
  );
}
