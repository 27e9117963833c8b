import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/outbox';

import { PhotoFailureBanner } from './PhotoFailureBanner';
import { WaitingNote } from './WaitingNote';
import type { PhotoField } from '../hooks/usePhotoField';

/** Says why the camera gave no photo, or what happens to a photo while offline. */
export function PhotoFieldNotice({ field }: { field: PhotoField }) {
  const { t } = useTranslation('attachments');
  const isOnline = useIsOnline();

  return (
    <>
      {field.photo && !isOnline && <WaitingNote message={t('waitingForConnection')} />}
      <PhotoFailureBanner picker={field.menu.picker} />
    </>
  );
}
