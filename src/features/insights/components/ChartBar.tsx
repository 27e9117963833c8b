import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme, type ColorName } from '@/shared/theme';

const CORNER_RADIUS = 4;

interface ChartBarProps {
  color: ColorName;
  size: Pick<ViewStyle, 'width' | 'height' | 'flexGrow'>;
}

/** One bar of a chart. Flexbox positions it, so charts mirror in right-to-left layouts. */
export function ChartBar({ color, size }: ChartBarProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.bar, size]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Rect width="100%" height="100%" rx={CORNER_RADIUS} fill={colors[color]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: CORNER_RADIUS, minHeight: CORNER_RADIUS },
});
