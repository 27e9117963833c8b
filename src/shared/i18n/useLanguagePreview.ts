import { create } from 'zustand';

import type { Language } from './languages';

/** An unsaved form's choice. The text follows it, but not the direction, which needs a reload. */
export const useLanguagePreview = create<Language | null>(() => null);
