import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion } from '@/shared/theme';

const CLOSE_DISTANCE = 96;
/** In points per second. */
const CLOSE_VELOCITY = 900;
const SLIDE_TIMING = { duration: motion.entranceDurationMs, easing: Easing.out(Easing.cubic) };

/** Slides a sheet in, keeps its content above the keyboard, and closes it on a downward drag. */
export function useSheetMotion(onClose: () => void) {
  const bottomInset = useSafeAreaInsets().bottom;
  // Negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const offset = useSharedValue(useWindowDimensions().height / 2);

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) onClose();
      // `onClose` may ask about unsaved input and leave the sheet open.
      offset.set(withTiming(0, SLIDE_TIMING));
    });

  const panelStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardOffset.value),
    transform: [{ translateY: offset.get() }],
  }));

  return { dragGesture, panelStyle };
}
