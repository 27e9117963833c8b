import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { createStyles } from '@/shared/theme';
import { Pressable } from '@/shared/ui';

import { SwipeAction } from './SwipeAction';
import { useSwipeGesture } from '../../hooks/useSwipeGesture';
import { ENTRY_TYPES, type EntryType } from '../../model/entryForm';

interface SwipeableRowProps extends PropsWithChildren {
  onTouchStart: () => void;
  onPress: () => void;
  onSwipe: (type: EntryType) => void;
}

/** A swipe in the reading direction records a payment, and one against it a debt. */
export function SwipeableRow({ onTouchStart, onPress, onSwipe, children }: SwipeableRowProps) {
  const { t } = useTranslation('ledger');
  const styles = useStyles();
  const { gesture, contentStyle, isSwiping } = useSwipeGesture(onSwipe);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const type = ENTRY_TYPES.find((entryType) => entryType === nativeEvent.actionName);
    if (type) onSwipe(type);
  }

  return (
    <View>
      {isSwiping && (
        <View aria-hidden style={styles.actions}>
          <SwipeAction type="payment" edge="start" />
          <SwipeAction type="debt" edge="end" />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.content, contentStyle]}>
          <Pressable
            role="button"
            accessibilityActions={ENTRY_TYPES.map((type) => ({
              name: type,
              label: t(`addEntry.${type}`),
            }))}
            onAccessibilityAction={handleAccessibilityAction}
            onTouchStart={onTouchStart}
            onPress={isSwiping ? undefined : onPress}
            style={({ pressed }) => pressed && !isSwiping && styles.pressed}
          >
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  actions: { position: 'absolute', inset: 0, flexDirection: 'row' },
  content: { backgroundColor: colors.card },
  pressed: { backgroundColor: colors.inputFill },
}));
