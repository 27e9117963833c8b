import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';
import { Banner } from '@/shared/ui';

import type { CaptureFailure } from '../hooks/captureFailure';

interface CaptureFailureBannerProps {
  device: 'camera' | 'microphone';
  failure: CaptureFailure;
  onDismiss: () => void;
}

export function CaptureFailureBanner({ device, failure, onDismiss }: CaptureFailureBannerProps) {
  const { t } = useTranslation(['media', 'common']);
  const { links } = useServices();
  const settingsAction = { label: t('common:openSettings'), onPress: links.openSettings };

  return (
    <Banner
      tone={failure === 'denied' ? 'warning' : 'error'}
      message={t(`${device}.${failure}`)}
      action={failure === 'denied' ? settingsAction : undefined}
      onDismiss={onDismiss}
    />
  );
}
