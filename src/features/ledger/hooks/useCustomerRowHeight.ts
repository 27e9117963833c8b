import { useRowHeight, useRowLayout } from '@/shared/ui';

/** A stacked customer row has four lines where a stacked ListRow has three. */
const STACKED_HEIGHT_RATIO = 4 / 3;

export function useCustomerRowHeight(): number {
  const height = useRowHeight();
  return useRowLayout() === 'stacked' ? Math.ceil(height * STACKED_HEIGHT_RATIO) : height;
}
