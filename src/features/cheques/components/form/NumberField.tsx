import type { ComponentProps } from 'react';

import { TextField } from '@/shared/ui';

/** Takes digits from a number pad as text, so that leading zeros stay. */
export function NumberField(props: ComponentProps<typeof TextField>) {
  return <TextField isLeftToRight inputMode="numeric" autoComplete="off" {...props} />;
}
