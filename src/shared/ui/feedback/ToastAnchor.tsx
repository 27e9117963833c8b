import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { notifyAnchorLayout, registerAnchor } from './toastAnchors';

interface ToastAnchorProps {
  /** How far a control reaches above the parent, in points. */
  overflowTop?: number;
}

/** Place it in a pinned bar, button or sheet: a toast then appears above that parent. */
export function ToastAnchor({ overflowTop = 0 }: ToastAnchorProps) {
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
    return registerAnchor(measureTop);
  }, [navigation]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports a height of 0.
    if (layout.height === 0) return;
    if (layout.height > lastHeight.current) notifyAnchorLayout();
    lastHeight.current = layout.height;
  }

  return (
    <View ref={viewRef} onLayout={handleLayout} style={[styles.anchor, { top: -overflowTop }]} />
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
});
