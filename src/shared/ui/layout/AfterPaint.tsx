import type { PropsWithChildren, ReactNode } from 'react';

import { useHasPainted } from '@/shared/lib/useHasPainted';

/** Mounts `children` after the screen's first frame. They must not move what that frame shows. */
export function AfterPaint({ children }: PropsWithChildren): ReactNode {
  return useHasPainted() ? children : null;
}
