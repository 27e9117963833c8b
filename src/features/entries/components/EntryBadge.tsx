import type { Entry } from '@/shared/outbox';
import { IconBadge } from '@/shared/ui';

import { getEntryAppearance } from '../model/entry';

export function EntryBadge({ entry, size }: { entry: Entry; size?: number }) {
  return <IconBadge {...getEntryAppearance(entry)} size={size} />;
}
