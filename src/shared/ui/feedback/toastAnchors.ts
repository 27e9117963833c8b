import { Dimensions, Keyboard } from 'react-native';

import { spacing } from '@/shared/theme';

/** Keeps the toast in the window above a sheet that nearly fills it. */
const MIN_TOP = 120;

export interface Anchor {
  /** Resolves to the window position of the top edge, or to null while it is not shown. */
  measureTop: () => Promise<number | null>;
  /** Keeps `height` points above the anchor free of content. */
  reserveSpace?: (height: number) => void;
}

export interface ToastPlacement extends Pick<Anchor, 'reserveSpace'> {
  marginBottom: number;
}

const anchors = new Set<Anchor>();
const movementListeners = new Set<() => void>();

export function registerAnchor(anchor: Anchor): () => void {
  anchors.add(anchor);
  return () => anchors.delete(anchor);
}

export function notifyControlMovement(): void {
  movementListeners.forEach((listener) => listener());
}

/** `listener` is called when an anchor appears or grows, and while a finger drags a screen. */
export function subscribeToControlMovement(listener: () => void): () => void {
  movementListeners.add(listener);
  return () => movementListeners.delete(listener);
}

/** Returns the position above the keyboard and the topmost anchor. */
export async function measureToastPlacement(): Promise<ToastPlacement> {
  const { height } = Dimensions.get('window');
  const measurements = await Promise.all(
    [...anchors].map(async (anchor) => ({ anchor, top: (await anchor.measureTop()) ?? height })),
  );
  const [topmost] = measurements.sort((first, second) => first.top - second.top);
  const keyboardTop = Keyboard.isVisible() ? Keyboard.metrics()?.screenY : null;
  const top = Math.min(topmost?.top ?? height, keyboardTop ?? height);
  return {
    marginBottom: height - Math.max(top - spacing.xs, MIN_TOP),
    reserveSpace: topmost?.anchor.reserveSpace,
  };
}
