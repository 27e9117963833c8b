import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { notifyControlMovement, registerAnchor, type Anchor } from './toastAnchors';

interface ToastAnchorProps extends Pick<Anchor, 'reserveSpace'> {
  /** How far a control reaches above the parent, in points. */
  overflowTop?: number;
}

/** A toast appears above its parent. Below a scrolling list, use ToastSlot. */
export function ToastAnchor({ overflowTop = 0, reserveSpace }: ToastAnchorProps) {
  const navigation = use(NavigationContext);
  const viewRef = useRef<View>(null);
  const lastHeight = useRef(0);

  useEffect(() => {
    function measureTop(): Promise<number | null> {
      const view = viewRef.current;
      if (!view || navigation?.isFocused() === false) return Promise.resolve(null);
      return new Promise((resolve) => {
        view.measureInWindow((_x, y, _width, height) => resolve(height > 0 ? y : null));
      });
    }
    return registerAnchor({ measureTop, reserveSpace });
  }, [navigation, reserveSpace]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports a height of 0.
    if (layout.height === 0) return;
    if (layout.height > lastHeight.current) notifyControlMovement();
    lastHeight.current = layout.height;
  }

  return (
    <View ref={viewRef} onLayout={handleLayout} style={[styles.anchor, { top: -overflowTop }]} />
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
});
