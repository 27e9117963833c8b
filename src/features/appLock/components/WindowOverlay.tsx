import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws `children` above everything, open sheets included. */
export function WindowOverlay({ children }: PropsWithChildren) {
  const { t } = useTranslation('common');

  // iOS refuses to present a Modal while another one is open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('appName')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
