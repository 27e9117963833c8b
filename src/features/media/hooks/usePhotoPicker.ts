import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices, type LocalFile } from '@/shared/services';
import type { ButtonAction } from '@/shared/ui';

import { classifyCaptureError, type CaptureFailure } from './captureFailure';
import { useRecoverableCapture, type RecoverableForm } from './useRecoverableCapture';

export interface PhotoPicker {
  /** For a Button or an ActionMenu. */
  cameraAction: ButtonAction;
  galleryAction: ButtonAction;
  /** Shown by `PhotoFailureBanner`. */
  failure: CaptureFailure | null;
  dismissFailure: () => void;
}

export function usePhotoPicker<Values extends FieldValues>(
  onPhoto: (photo: LocalFile) => void,
  form?: RecoverableForm<Values>,
): PhotoPicker {
  const { t } = useTranslation('media');
  const { camera } = useServices();
  const runCapture = useRecoverableCapture(onPhoto, form);
  const [failure, setFailure] = useState<CaptureFailure | null>(null);

  async function capturePhoto(getPhoto: () => Promise<LocalFile | null>) {
    setFailure(null);
    const photo = await runCapture(getPhoto).catch((error) =>
      setFailure(classifyCaptureError(error)),
    );
    if (photo) onPhoto(photo);
  }

  return {
    cameraAction: {
      label: t('takePhoto'),
      icon: 'camera-outline',
      onPress: () => void capturePhoto(camera.takePhoto),
    },
    galleryAction: {
      label: t('pickPhoto'),
      icon: 'images-outline',
      onPress: () => void capturePhoto(camera.pickPhoto),
    },
    failure,
    dismissFailure: () => setFailure(null),
  };
}
