import { useTranslation } from 'react-i18next';

import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useServices } from '@/shared/services';
import { SwitchRow } from '@/shared/ui';

interface AppLockSwitchProps {
  value: boolean;
  onChange: (isEnabled: boolean) => void;
}

/** Calls `onChange` only after the phone has authenticated the user. */
export function AppLockSwitch({ value, onChange }: AppLockSwitchProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { deviceLock, dialogs } = useServices();

  const requestChange = useSingleFlight(async (isEnabled: boolean) => {
    const result = await deviceLock.authenticate(t('lock.label'));
    if (result === 'unavailable' && isEnabled) {
      await dialogs.alert({
        title: t('lock.unavailableTitle'),
        message: t('lock.unavailableMessage'),
        confirmLabel: t('common:ok'),
      });
    } else if (result !== 'refused') {
      onChange(isEnabled);
    }
  });

  return (
    <SwitchRow
      icon="lock-closed-outline"
      label={t('lock.label')}
      description={t('lock.description')}
      value={value}
      onChange={requestChange}
    />
  );
}
