import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CaptureFailureBanner, usePhotoPicker } from '@/features/media';
import type { LocalFile } from '@/shared/services';
import { Button, Card, Text } from '@/shared/ui';

import { NotebookIllustration } from './NotebookIllustration';

export function NotebookCard({ onPhoto }: { onPhoto: (photo: LocalFile) => void }) {
  const { t } = useTranslation('imports');
  const { cameraAction, galleryAction, failure, dismissFailure } = usePhotoPicker(onPhoto);

  return (
    <Card>
      <NotebookIllustration />
      <View>
        <Text role="heading" variant="section">
          {t('start.notebookTitle')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('start.notebookHint')}
        </Text>
      </View>
      {failure && (
        <CaptureFailureBanner device="camera" failure={failure} onDismiss={dismissFailure} />
      )}
      <Button {...cameraAction} />
      <Button {...galleryAction} variant="tinted" size="small" />
    </Card>
  );
}
