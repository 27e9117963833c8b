import { useState } from 'react';
import { Keyboard } from 'react-native';

import { usePhotoPicker, type PhotoPicker } from '@/features/media';
import type { LocalFile } from '@/shared/services';

export interface PhotoMenuState {
  picker: PhotoPicker;
  isOpen: boolean;
  openMenu: () => void;
  closeMenu: () => void;
}

export function usePhotoMenu(onPhoto: (photo: LocalFile) => void): PhotoMenuState {
  const [isOpen, setIsOpen] = useState(false);

  return {
    picker: usePhotoPicker(onPhoto),
    isOpen,
    openMenu() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    closeMenu: () => setIsOpen(false),
  };
}
