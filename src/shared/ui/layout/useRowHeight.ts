import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, useTheme } from '@/shared/theme';

import { useRowLayout } from './useRowLayout';

/** Returns the height of a ListRow with a subtitle and trailing content, for `getItemLayout`. */
export function useRowHeight(): number {
  const { sizes, typography } = useTheme();
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const trailingHeight = useRowLayout() === 'stacked' ? typography.row.lineHeight : 0;
  const textHeight = typography.row.lineHeight + typography.secondary.lineHeight;
  const verticalPadding = sizes.row - textHeight;
  return verticalPadding + Math.ceil((textHeight + trailingHeight) * fontScale);
}
