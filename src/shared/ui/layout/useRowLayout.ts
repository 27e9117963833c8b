import { useWindowDimensions } from 'react-native';

// Window widths in points, divided by the font scale.
const MIN_REGULAR_WIDTH = 350;
const MIN_NARROW_WIDTH = 270;

/** `narrow` rows tighten their spacing; `stacked` rows also put trailing content below the text. */
export function useRowLayout(): 'regular' | 'narrow' | 'stacked' {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth >= MIN_REGULAR_WIDTH) return 'regular';
  return scaledWidth >= MIN_NARROW_WIDTH ? 'narrow' : 'stacked';
}
