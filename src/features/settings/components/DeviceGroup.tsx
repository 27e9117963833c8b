import { useTranslation } from 'react-i18next';

import { AppLockSwitch } from '@/features/appLock';
import { NotificationSettingsRow } from '@/features/notifications';
import { SyncSettingsRow } from '@/features/sync';
import { LANGUAGE_ENDONYMS, LANGUAGE_OPTIONS } from '@/shared/i18n';
import { APPEARANCES, updatePreferences, usePreferences } from '@/shared/preferences';
import { useServices } from '@/shared/services';
import { useBusiness } from '@/shared/session';
import { PickerRow, SettingsGroup } from '@/shared/ui';

export function DeviceGroup() {
  const { t } = useTranslation(['settings', 'common', 'errors']);
  const { toast } = useServices();
  const business = useBusiness();
  const preferences = usePreferences();
  const businessLanguageOption = {
    value: 'business',
    label: t('sameAsBusiness'),
    description: LANGUAGE_ENDONYMS[business.language],
  } as const;

  function savePreferences(changes: Partial<typeof preferences>): void {
    updatePreferences(changes).catch(() => toast.show({ message: t('errors:storage') }));
  }

  return (
    <SettingsGroup title={t('groups.device')}>
      <PickerRow
        icon="language-outline"
        label={t('common:language')}
        options={[businessLanguageOption, ...LANGUAGE_OPTIONS]}
        value={preferences.language ?? 'business'}
        onChange={(value) => savePreferences({ language: value === 'business' ? null : value })}
      />
      <PickerRow
        icon="contrast-outline"
        label={t('appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`appearances.${value}`) }))}
        value={preferences.appearance}
        onChange={(appearance) => savePreferences({ appearance })}
      />
      <NotificationSettingsRow />
      <AppLockSwitch
        value={preferences.isAppLockEnabled}
        onChange={(isAppLockEnabled) => savePreferences({ isAppLockEnabled })}
      />
      <SyncSettingsRow />
    </SettingsGroup>
  );
}
