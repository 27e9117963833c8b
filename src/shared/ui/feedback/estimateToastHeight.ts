import { Dimensions, Platform } from 'react-native';

import { removeInvisibleMarks } from '@/shared/lib/bidi';
import type { ToastOptions } from '@/shared/services';
import { toastAppearance } from '@/shared/theme';

// In points, for the 14-point text of both platforms' snackbars.
const CHARACTER_WIDTH = 8;
const LINE_HEIGHT = 20;
/** The margins and paddings on both sides. */
const HORIZONTAL_SPACE = 88;
const VERTICAL_SPACE = 44;

/** Returns the height of a toast with its margins. A native toast cannot be measured. */
export function estimateToastHeight({ message, action }: ToastOptions): number {
  const { width, fontScale: systemFontScale } = Dimensions.get('window');
  // The iOS snackbar has a fixed font size.
  const fontScale = Platform.OS === 'ios' ? 1 : systemFontScale;
  const estimateWidth = (text = '') =>
    removeInvisibleMarks(text).length * CHARACTER_WIDTH * fontScale;
  const lineWidth = Math.max(width - HORIZONTAL_SPACE - estimateWidth(action?.label), 1);
  const lineCount = Math.ceil(estimateWidth(message) / lineWidth);
  return (
    VERTICAL_SPACE + Math.min(lineCount, toastAppearance.maxLineCount) * LINE_HEIGHT * fontScale
  );
}
