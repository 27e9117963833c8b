import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui';

export function RemovePhotoButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('attachments');

  return (
    <Button
      label={t('remove')}
      icon="trash-outline"
      variant="tinted"
      tone="neutral"
      size="small"
      onPress={onPress}
    />
  );
}
