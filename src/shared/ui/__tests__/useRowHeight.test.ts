import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useRowHeight } from '..';

test.each([
  { fontScale: 0.85, expected: 68 },
  { fontScale: 1, expected: 68 },
  { fontScale: 1.25, expected: 78 },
  { fontScale: 2, expected: 152 },
])('a row is $expected high at fontScale=$fontScale', ({ fontScale, expected }) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

  const { result } = renderHook(useRowHeight);

  expect(result.current).toBe(expected);
});
