import { useState } from 'react';

import type { LocalFile } from '@/shared/services';

import { usePhotoMenu, type PhotoMenuState } from './usePhotoMenu';

export interface PhotoField {
  photo: LocalFile | undefined;
  menu: PhotoMenuState;
  removePhoto: () => void;
}

/** Holds a form's photo until its record is saved. */
export function usePhotoField(): PhotoField {
  const [photo, setPhoto] = useState<LocalFile>();
  return { photo, menu: usePhotoMenu(setPhoto), removePhoto: () => setPhoto(undefined) };
}
