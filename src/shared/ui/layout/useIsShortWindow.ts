import { useWindowDimensions } from 'react-native';

/** In points. */
const MIN_REGULAR_HEIGHT = 740;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
