import { renderHook } from '@testing-library/react-native';

import { useDragHandlers } from '../layout/useDragHandlers';

function buildTouchEvent(pageY: number) {
  return { nativeEvent: { touches: [{ pageX: 100, pageY }] } };
}

test.each([
  { distance: 3, expectedCount: 0 },
  { distance: 7, expectedCount: 1 },
])('a move of $distance points reports $expectedCount drags', ({ distance, expectedCount }) => {
  const onDrag = jest.fn();
  const { result } = renderHook(() => useDragHandlers(onDrag));
  result.current.onTouchStart(buildTouchEvent(300));

  result.current.onTouchMove(buildTouchEvent(300 + distance));

  expect(onDrag).toHaveBeenCalledTimes(expectedCount);
});
