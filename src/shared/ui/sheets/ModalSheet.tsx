import { useState } from 'react';
import { Modal } from 'react-native';

import { Sheet, type SheetProps } from './Sheet';

interface ModalSheetProps extends SheetProps {
  isVisible: boolean;
  animationType?: 'fade' | 'none';
}

/** A Sheet that is opened by component state instead of a route. */
export function ModalSheet({ isVisible, animationType = 'fade', ...sheetProps }: ModalSheetProps) {
  // Most sheets are never opened, so their screen renders without them.
  const [wasOpened, setWasOpened] = useState(false);
  if (isVisible && !wasOpened) setWasOpened(true);

  if (!wasOpened) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={sheetProps.title}
      visible={isVisible}
      animationType={animationType}
      onRequestClose={() => sheetProps.onClose()}
    >
      <Sheet {...sheetProps} />
    </Modal>
  );
}
