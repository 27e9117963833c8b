import { useRef } from 'react';
import type { ViewProps } from 'react-native';

/** In points. A tap also moves the finger slightly, and Android starts to scroll at 8. */
const MIN_DRAG_DISTANCE = 6;

/** Returns the props of a View that calls `onDrag` while a finger is dragged within it. */
export function useDragHandlers(
  onDrag: () => void,
): Pick<ViewProps, 'onTouchStart' | 'onTouchMove'> {
  const start = useRef({ x: 0, y: 0 });

  return {
    onTouchStart({
      nativeEvent: {
        touches: [touch],
      },
    }) {
      if (touch) start.current = { x: touch.pageX, y: touch.pageY };
    },
    onTouchMove({
      nativeEvent: {
        touches: [touch],
      },
    }) {
      const { x, y } = start.current;
      if (touch && Math.hypot(touch.pageX - x, touch.pageY - y) >= MIN_DRAG_DISTANCE) onDrag();
    },
  };
}
