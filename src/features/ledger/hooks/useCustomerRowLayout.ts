import { useWindowDimensions } from 'react-native';

import { useRowHeight } from '@/shared/ui';

/** Below this many points per unit of font scale, a name and a balance do not fit on one line. */
const MIN_INLINE_WIDTH = 280;
const STACKED_HEIGHT_RATIO = 1.7;

/** With large text a row stacks its name, balance, last payment and tags on four lines. */
export function useCustomerRowLayout(): { height: number; isStacked: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const inlineHeight = useRowHeight();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;

  return {
    height: isStacked ? Math.ceil(inlineHeight * STACKED_HEIGHT_RATIO) : inlineHeight,
    isStacked,
  };
}
