import { I18nManager } from 'react-native';

export type TextAlignment = 'start' | 'center' | 'end';

/**
 * Returns the `textAlign` of a Text. React Native swaps `left` and `right` for Text while
 * `I18nManager.isRTL` is set, so they are swapped here only when that differs from `isRtl`.
 */
export function resolveTextAlign(
  alignment: TextAlignment,
  isRtl: boolean,
): 'left' | 'center' | 'right' {
  if (alignment === 'center') return 'center';
  const isStartLeft = isRtl === I18nManager.getConstants().isRTL;
  if (alignment === 'start') return isStartLeft ? 'left' : 'right';
  return isStartLeft ? 'right' : 'left';
}
