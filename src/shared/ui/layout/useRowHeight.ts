import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, useTheme } from '@/shared/theme';

/** Returns the height of a two-line ListRow at the current font scale, for `getItemLayout`. */
export function useRowHeight(): number {
  const { sizes, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const textHeight = typography.row.lineHeight + typography.secondary.lineHeight;
  const addedHeight = textHeight * (Math.min(fontScale, MAX_FONT_SCALE) - 1);
  return sizes.row + Math.max(0, Math.ceil(addedHeight));
}
