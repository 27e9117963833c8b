import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { MAX_AMOUNT } from '@/shared/lib/money';

import { useIsAmountBelow } from '../layout/useIsAmountBelow';

test.each([
  { amount: 99_999_00, width: 320, fontScale: 1, expected: false },
  { amount: 99_999_00, width: 390, fontScale: 2, expected: true },
  { amount: MAX_AMOUNT, width: 390, fontScale: 1, expected: true },
])(
  'amount=$amount is below the text at width=$width and fontScale=$fontScale: $expected',
  ({ amount, width, fontScale, expected }) => {
    Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

    const { result } = renderHook(() => useIsAmountBelow(amount, 'ILS'));

    expect(result.current).toBe(expected);
  },
);
