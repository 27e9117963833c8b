import { Dimensions, Keyboard } from 'react-native';

import { spacing } from '@/shared/theme';

/** Clears the home bar. */
const MIN_MARGIN = 40;
/** Keeps the toast in the window above a sheet that nearly fills it. */
const MIN_TOP = 120;

/** Resolves to the window position of an anchor's top edge, or to null while it is not shown. */
type MeasureTop = () => Promise<number | null>;

const anchors = new Set<MeasureTop>();
const layoutListeners = new Set<() => void>();

export function registerAnchor(measureTop: MeasureTop): () => void {
  anchors.add(measureTop);
  return () => anchors.delete(measureTop);
}

export function notifyAnchorLayout(): void {
  layoutListeners.forEach((listener) => listener());
}

/** `listener` is called when an anchor appears or grows. */
export function subscribeToAnchorLayout(listener: () => void): () => void {
  layoutListeners.add(listener);
  return () => layoutListeners.delete(listener);
}

/** Returns the distance from the window's bottom that clears the keyboard and every anchor. */
export async function measureToastMargin(): Promise<number> {
  const { height } = Dimensions.get('window');
  const anchorTops = await Promise.all([...anchors].map((measureTop) => measureTop()));
  const keyboardTop = Keyboard.isVisible() ? Keyboard.metrics()?.screenY : null;
  const tops = [...anchorTops, keyboardTop].map((top) => top ?? height);
  const top = Math.min(height - MIN_MARGIN, ...tops);
  return height - Math.max(top - spacing.xs, MIN_TOP);
}
