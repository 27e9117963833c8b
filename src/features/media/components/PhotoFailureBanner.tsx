import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Button } from '@/shared/ui';

import { CaptureFailureBanner } from './CaptureFailureBanner';
import type { PhotoPicker } from '../hooks/usePhotoPicker';

/** Explains why `picker` gave no photo, and offers the gallery. Renders nothing otherwise. */
export function PhotoFailureBanner({ picker }: { picker: PhotoPicker }) {
  const { failure, dismissFailure, galleryAction } = picker;
  if (!failure) return null;

  return (
    <View style={styles.container}>
      <CaptureFailureBanner device="camera" failure={failure} onDismiss={dismissFailure} />
      <Button {...galleryAction} variant="outlined" size="small" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
