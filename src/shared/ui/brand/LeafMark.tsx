import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '@/shared/theme';

import mark from './mark.json';

interface LeafMarkProps {
  size: number;
  color?: ColorName;
  opacity?: number;
  style?: StyleProp<ViewStyle>;
}

export function LeafMark({ size, color = 'brand', opacity = 1, style }: LeafMarkProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[{ pointerEvents: 'none' }, style]}>
      <Svg width={size} height={size} viewBox={mark.viewBox}>
        <Path d={mark.path} fill={colors[color]} fillOpacity={opacity} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
