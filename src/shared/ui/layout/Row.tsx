import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, useTheme } from '@/shared/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
  /** Keeps the children's order in a right-to-left layout, as keypads and numbers need. */
  isLeftToRight?: boolean;
}

export function Row({
  gap = 'xs',
  align = 'center',
  justify,
  isWrapping,
  isLeftToRight,
  style,
  ...viewProps
}: RowProps) {
  const { isRtl } = useTheme();
  const rowStyle: ViewStyle = {
    flexDirection: isLeftToRight && isRtl ? 'row-reverse' : 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    columnGap: spacing[gap],
    rowGap: spacing[gap],
  };

  return <View {...viewProps} style={[rowStyle, style]} />;
}
