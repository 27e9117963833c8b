import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/shared/theme';

import { Pressable, type PressableProps } from './Pressable';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'disabled'> {
  accessibilityLabel: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Dims and shrinks while pressed. With reduced motion it only dims. */
export function PressableScale({
  isDisabled = false,
  onPressIn,
  onPressOut,
  style,
  ...pressableProps
}: PressableScaleProps) {
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const isDimmed = isDisabled && !pressableProps['aria-busy'];
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? DISABLED_OPACITY : 1 - progress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - progress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPressIn={(event) => {
        progress.set(withTiming(1, { duration: motion.pressDurationMs }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        progress.set(withTiming(0, { duration: motion.pressDurationMs }));
        onPressOut?.(event);
      }}
      style={[style, animatedStyle]}
    />
  );
}
