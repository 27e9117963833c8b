import { createContext, use, type PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const WindowTopInsetContext = createContext(0);

/** It replaces `initialWindowMetrics`, which is null in a process that a background task started. */
export function WindowInsetProvider({ children }: PropsWithChildren) {
  return <WindowTopInsetContext value={useSafeAreaInsets().top}>{children}</WindowTopInsetContext>;
}

/** Returns the window's top inset, also below a banner that has consumed it. */
export function useWindowTopInset(): number {
  return use(WindowTopInsetContext);
}
