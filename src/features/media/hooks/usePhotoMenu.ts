import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { LocalFile } from '@/shared/services';

import { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';
import type { RecoverableForm } from './useRecoverableCapture';

export interface PhotoMenuState {
  picker: PhotoPicker;
  isOpen: boolean;
  openMenu: () => void;
  closeMenu: () => void;
}

export function usePhotoMenu<Values extends FieldValues>(
  onPhoto: (photo: LocalFile) => void,
  form?: RecoverableForm<Values>,
): PhotoMenuState {
  const [isOpen, setIsOpen] = useState(false);

  return {
    picker: usePhotoPicker(onPhoto, form),
    isOpen,
    openMenu() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    closeMenu: () => setIsOpen(false),
  };
}
