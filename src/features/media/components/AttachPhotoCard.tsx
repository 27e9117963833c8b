import { useTranslation } from 'react-i18next';

import { Card, SettingsRow } from '@/shared/ui';

interface AttachPhotoCardProps {
  description?: string;
  onPress: () => void;
}

export function AttachPhotoCard({ description, onPress }: AttachPhotoCardProps) {
  const { t } = useTranslation('attachments');

  return (
    <Card isPadded={false}>
      <SettingsRow
        icon="camera-outline"
        label={t('attach')}
        description={description ?? t('visibility')}
        onPress={onPress}
      />
    </Card>
  );
}
