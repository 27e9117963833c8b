import { useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/shared/theme';

import { Pressable, type PressableProps } from './Pressable';

// A screen mounts dozens of these. Unlike Reanimated, Animated does no native work until a press.
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: motion.pressDurationMs, useNativeDriver: true };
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
  const idleOpacity = isDisabled && !pressableProps['aria-busy'] ? DISABLED_OPACITY : 1;
  const [progress] = useState(() => new Animated.Value(0));
  const interpolateProgress = (idleValue: number, pressedValue: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [idleValue, pressedValue] });
  const animatedStyle = {
    opacity: interpolateProgress(idleOpacity, idleOpacity * PRESSED_OPACITY),
    transform: [{ scale: interpolateProgress(1, pressedScale) }],
  };

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPressIn={(event) => {
        Animated.timing(progress, { ...PRESS_TIMING, toValue: 1 }).start();
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        Animated.timing(progress, { ...PRESS_TIMING, toValue: 0 }).start();
        onPressOut?.(event);
      }}
      style={[style, animatedStyle]}
    />
  );
}
