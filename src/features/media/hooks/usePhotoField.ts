import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { LocalFile } from '@/shared/services';
import { getUploadFile, usePendingPhotos } from '@/shared/uploads';

import { usePhotoMenu, type PhotoMenuState } from './usePhotoMenu';
import type { RecoverableForm } from './useRecoverableCapture';

export interface PhotoField {
  photo: LocalFile | undefined;
  isDirty: boolean;
  menu: PhotoMenuState;
  removePhoto: () => void;
}

/** Holds a form's photo until its record is saved. It starts with a refused record's photo. */
export function usePhotoField<Values extends FieldValues>(
  recordId: string,
  form: RecoverableForm<Values>,
): PhotoField {
  const pendingPhoto = usePendingPhotos(recordId).at(-1);
  const [initialPhoto] = useState(pendingPhoto && getUploadFile(pendingPhoto));
  const [photo, setPhoto] = useState(initialPhoto);

  return {
    photo,
    isDirty: photo !== initialPhoto,
    menu: usePhotoMenu(setPhoto, form),
    removePhoto: () => setPhoto(undefined),
  };
}
