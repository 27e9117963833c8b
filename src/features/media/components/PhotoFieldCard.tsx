import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from '@/shared/ui';

import { AttachPhotoCard } from './AttachPhotoCard';
import { PhotoFieldNotice } from './PhotoFieldNotice';
import { PhotoMenu } from './PhotoMenu';
import { PhotoPreview } from './PhotoPreview';
import type { PhotoField } from '../hooks/usePhotoField';

interface PhotoFieldCardProps {
  field: PhotoField;
  hint?: string;
}

export function PhotoFieldCard({ field, hint }: PhotoFieldCardProps) {
  const { photo, menu, removePhoto } = field;
  const { t } = useTranslation('attachments');

  if (!photo) {
    return (
      <>
        <AttachPhotoCard description={hint} onPress={menu.openMenu} />
        <PhotoFieldNotice field={field} />
        <PhotoMenu menu={menu} hasPhoto={false} />
      </>
    );
  }

  return (
    <Card>
      <PhotoPreview uri={photo.uri} />
      {hint && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
      <PhotoFieldNotice field={field} />
      <Button
        label={t('remove')}
        icon="trash-outline"
        variant="tinted"
        tone="neutral"
        size="small"
        onPress={removePhoto}
      />
    </Card>
  );
}
