import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion, useTheme } from '@/shared/theme';

import type { EntryType } from '../model/entryForm';

// Distances are in points.
const ACTIVATION_DISTANCE = 12;
const THRESHOLD_DISTANCE = 64;
const MAX_DISTANCE = 112;

function playThresholdHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

function isPastThreshold(distance: number): boolean {
  'worklet';
  return Math.abs(distance) >= THRESHOLD_DISTANCE;
}

/** Tracks a row's horizontal drag, and calls `onSwipe` when it is released past the threshold. */
export function useSwipeGesture(onSwipe: (type: EntryType) => void) {
  // Translations are physical: they are not mirrored in a right-to-left layout.
  const readingDirection = useTheme().isRtl ? -1 : 1;
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      if (isPastThreshold(translationX) && !isPastThreshold(offset.get())) {
        scheduleOnRN(playThresholdHaptic);
      }
      offset.set(clamp(translationX, -MAX_DISTANCE, MAX_DISTANCE));
    })
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && isPastThreshold(translationX)) {
        const type = translationX * readingDirection > 0 ? 'payment' : 'debt';
        scheduleOnRN(onSwipe, type);
      }
      offset.set(
        withTiming(0, { duration: motion.entranceDurationMs }, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return { gesture, contentStyle, isSwiping };
}
