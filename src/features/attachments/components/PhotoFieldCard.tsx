import { PhotoPreview } from '@/features/media';
import { Card, Text } from '@/shared/ui';

import { AttachPhotoCard } from './AttachPhotoCard';
import { PhotoFieldNotice } from './PhotoFieldNotice';
import { PhotoMenu } from './PhotoMenu';
import { RemovePhotoButton } from './RemovePhotoButton';
import type { PhotoField } from '../hooks/usePhotoField';

interface PhotoFieldCardProps {
  field: PhotoField;
  hint?: string;
}

export function PhotoFieldCard({ field, hint }: PhotoFieldCardProps) {
  const { photo, menu, removePhoto } = field;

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
      <RemovePhotoButton onPress={removePhoto} />
    </Card>
  );
}
