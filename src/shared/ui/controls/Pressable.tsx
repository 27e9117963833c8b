import type { Ref } from 'react';
import {
  // eslint-disable-next-line no-restricted-imports -- this is the wrapper that the rule asks for
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
  type View,
} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
/** In points. */
const DOUBLE_TAP_RADIUS = 24;

/** Shared by all controls: the first tap can put another row or screen under the finger. */
let previousTap: { x: number; y: number; timeMs: number } | null = null;

export interface PressableProps extends NativePressableProps {
  /** For a key or a stepper, which is tapped in quick succession. True by default for a toggle. */
  isRepeatable?: boolean;
  ref?: Ref<View>;
}

/** Ignores the second tap of a double tap, whichever control receives it. */
export function Pressable({
  role,
  isRepeatable = role === 'checkbox' || role === 'switch',
  onPress,
  ...pressableProps
}: PressableProps) {
  function handlePress(event: GestureResponderEvent) {
    // A press by a screen reader or a keyboard has no position.
    if (event?.nativeEvent?.pageX) {
      const { pageX: x, pageY: y, timestamp: timeMs = event.timeStamp } = event.nativeEvent;
      const isSecondTap =
        previousTap !== null &&
        timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
        Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_RADIUS;
      if (isSecondTap) return;
      previousTap = isRepeatable ? null : { x, y, timeMs };
    }
    onPress?.(event);
  }

  return <NativePressable {...pressableProps} role={role} onPress={handlePress} />;
}
