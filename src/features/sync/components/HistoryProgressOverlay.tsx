import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHistoryStatus } from '@/shared/outbox';
import { spacing } from '@/shared/theme';
import { ProgressBar } from '@/shared/ui';

/** Drawn over the screen's top padding, so that no row moves when the download starts or ends. */
export function HistoryProgressOverlay() {
  const { t } = useTranslation('sync');
  const { top } = useSafeAreaInsets();
  const { isComplete, progress } = useHistoryStatus();

  if (isComplete) return null;
  return (
    <View style={[styles.overlay, { top }]}>
      <ProgressBar progress={progress} accessibilityLabel={t('status.downloading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    pointerEvents: 'none',
  },
});
