import { useTranslation } from 'react-i18next';
import { Image, Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen, ScreenHeader } from '@/shared/ui';

import { useZoomGesture } from '../hooks/useZoomGesture';

interface PhotoViewerProps {
  uri: string;
  onClose: () => void;
}

export function PhotoViewer({ uri, onClose }: PhotoViewerProps) {
  const { t } = useTranslation('media');
  const { zoomGesture, zoomStyle } = useZoomGesture();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('kinds.image')}
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Screen>
            <ScreenHeader title={t('kinds.image')} onBack={onClose} />
            <GestureDetector gesture={zoomGesture}>
              <View collapsable={false} style={styles.viewport}>
                <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
                  <Image
                    accessibilityLabel={t('kinds.image')}
                    source={{ uri }}
                    resizeMode="contain"
                    resizeMethod="scale"
                    style={StyleSheet.absoluteFill}
                  />
                </Animated.View>
              </View>
            </GestureDetector>
          </Screen>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
