import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '@/shared/theme';

import mark from './mark.json';

interface LeafMarkProps {
  size: number;
  color?: ColorName;
  opacity?: number;
  /** Omits the ruled lines. */
  isSilhouette?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LeafMark({
  size,
  color = 'brand',
  opacity = 1,
  isSilhouette,
  style,
}: LeafMarkProps) {
  const { colors } = useTheme();
  const path = isSilhouette ? mark.outline : mark.outline + mark.ruledLines;

  return (
    <View aria-hidden style={[{ pointerEvents: 'none' }, style]}>
      <Svg width={size} height={size} viewBox={mark.viewBox}>
        <Path d={path} fill={colors[color]} fillOpacity={opacity} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
