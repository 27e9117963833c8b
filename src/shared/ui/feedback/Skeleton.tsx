import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, useTheme, type ColorName } from '@/shared/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  color?: ColorName;
}

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder. Reanimated skips the pulse when reduced motion is on. */
export function Skeleton({
  height,
  width = '100%',
  radius = radii.tag,
  color = 'divider',
}: SkeletonProps) {
  const backgroundColor = useTheme().colors[color];
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle]} />
  );
}
