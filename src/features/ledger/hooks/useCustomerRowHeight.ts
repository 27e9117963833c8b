import { spacing, useTheme } from '@/shared/theme';
import { useRowHeight, useRowLayout } from '@/shared/ui';

/** A stacked customer row has four lines where a stacked ListRow has three. */
const STACKED_HEIGHT_RATIO = 4 / 3;

export function useCustomerRowHeight(): number {
  const height = useRowHeight();
  const { isRtl } = useTheme();
  if (useRowLayout() === 'stacked') return Math.ceil(height * STACKED_HEIGHT_RATIO);
  // A name can take two lines, which are taller in Arabic and Hebrew.
  return height + (isRtl ? spacing.xs : spacing.xxs);
}
